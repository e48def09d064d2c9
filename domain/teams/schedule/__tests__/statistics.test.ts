import { formatRate } from '../attendance';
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
