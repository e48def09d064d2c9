import { shiftDay } from '../../../domain/time';
import { formatDay } from '../../../domain/timeLabels';
import { addWindow, blockDay, createFamily, createRequestedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { newPro } from '../../support/people';
import { getUpcomingMonday, openDay } from './steps';

test('a family books a weekly series, moves one week, and cancels the rest', async ({ open }) => {
  const monday = getUpcomingMonday();
  const [secondWeek, thirdWeek] = [shiftDay(monday, 7), shiftDay(monday, 14)];
  const [trainer, parent] = await Promise.all([
    newPro('trainer', { name: 'Josephine Parkhurst-Villanueva' }),
    createFamily('Patricia Leigh Montgomery-Smythe'),
  ]);
  await Promise.all([addWindow(trainer, monday), blockDay(trainer, secondWeek)]);
  const [parentPhone, trainerPhone] = await Promise.all([
    open(parent, { path: `/book/${trainer.uid}` }),
    open(trainer),
  ]);

  await test.step('the parent sees the unavailable week before sending', async () => {
    await openDay(parentPhone, monday);
    await parentPhone.choose('5:00 PM');
    await parentPhone.tap('Continue');
    await parentPhone.choose('Repeat weekly');
    await parentPhone.expectText(`${formatDay(secondWeek, 'short')} · Not offered`, '$180');
    await parentPhone.audit('book-weekly');
    await parentPhone.tap('Send request');
    await parentPhone.tap('View booking');
  });

  await test.step('the trainer confirms the series in one tap', async () => {
    await trainerPhone.tab('Bookings');
    await trainerPhone.expectText('$180');
    await trainerPhone.audit('bookings-requests');
    await trainerPhone.tap('Confirm all 3');
    await expect(parentPhone.control('button', formatDay(thirdWeek, 'short'))).toContainText(
      'Confirmed',
    );
  });

  await test.step('the parent moves the first week', async () => {
    await parentPhone.tap('Move to another time');
    await parentPhone.choose(formatDay(monday));
    await parentPhone.choose('6:00 PM');
    await parentPhone.audit('move-booking');
    await parentPhone.tap('Ask to move');
    await parentPhone.expectText('You asked to move this to');
    await trainerPhone.tap(/^Robin.*Move requested/i);
    await trainerPhone.expectText('Weekly series');
    await trainerPhone.audit('booking-pro');
    await trainerPhone.tap('Confirm move');
    await parentPhone.expectText('6:00 PM – 7:00 PM');
  });

  await test.step('the parent cancels the remaining weeks', async () => {
    await parentPhone.tap(formatDay(thirdWeek, 'short'));
    await parentPhone.tap('Cancel the rest This week and 1 later week');
    await parentPhone.tap('Yes, cancel');
    await trainerPhone.tap('Back');
    await trainerPhone.choose('Past');
    await expect(trainerPhone.text(/^Cancelled$/)).toHaveCount(2);
  });

  await test.step('the trainer marks the client, whose next request is confirmed at once', async () => {
    await trainerPhone.choose('Clients');
    await trainerPhone.choose('Confirm automatically');
    await expect(trainerPhone.control('switch', 'Confirm automatically')).toBeChecked();
    await trainerPhone.audit('bookings-clients');
    await parentPhone.tap('Book again');
    await openDay(parentPhone, thirdWeek);
    await parentPhone.choose('5:00 PM');
    await parentPhone.tap('Continue');
    await parentPhone.tap('Send request');
    await parentPhone.expectText('You’re booked');
  });
});

test('a seat alert leads back to the slot when it opens', async ({ open }) => {
  const day = shiftDay(getUpcomingMonday(), 7);
  const [trainer, seatedParent, parent] = await Promise.all([
    newPro('trainer'),
    createFamily('Sam Diaz', ['Alex']),
    createFamily(),
  ]);
  const bookingId = await createRequestedBooking(trainer, seatedParent, seatedParent.childId, {
    day,
    time: '20:00',
  });
  const phone = await open(parent, { path: `/book/${trainer.uid}` });
  await openDay(phone, day);
  await phone.choose('Tell me if 8:00 PM opens up');
  await expect(phone.control('switch', 'Tell me if 8:00 PM opens up')).toBeChecked();
  await phone.audit('book-full');
  await phone.tap('Back');
  await phone.expectText('Who is training?');
  await phone.tap('Back');

  await seatedParent.call('cancelBooking', { bookingId });
  await phone.tap(/^Noti/);
  await phone.tap(/A seat has opened/);
  await phone.tap('Continue');
  await phone.expectText(formatDay(day));
  await expect(phone.control('radio', '8:00 PM')).toBeEnabled();
});
