import { getCoverageError } from '../coverage';
import {
  buildEmptyProposal,
  buildGameProposal,
  getDurationOptions,
  getProposedSpan,
} from '../proposal';

// 19:30 in New York on the day that daylight saving time starts.
const game = {
  kind: 'game',
  name: '',
  opponent: 'Comets',
  homeOrAway: 'home',
  uniform: 'White',
  status: 'scheduled',
  allDay: false,
  location: 'Oak Park',
  timeZone: 'America/New_York',
  start: new Date('2027-03-14T23:30Z'),
  end: new Date('2027-03-15T00:45Z'),
};

test('buildGameProposal prefills every field in the time zone of the game', () => {
  expect(buildGameProposal(game, ['robin'])).toEqual({
    childIds: ['robin'],
    day: '2027-03-14',
    time: '19:30',
    minutes: 75,
    place: 'Oak Park',
    note: 'Game vs. Comets. Uniform: White',
  });
});

test('an unedited game proposal has the span of the game', () => {
  const span = getProposedSpan(buildGameProposal(game, []), game.timeZone);
  expect(span).toEqual({ start: game.start, end: game.end });
});

test('a 20-minute game is proposed as the shortest gig', () => {
  const shortGame = { ...game, end: new Date('2027-03-14T23:50Z') };
  expect(buildGameProposal(shortGame, []).minutes).toBe(30);
});

test('getDurationOptions inserts a non-standard duration in order', () => {
  const labels = getDurationOptions(75).map(({ label }) => label);
  expect(labels.slice(0, 4)).toEqual(['30 min', '1 hour', '1 hour 15 min', '1 hour 30 min']);
});

test.each([
  [['robin'], ['robin']],
  [['robin', 'sky'], []],
])('buildEmptyProposal for children %j selects %j', (childIds, expected) => {
  expect(buildEmptyProposal(childIds).childIds).toEqual(expected);
});

describe('getCoverageError', () => {
  const now = new Date('2027-03-10T00:00Z');

  test('accepts an upcoming game', () => {
    expect(getCoverageError(game, now)).toBeNull();
  });

  test.each([
    [{ status: 'cancelled' }, 'cancelled'],
    [{ allDay: true }, 'no start time'],
    [{ kind: 'practice' }, 'isn’t a game'],
    [{ end: new Date('2027-03-16T00:00Z') }, 'up to 12 hours'],
    [{ start: now }, 'already started'],
  ])('rejects a game with %j', (overrides, expected) => {
    expect(getCoverageError({ ...game, ...overrides }, now)).toContain(expected);
  });
});
