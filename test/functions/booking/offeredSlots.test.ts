import fc from 'fast-check';
import { slotLengths } from '../../../data/booking/records';
import { collectHolds } from '../../../domain/booking/holds';
import { listSlotOptions } from '../../../domain/booking/slotOptions';
import { range } from '../../../domain/lists';
import { instantAt, later, minuteMs, timeAt } from '../../../domain/time';
import { collection, deleteByQuery, ref } from '../../../functions/core/store';
import { addWindow, blockDay, createFamily, createPermanentPro } from '../../support/booking';
import { getOutcome, readWhere, requestSession } from './helpers';

const probeIntervalMinutes = 15;
const probeCount = 16;

const windowArbitrary = fc.record({
  timeZone: fc.constantFrom('America/New_York', 'America/Chicago', 'America/Los_Angeles'),
  offsetMinutes: fc.constantFrom(0, 15, 30),
  lengthMinutes: fc.constantFrom(150, 180, 195),
  slotMinutes: fc.constantFrom(...slotLengths),
});

// In date order, because the clock must not move backward between scenarios.
const days = [
  { day: '2027-02-01', firstHour: 16 },
  { day: '2027-02-09', firstHour: 16, isBlocked: true },
  { day: '2027-03-14', firstHour: 0 },
  { day: '2027-06-30', firstHour: 20 },
  { day: '2027-11-07', firstHour: 0 },
];
const windows = fc.sample(windowArbitrary, { seed: 20271107, numRuns: days.length });
const scenarios = days.map((day, index) => ({ ...day, ...windows[index] }));

let trainer, pat, sam;

beforeAll(async () => {
  [trainer, pat, sam] = await Promise.all([
    createPermanentPro(),
    createFamily(),
    createFamily('Sam Diaz', ['Alex']),
  ]);
});

/** The starts that the booking screen would let `pat` pick. */
async function listOfferedStarts(day, timeZone, clock) {
  const sources = {
    timeZone,
    windows: await readWhere('availability', 'trainerId', trainer.uid),
    blockedDays: (await readWhere('blockedDates', 'trainerId', trainer.uid)).map(
      ({ date }) => date,
    ),
    holds: collectHolds(await readWhere('holds', 'ownerId', trainer.uid)),
    familyBookings: await readWhere('bookings', 'parentId', pat.uid),
  };
  return listSlotOptions(
    sources,
    { first: day, last: day },
    { childIds: pat.childIds, ignoredBookingIds: [] },
    clock,
  )
    .filter(({ state }) => state === 'open')
    .map(({ start }) => start.toISOString());
}

test.each(scenarios)(
  'every offered slot can be booked and no other: $day, $timeZone, $slotMinutes minutes',
  async (scenario) => {
    const { day, firstHour, isBlocked, timeZone, offsetMinutes, lengthMinutes, slotMinutes } =
      scenario;
    const startMinutes = firstHour * 60 + offsetMinutes;
    const clock = instantAt(day, timeAt(firstHour * 60), timeZone);
    await ref('proProfiles', trainer.uid).update({ timeZone });
    await deleteByQuery(collection('availability').where('trainerId', '==', trainer.uid));
    await addWindow(trainer, day, {
      start: timeAt(startMinutes),
      end: timeAt(startMinutes + lengthMinutes),
      slotMinutes,
    });
    const [takenStart] = await listOfferedStarts(day, timeZone, clock);
    await requestSession(trainer, sam, takenStart, { clock });
    if (isBlocked) await blockDay(trainer, day);

    const offeredStarts = await listOfferedStarts(day, timeZone, clock);
    const bookedStarts = [];
    for (const index of range(probeCount)) {
      const start = later(clock, index * probeIntervalMinutes * minuteMs).toISOString();
      const outcome = await getOutcome(requestSession(trainer, pat, start, { clock }));
      if (outcome === 'ok') bookedStarts.push(start);
    }
    expect(bookedStarts).toEqual(offeredStarts);
  },
);
