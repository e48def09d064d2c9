import { formatTime } from '../../timeLabels';
import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { shiftDay, timeAt, weekdayOf } from '../../time';
import { listDays } from '../days';
import { listSlots } from '../slots';
import { buildSchedule, buildWindow } from './fixtures';

const now = new Date('2027-01-01T00:00Z');

const listStarts = (schedule, first, last = first, clock = now) =>
  listSlots(buildSchedule(schedule), { first, last }, clock).map(({ start }) =>
    start.toISOString().slice(0, 16),
  );

test('T1: a weekly slot keeps its wall-clock time across a DST transition', () => {
  const windows = [buildWindow({ weekday: 0, start: '15:00', end: '16:30', slotMinutes: 90 })];
  expect(listStarts({ windows }, '2027-03-07', '2027-03-21')).toEqual([
    '2027-03-07T21:00',
    '2027-03-14T20:00',
    '2027-03-21T20:00',
  ]);
});

test('T1: that slot is shown as 3:00 PM on every date', () => {
  const windows = [buildWindow({ weekday: 0, start: '15:00', end: '16:30', slotMinutes: 90 })];
  const slots = listSlots(
    buildSchedule({ windows }),
    { first: '2027-03-07', last: '2027-03-21' },
    now,
  );
  expect(slots.map(({ start }) => formatTime(start, 'America/Chicago'))).toEqual(
    Array(3).fill(expect.stringMatching(/^3:00 PM/)),
  );
});

test.each([
  ['2027-02-01', []],
  ['2027-02-02', ['2027-02-02T01:00']],
])('T6: blocking %s applies to the local date, not the UTC date', (blockedDay, expected) => {
  const schedule = {
    timeZone: 'America/Los_Angeles',
    windows: [buildWindow({ end: '18:00' })],
    blockedDays: [blockedDay],
  };
  expect(listStarts(schedule, '2027-02-01')).toEqual(expected);
});

test('a start time that DST skips is not offered', () => {
  const windows = [buildWindow({ weekday: 0, start: '01:00', end: '04:00' })];
  expect(listStarts({ windows }, '2027-03-14')).toEqual(['2027-03-14T07:00', '2027-03-14T08:00']);
});

test('a start time that DST repeats is offered once', () => {
  const windows = [buildWindow({ weekday: 0, start: '01:00', end: '02:00' })];
  expect(listStarts({ windows }, '2027-11-07')).toEqual(['2027-11-07T06:00']);
});

test('a slot that would overrun its window is not offered', () => {
  expect(listStarts({ windows: [buildWindow({ slotMinutes: 45 })] }, '2027-02-01')).toEqual([
    '2027-02-01T23:00',
    '2027-02-01T23:45',
  ]);
});

test('a slot that has started is not offered', () => {
  expect(listStarts({}, '2027-02-01', '2027-02-01', new Date('2027-02-01T23:00Z'))).toEqual([
    '2027-02-02T00:00',
  ]);
});

test('slots end twelve months ahead', () => {
  expect(listStarts({}, '2027-12-27', '2028-01-10')).toEqual([
    '2027-12-27T23:00',
    '2027-12-28T00:00',
  ]);
});

test('slot instants equal a per-slot conversion by the zone library', () => {
  const input = fc.record({
    timeZone: fc.constantFrom(
      'America/New_York',
      'America/Phoenix',
      'America/Anchorage',
      'Pacific/Guam',
    ),
    weekday: fc.nat(6),
    hour: fc.integer({ min: 3, max: 22 }),
    dayOffset: fc.nat(200),
  });
  const property = fc.property(input, ({ timeZone, weekday, hour, dayOffset }) => {
    const first = shiftDay('2027-01-03', dayOffset);
    const last = shiftDay(first, 150);
    const windows = [
      buildWindow({ weekday, start: timeAt(hour * 60), end: timeAt(hour * 60 + 60) }),
    ];
    const expected = listDays({ first, last })
      .filter((day) => weekdayOf(day) === weekday)
      .map((day) => {
        const [year, month, date] = day.split('-').map(Number);
        return new Date(+new TZDate(year, month - 1, date, hour, timeZone))
          .toISOString()
          .slice(0, 16);
      });
    expect(listStarts({ timeZone, windows }, first, last)).toEqual(expected);
  });
  fc.assert(property, { seed: 20270314, numRuns: 60 });
});
