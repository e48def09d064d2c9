/** Booking fixtures, usable from browser specs too. */
import '../../dev/emulatorEnv';
import { devAction } from '../../dev/devAction';
import { hourMs, instantAt, later, weekdayOf } from '../../domain/time';
import { read, ref } from '../../functions/core/store';
import { getDayFromToday, testTimeZone } from './dates';
import { addChild, freshId, newParent, newPro } from './people';

/** Adds a window on the weekday of `day`: by default two one-hour, one-seat, $60 slots from 17:00. */
export async function addWindow(trainer, day, fields = {}) {
  const window = {
    trainerId: trainer.uid,
    weekday: weekdayOf(day),
    start: '17:00',
    end: '19:00',
    slotMinutes: 60,
    capacity: 1,
    priceCents: 6000,
    place: 'Milburn Park',
    ...fields,
  };
  const id = `${trainer.uid}-${window.weekday}-${window.start.replace(':', '')}`;
  await ref('availability', id).set({ ...window, id });
  return id;
}

export const blockDay = (pro, date) =>
  ref('blockedDates', `${pro.uid}_${date}`).set({ trainerId: pro.uid, date });

export const getSlotStart = (day, time = '17:00') =>
  instantAt(day, time, testTimeZone).toISOString();

/** The input of `createBooking` for a training slot. */
export const buildSessionRequest = (trainer, childIds, start, fields = {}) => ({
  bookingId: freshId(),
  proId: trainer.uid,
  kind: 'training',
  childIds,
  start,
  ...fields,
});

/** Requests an hour with a trainer or media pro, by default in three days. Returns the booking id. */
export async function createRequestedBooking(pro, parent, childIds, options = {}) {
  const { day = getDayFromToday(3), time = '17:00', ...fields } = options;
  const request = buildSessionRequest(pro, [childIds].flat(), getSlotStart(day, time), fields);
  if ((await read(ref('users', pro.uid))).role === 'media') {
    const end = later(new Date(request.start), hourMs).toISOString();
    await parent.call('createBooking', { end, place: 'Milburn Park', ...request, kind: 'media' });
  } else {
    await addWindow(pro, day, { start: time, end: '23:55', capacity: request.childIds.length });
    await parent.call('createBooking', request);
  }
  return request.bookingId;
}

export async function createConfirmedBooking(pro, ...request) {
  const bookingId = await createRequestedBooking(pro, ...request);
  await pro.call('respondBooking', { bookingId, decision: 'confirm' });
  return bookingId;
}

/** The booking ended within the last 15 minutes. Its invoice, `booking-ID`, is still open. */
export async function createCompletedBooking(...request) {
  const bookingId = await createConfirmedBooking(...request);
  await devAction('finishBooking', bookingId);
  return bookingId;
}

/** A cleared pro whose trial does not end, for tests that set the clock to a fixed date. */
export async function createPermanentPro(role = 'trainer', timeZone = testTimeZone) {
  const pro = await newPro(role);
  await ref('proProfiles', pro.uid).update({ timeZone, trialEndsAt: new Date('2100-01-01') });
  return pro;
}

/** A parent with `childIds`, one for each of `childNames`. `childId` is the first. */
export async function createFamily(name = 'Pat Lee', childNames = ['Robin']) {
  const parent = await newParent({ name });
  const childIds = await Promise.all(
    childNames.map((firstName) => addChild(parent, { firstName })),
  );
  return { ...parent, childIds, childId: childIds[0] };
}
