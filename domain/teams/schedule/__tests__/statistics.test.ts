import { formatRate, sumPlayerCounts } from '../attendance';
import { getSeasonRecord } from '../results';

const buildGame = (us, them, status = 'scheduled') => ({
  kind: 'game',
  status,
  result: { us, them },
});

test('the season record leaves out cancelled games', () => {
  const games = [buildGame(3, 1), buildGame(0, 2), buildGame(1, 1), buildGame(5, 0, 'cancelled')];
  expect(getSeasonRecord(games)).toEqual({ Won: 1, Lost: 1, Tied: 1 });
});

test('excused absences do not lower the attendance rate', () => {
  expect(formatRate({ present: 3, absent: 1, excused: 6 })).toBe('75%');
});

describe('a player’s counts', () => {
  const totals = [
    { playerId: 'former', childId: 'robin', present: 1, absent: 0, excused: 0 },
    { playerId: 'current', childId: 'robin', present: 2, absent: 0, excused: 0 },
    { playerId: 'june', childId: null, present: 4, absent: 0, excused: 0 },
    { playerId: 'kit', childId: null, present: 8, absent: 0, excused: 0 },
  ];

  test('include the marks from before the child rejoined', () => {
    expect(sumPlayerCounts(totals, { id: 'current', childId: 'robin' }).present).toBe(3);
  });

  test('exclude other players who have no child profile', () => {
    expect(sumPlayerCounts(totals, { id: 'june', childId: null }).present).toBe(4);
  });
});
