import type { Availability } from '../../data/booking/records';
import { listWeeklyStarts } from '../../domain/booking/series';
import { dayIn, instantAt, shiftDay, weekdayOf } from '../../domain/time';
import { ref } from '../../functions/core/store';
import { actAs } from '../actAs';
import { kids, townZone } from './cast';

const [sunday, monday, tuesday, wednesday, thursday, friday, saturday] = [0, 1, 2, 3, 4, 5, 6];

// prettier-ignore
const weeklyHours: (Omit<Availability, 'id' | 'weekday'> & { weekdays: number[] })[] = [
  { trainerId: 'marcus', weekdays: [monday, wednesday, friday], start: '16:00', end: '20:00', slotMinutes: 60, capacity: 1, priceCents: 6000, place: 'Milburn Park, field 2' },
  { trainerId: 'marcus', weekdays: [sunday], start: '13:00', end: '16:00', slotMinutes: 90, capacity: 6, priceCents: 3000, place: 'Brushy Creek Sports Park' },
  { trainerId: 'ines', weekdays: [tuesday, thursday], start: '15:45', end: '18:45', slotMinutes: 45, capacity: 1, priceCents: 5500, place: 'Anderson Mill gym' },
  { trainerId: 'ines', weekdays: [saturday], start: '14:00', end: '16:00', slotMinutes: 60, capacity: 8, priceCents: 2500, place: 'Anderson Mill gym' },
  { trainerId: 'kenji', weekdays: [monday, friday], start: '17:00', end: '20:00', slotMinutes: 60, capacity: 1, priceCents: 7000, place: 'Old Settlers Park batting cages' },
  { trainerId: 'tess', weekdays: [saturday], start: '08:00', end: '11:00', slotMinutes: 30, capacity: 1, priceCents: 4500, place: 'Robin Bledsoe Pool' },
];

const getToday = () => dayIn(new Date(), townZone);

/** `time` on the first `weekday` that is at least three days from today. */
function getNextStart(weekday: number, time: string): Date {
  const earliestDay = shiftDay(getToday(), 3);
  const day = shiftDay(earliestDay, (weekday - weekdayOf(earliestDay) + 7) % 7);
  return instantAt(day, time, townZone);
}

async function seedAvailability(): Promise<void> {
  for (const { weekdays, ...window } of weeklyHours) {
    for (const weekday of weekdays) {
      const id = `${window.trainerId}-${weekday}`;
      await ref('availability', id).set({ ...window, id, weekday });
    }
  }
  for (const trainerId of ['marcus', 'priya']) {
    for (const date of [45, 46, 47].map((offset) => shiftDay(getToday(), offset))) {
      const id = `${trainerId}_${date}`;
      await ref('blockedDates', id).set({ id, trainerId, date });
    }
  }
}

type KidId = keyof typeof kids;

async function requestSession(
  proId: string,
  childIds: [KidId, ...KidId[]],
  start: Date,
  note = '',
) {
  const [childId] = childIds;
  const bookingId = `${childId}-${proId}-${dayIn(start, townZone)}`;
  const request = { bookingId, proId, childIds, note, start: start.toISOString() };
  await actAs(kids[childId].parent)('createBooking', { ...request, kind: 'training' });
  return bookingId;
}

async function bookSession(...request: Parameters<typeof requestSession>) {
  const [proId] = request;
  const bookingId = await requestSession(...request);
  await actAs(proId)('respondBooking', { bookingId, decision: 'confirm' });
  return bookingId;
}

async function requestSeries(childId: KidId, firstStart: Date, weekCount: number, note: string) {
  const seriesId = `${childId}-weekly`;
  const starts = listWeeklyStarts(firstStart, weekCount, townZone).map((start) =>
    start.toISOString(),
  );
  const request = { seriesId, proId: 'marcus', childIds: [childId], starts, note };
  await actAs(kids[childId].parent)('createSeries', request);
  return seriesId;
}

export async function seedBooking(): Promise<void> {
  await seedAvailability();

  const seriesId = await requestSeries(
    'maya',
    getNextStart(monday, '17:00'),
    3,
    'Maya wants to work on her left foot.',
  );
  await actAs('marcus')('respondSeries', { seriesId, decision: 'confirm' });

  await bookSession('marcus', ['mateo', 'lucia'], getNextStart(sunday, '13:00'));
  await actAs('marcus')('setAutoConfirm', { parentId: 'luis', on: true });
  await bookSession('kenji', ['mateo'], getNextStart(friday, '18:00'), 'His first year pitching.');

  const bookingId = await bookSession('marcus', ['elsa'], getNextStart(friday, '16:00'));
  await actAs('grace')('requestMove', {
    bookingId,
    start: getNextStart(friday, '18:00').toISOString(),
  });

  await requestSeries(
    'nadia',
    getNextStart(wednesday, '16:00'),
    4,
    'Nadia has tryouts next month and plays on the wing.',
  );
  await requestSession(
    'ines',
    ['leo'],
    getNextStart(thursday, '15:45'),
    'Leo is new to dribbling.',
  );
}
