import fc from 'fast-check';
import { timeZoneLabels } from '../../data/timeZones';
import { dayIn, instantAt, shiftDay, shiftMonth, timeAt, timeIn } from '../time';
import { formatDay, formatTime, formatTimeOfDay, localZone } from '../timeLabels';

test('a wall time comes back as it was given, in every US zone', () => {
  const zones = fc.constantFrom(...Object.keys(timeZoneLabels));
  fc.assert(
    fc.property(zones, fc.nat(730), fc.integer({ min: 180, max: 1439 }), (zone, days, minutes) => {
      const [day, time] = [shiftDay('2027-01-01', days), timeAt(minutes)];
      const instant = instantAt(day, time, zone);
      expect([dayIn(instant, zone), timeIn(instant, zone)]).toEqual([day, time]);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['a skipped time moves forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['just after the spring change', '2027-03-14', '03:00', '2027-03-14T07:00:00.000Z'],
  ['a repeated time is the first', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['just after the autumn change', '2027-11-07', '02:00', '2027-11-07T07:00:00.000Z'],
])('%s', (_, day, time, instant) => {
  expect(instantAt(day, time, 'America/New_York').toISOString()).toBe(instant);
});

test('months roll over the year', () => {
  expect([shiftMonth('2027-12', 1), shiftMonth('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
});

test('days and times are worded for people', () => {
  expect(formatDay('2027-03-01')).toBe('Monday, March 1');
  expect(['00:05', '12:00', '17:30'].map(formatTimeOfDay)).toEqual([
    '12:05 AM',
    '12:00 PM',
    '5:30 PM',
  ]);
});

test('a time names its zone only when the reader’s clock differs', () => {
  const instant = new Date('2027-03-01T05:00:00Z');
  expect(formatTime(instant, 'Pacific/Pago_Pago')).toBe('6:00 PM Samoa');
  expect(formatTime(instant, localZone())).toMatch(/M$/);
});
