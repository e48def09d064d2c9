import { findSlotClash, markClashes } from '../clashes';
import { daysOfMonths, entriesWithin, nextUp, spanCovering } from '../days';
import { buildBooking, camp, game, itemsOf, names, program } from './samples';

const daysIn = (month, items) => entriesWithin(items, daysOfMonths(month)).map(({ day }) => day);
const july = (...records) => entriesWithin(itemsOf(...records), daysOfMonths('2027-07'));
const clashesOf = (...records) =>
  markClashes(july(...records), names).flatMap(({ clashes }) => clashes);

test('T5: a game on the evening of January 31 is in January, on the 31st', () => {
  const items = itemsOf([game('a', '2027-02-01T00:30:00Z')]);
  expect(daysIn('2027-01', items)).toEqual(['2027-01-31']);
  expect(daysIn('2027-02', items)).toEqual([]);
  expect(+spanCovering(daysOfMonths('2027-01')).end).toBeGreaterThan(+items[0].start);
});

test('C1: a camp shows on each of its five days, and is next only once', () => {
  expect(daysIn('2027-07', itemsOf([], [camp]))).toEqual(
    [12, 13, 14, 15, 16].map((n) => `2027-07-${n}`),
  );
  expect(nextUp(july([], [camp]), new Date('2027-07-15T02:00:00Z'), 5)).toMatchObject([
    { day: '2027-07-14' },
  ]);
});

test('a season-long league shows its first and last days, and clashes with nothing', () => {
  const league = program('league', '2027-07-01', '2027-07-31');
  expect(july([], [league]).map(({ item }) => item.title)).toEqual([
    'Summer league starts',
    'Summer league ends',
  ]);
  expect(clashesOf([game('a', '2027-07-01T18:00:00Z')], [league])).toEqual([]);
});

describe('clashes', () => {
  const mayas = game('a', '2027-07-03T14:00:00Z');

  test('one child in two places is marked on both', () => {
    expect(clashesOf([mayas, game('b', '2027-07-03T14:30:00Z')])).toEqual([
      expect.stringMatching(/^Maya has .* at the same time$/),
      expect.stringMatching(/^Maya has .* at the same time$/),
    ]);
  });

  test('siblings clash at different places, and not at the same one', () => {
    const leos = (location) => game('b', '2027-07-03T14:30:00Z', { teamId: 'cubs', location });
    expect(clashesOf([mayas, leos('The Gym')])[0]).toMatch(/^Leo has .* somewhere else then$/);
    expect(clashesOf([mayas, leos(' oak park.')])).toEqual([]);
  });

  test.each([
    ['Oak Park', 'Oak Park, Field 3', 0],
    ['Oak Park, Field 1', 'Oak Park, Field 12', 2],
    ['体育館', '公園', 2],
  ])('siblings at %s and %s have %i clashes', (mayaLocation, leoLocation, clashCount) => {
    const games = [
      game('a', '2027-07-03T14:00:00Z', { location: mayaLocation }),
      game('b', '2027-07-03T14:00:00Z', { location: leoLocation, teamId: 'cubs' }),
    ];
    expect(clashesOf(games)).toHaveLength(clashCount);
  });

  test.each([
    ['Oak Park', 0],
    ['The Studio', 2],
  ])('a shoot at %s during a game at Oak Park makes %i clashes', (place, clashCount) => {
    const bookings = [buildBooking('2027-07-03T14:00:00Z', { kind: 'media', place })];
    expect(clashesOf([mayas], [], { bookings })).toHaveLength(clashCount);
  });

  test('back-to-back and cancelled items do not clash', () => {
    expect(clashesOf([mayas, game('b', '2027-07-03T15:00:00Z')])).toEqual([]);
    expect(clashesOf([mayas, game('b', '2027-07-03T14:00:00Z', { status: 'cancelled' })])).toEqual(
      [],
    );
  });

  test('a camp with daily hours leaves the evening free', () => {
    const entries = july(
      [],
      [program('camp', '2027-07-12', '2027-07-16', { startTime: '09:00', endTime: '15:00' })],
    );
    const slotAt = (start) => ({
      hours: game('slot', start),
      childIds: ['maya'],
      place: 'Oak Park',
    });
    expect(findSlotClash(slotAt('2027-07-13T17:00:00Z'), entries, names)).toBe(
      'Maya has Summer camp at the same time',
    );
    expect(findSlotClash(slotAt('2027-07-14T00:00:00Z'), entries, names)).toBeNull();
  });
});
