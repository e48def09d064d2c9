import { suggestNextSeasonName } from '../season';

test.each([
  ['Spring 2027', new Date(2027, 7, 20), 'Fall 2027'],
  ['Spring 2027', new Date(2027, 3, 20), 'Summer 2027'],
  ['Winter 2027', new Date(2027, 11, 20), 'Spring 2028'],
])('the season after %s, on %p, is %s', (currentSeason, now, expected) => {
  expect(suggestNextSeasonName(currentSeason, now)).toBe(expected);
});
