import { dayMs, hourMs, later } from '../../../domain/time';
import { formatDay } from '../../../domain/timeLabels';
import { ref } from '../../../functions/core/store';
import {
  addWindow,
  blockDay,
  createConfirmedBooking,
  createFamily,
  createRequestedBooking,
} from '../../support/booking';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { createUniqueWord } from '../../support/discover';
import { newAdmin, newChildLogin, newPro } from '../../support/people';
import { getUpcomingMonday, openDay } from './steps';

test('a cleared trainer adds hours, a parent books, and both calendars show it confirmed @check-4', async ({
  open,
}) => {
  const monday = getUpcomingMonday();
  const searchWord = createUniqueWord();
  const [admin, trainer, parent] = await Promise.all([
    newAdmin(),
    newPro('trainer', { verifyStatus: 'pending', bio: searchWord }),
    createFamily('Pat Lee', ['Robin', 'Sky']),
  ]);
  // The queue is oldest first, and also holds other tests' pros.
  await ref('proProfiles', trainer.uid).update({
    'checkConsent.at': later(new Date(), -7 * dayMs),
  });
  const [adminConsole, trainerPhone] = await Promise.all([
    open(admin, { viewport: { width: 1200, height: 800 } }),
    open(trainer),
  ]);
  await adminConsole.expectText(trainer.email);
  await adminConsole.audit('verification-queue');
  await adminConsole.tap(new RegExp(trainer.email));
  await adminConsole.choose('No records found');
  await adminConsole.choose('Approve');
  await adminConsole.tap('Record decision');

  await trainerPhone.tab('Bookings');
  await trainerPhone.expectText('Families can book you once');
  await trainerPhone.tap('Availability');
  await trainerPhone.tap('Add hours');
  await trainerPhone.tap('Save hours');
  await trainerPhone.expectText('Pick at least one day.', 'Say where families should meet you.');
  await trainerPhone.choose('Mon');
  await trainerPhone.pickTime('From', '17:00');
  await trainerPhone.pickTime('Until', '19:00');
  await trainerPhone.choose('60 min');
  await trainerPhone.fill({ Place: 'Milburn Park' });
  await trainerPhone.audit('weekly-hours');
  await trainerPhone.tap('Save hours');
  await trainerPhone.expectText('Monday, 5:00 PM – 7:00 PM', '60 min · One-to-one · $60');
  await trainerPhone.tap('Back');

  const parentPhone = await open(parent);
  await parentPhone.tab('Discover');
  await parentPhone.fill({ Search: searchWord });
  await expect(parentPhone.text(/ mi · /)).toHaveCount(1);
  await parentPhone.tap('Jo Park');
  await parentPhone.tap('Book');
  await parentPhone.choose('Robin');
  await parentPhone.audit('book-children');
  await openDay(parentPhone, monday);
  await parentPhone.choose('5:00 PM');
  await parentPhone.tap('Continue');
  await parentPhone.fill({ Note: 'Robin plays in goal.' });
  await parentPhone.audit('book-review');
  await parentPhone.tap('Send request');
  await parentPhone.expectText('Request sent', formatDay(monday));
  await parentPhone.audit('book-receipt');
  await parentPhone.tap('Done');
  await parentPhone.tab('Calendar');
  await expect(parentPhone.control('button', 'Training with Jo Park')).toContainText('Requested');

  await trainerPhone.expectText('Robin plays in goal.');
  await trainerPhone.tap('Confirm for Robin');
  await trainerPhone.expectText('No requests waiting');
  await trainerPhone.tab('Calendar');
  await expect(trainerPhone.control('button', 'Training with Robin')).toContainText('Confirmed');
  await expect(parentPhone.control('button', 'Training with Jo Park')).toContainText('Confirmed');
});

test('a slot that another parent takes shows as full and cannot be picked @check-5', async ({
  open,
}) => {
  const monday = getUpcomingMonday();
  const [trainer, ...parents] = await Promise.all([
    newPro('trainer'),
    createFamily(),
    createFamily('Sam Diaz', ['Alex']),
  ]);
  await addWindow(trainer, monday);
  const [firstPhone, secondPhone] = await Promise.all(
    parents.map((parent) => open(parent, { path: `/book/${trainer.uid}` })),
  );
  await openDay(secondPhone, monday);
  const slot = secondPhone.control('radio', '5:00 PM');
  await expect(slot).toContainText('1 seat left');

  await openDay(firstPhone, monday);
  await firstPhone.choose('5:00 PM');
  await firstPhone.tap('Continue');
  await firstPhone.tap('Send request');

  await expect(slot).toContainText('Full');
  await expect(slot).toBeDisabled();
  await expect(secondPhone.control('radio', '6:00 PM')).toBeEnabled();
});

test('a slot that overlaps a sibling’s booking elsewhere is marked as a clash', async ({
  open,
}) => {
  const day = getDayFromToday(3);
  const [trainer, otherTrainer, parent] = await Promise.all([
    newPro('trainer'),
    newPro('trainer', { name: 'Val Reyes' }),
    createFamily('Pat Lee', ['Robin', 'Sky']),
  ]);
  await addWindow(trainer, day, {
    start: '16:00',
    end: '21:00',
    capacity: 6,
    place: 'Anderson Mill gym',
  });
  await createRequestedBooking(otherTrainer, parent, parent.childIds[1], { day });
  const phone = await open(parent, { path: `/book/${trainer.uid}` });
  await phone.choose('Robin');
  await openDay(phone, day);
  await expect(phone.control('radio', '5:00 PM')).toContainText('Calendar clash');
  await expect(phone.control('radio', '6:00 PM')).not.toContainText('Calendar clash');
  await phone.choose('5:00 PM');
  await phone.expectText('Sky has Training with Val Reyes');
  await phone.audit('book-slots');
});

test('a request made offline is refused, keeps its note, and can be sent on reconnect', async ({
  open,
}) => {
  const day = getDayFromToday(3);
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  await addWindow(trainer, day);
  const phone = await open(parent, { path: `/book/${trainer.uid}` });
  await openDay(phone, day);
  await phone.choose('6:00 PM');
  await phone.tap('Continue');
  await phone.fill({ Note: 'First session.' });
  await phone.page.context().setOffline(true);
  await phone.tap('Send request');
  await phone.expectText("You're offline. Check your connection");
  await phone.page.context().setOffline(false);
  await phone.expectNoText(/^You're offline$/);
  await phone.tap('Send request');
  await phone.tap('View booking');
  await phone.expectText('Requested', 'First session.');
});

test('B2: blocking a booked date shows the trainer the booking, which stays at its price', async ({
  open,
}) => {
  const day = getUpcomingMonday();
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  await createConfirmedBooking(trainer, parent, parent.childId, { day });
  const phone = await open(trainer);
  await phone.tab('Bookings');
  await phone.tap('Availability');
  await phone.tap('Monday');
  await phone.expectText('1 booking in these hours');
  await phone.fill({ 'Price per player': '75' });
  await phone.tap('Save hours');
  await phone.expectText('One-to-one · $75');
  await phone.tap('Block dates');
  await phone.pickDate('First day', day);
  await phone.expectText('1 booking on these dates');
  await phone.audit('block-dates');
  await phone.tap(/^Block$/);
  await phone.expectText('1 booking outside your availability');
  await phone.audit('availability');
  await phone.tap('Robin');
  await phone.expectText('Training session', 'Confirmed', /^\$60$/);
});

test('after a late cancellation the pro waives the charge, which voids the invoice', async ({
  open,
}) => {
  const [mediaPro, parent] = await Promise.all([newPro('media'), createFamily()]);
  const start = later(new Date(), 5 * hourMs).toISOString();
  await createConfirmedBooking(mediaPro, parent, parent.childId, { start });
  const [parentPhone, proPhone] = await Promise.all([open(parent), open(mediaPro)]);
  await parentPhone.tab('Family');
  await parentPhone.tap(/^(My b|B)ookings/);
  await parentPhone.expectText('Robin with Jo Park');
  await parentPhone.audit('my-bookings');
  await parentPhone.tap('Robin with Jo Park');
  await parentPhone.tap('Cancel booking');
  await parentPhone.expectText('this is a late cancellation. You may still be charged.');
  await parentPhone.tap('Yes, cancel');
  await parentPhone.expectText('The charge hasn’t been decided yet.');

  await proPhone.tab('Bookings');
  await proPhone.tap('Waive charge');
  await proPhone.tap('Yes, waive it');
  await parentPhone.expectText('The charge was waived.');
  await parentPhone.audit('booking-cancelled');
  await parentPhone.tap('Invoice');
  await parentPhone.expectText(/^Void/);
});

test('the dev panel finishes a booking', async ({ open }) => {
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  const bookingId = await createConfirmedBooking(trainer, parent, parent.childId);
  const phone = await open(parent, { path: `/booking/${bookingId}` });
  await phone.expectText('Confirmed');
  await phone.tap('Dev panel');
  await phone.choose('Tools');
  await phone.tap('Finish Robin with Jo Park');
  await phone.tap('Close');
  await phone.expectText(/^Completed$/);
});

test('a link to book a trainer whose check is pending offers no slots', async ({ open }) => {
  const [trainer, parent] = await Promise.all([
    newPro('trainer', { verifyStatus: 'pending' }),
    createFamily(),
  ]);
  const phone = await open(parent, { path: `/book/${trainer.uid}` });
  await phone.expectText('This pro isn’t taking session requests right now.');
  await phone.audit('book-unavailable');
});

test('a declined request shows in the family’s booking thread', async ({ open }) => {
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  const path = `/booking/${await createRequestedBooking(trainer, parent, parent.childId)}`;
  const [trainerPhone, parentPhone] = await Promise.all([
    open(trainer, { path }),
    open(parent, { path }),
  ]);
  await trainerPhone.tap('Decline for Robin');
  await trainerPhone.tap('Yes, decline');
  await parentPhone.expectText('Jo Park declined this.');
  await parentPhone.tap('Messages');
  await parentPhone.expectText(/^Declined: /);
});

test('a child sees their booking without its price, note or actions', async ({ open }) => {
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  const note = 'Robin is shy.';
  const bookingId = await createConfirmedBooking(trainer, parent, parent.childId, { note });
  const child = await newChildLogin(parent.childId, { calendar: true });
  const phone = await open(child, { path: `/booking/${bookingId}` });
  await phone.expectText('Training session', 'Milburn Park');
  await phone.expectNoText(/\$60|Robin is shy|Cancel booking|Invoice/);
});

test('picking a later date shows that date’s slots', async ({ open }) => {
  const day = getDayFromToday(100);
  const [trainer, parent] = await Promise.all([newPro('trainer'), createFamily()]);
  await addWindow(trainer, day);
  const phone = await open(parent, { path: `/book/${trainer.uid}` });
  await phone.tap('Continue');
  await phone.tap('Pick a date');
  await phone.tapDay(phone.page.getByRole('dialog'), day);
  await expect(phone.control('radio', formatDay(day))).toBeChecked();
});

test('a trainer clears their hours and blocked dates', async ({ open }) => {
  const monday = getUpcomingMonday();
  const trainer = await newPro('trainer');
  await Promise.all([addWindow(trainer, monday), blockDay(trainer, monday)]);
  const phone = await open(trainer);
  await phone.tab('Bookings');
  await phone.tap('Availability');
  await phone.tap('Unblock');
  await phone.tap('Monday');
  await phone.tap('Remove these hours');
  await phone.tap('Remove hours');
  await phone.expectText('No hours yet', 'None. Block a day');
});
