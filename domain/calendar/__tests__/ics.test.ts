import fc from 'fast-check';
import ICAL from 'ical.js';
import { toIcs } from '../ics';
import { camp, game, itemsOf, names, now, program } from './samples';

const exported = (...records) => toIcs(itemsOf(...records), names, now);
const readBack = (ics, property) =>
  new ICAL.Component(ICAL.parse(ics))
    .getAllSubcomponents('vevent')
    .map((event) => event.getFirstPropertyValue(property));

test('C1: whole days are exported as dates with an exclusive end', () => {
  const ics = exported([], [camp, program('tournament', '2027-12-31', '2027-12-31')]);
  expect(ics.match(/DT(START|END);VALUE=DATE:\d+/g)).toEqual([
    'DTSTART;VALUE=DATE:20270712',
    'DTEND;VALUE=DATE:20270717',
    'DTSTART;VALUE=DATE:20271231',
    'DTEND;VALUE=DATE:20280101',
  ]);
});

test('C3: any location reads back the same, in lines of at most 75 bytes', () => {
  const locations = fc.string({
    unit: fc.constantFrom(...'ab ,;:"\\\né⚽😀'),
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(locations, (location) => {
      const ics = exported([game('a', '2027-03-13T15:00:00Z', { location: `${location}.` })]);
      expect(readBack(Buffer.from(ics).toString(), 'location')).toEqual([`${location}.`]);
      expect(
        Math.max(...ics.split('\r\n').map((line) => Buffer.byteLength(line))),
      ).toBeLessThanOrEqual(75);
    }),
    { seed: 3, examples: [['Field 2, north; gate\\B\nEND:VEVENT']] },
  );
});

test('C4: a game that is moved and then cancelled keeps one UID', () => {
  const exports = [
    game('a', '2027-03-13T15:00:00Z'),
    game('a', '2027-03-14T15:00:00Z', { sequence: 1 }),
    game('a', '2027-03-14T15:00:00Z', { sequence: 2, status: 'cancelled' }),
  ].map((event) => exported([event]));
  const across = (property) => exports.flatMap((ics) => readBack(ics, property));
  expect(new Set(across('uid')).size).toBe(1);
  expect(across('sequence')).toEqual([0, 1, 2]);
  expect(across('status')).toEqual(['CONFIRMED', 'CONFIRMED', 'CANCELLED']);
});
