import { narrowSpan } from '../narrowSpan';

const yearSpan = { start: new Date('2027-01-01'), end: new Date('2028-01-01') };
const buildItem = (day) => ({ start: new Date(`${day}T15:00Z`), end: new Date(`${day}T16:00Z`) });
const items = ['2027-03-09', '2027-03-01', '2027-03-05'].map(buildItem);

test('ends a day after the last of the first itemCount items', () => {
  expect(narrowSpan(yearSpan, items, 2).end).toEqual(new Date('2027-03-06T16:00Z'));
});

test('keeps the span when fewer than itemCount items are loaded', () => {
  expect(narrowSpan(yearSpan, items, 4)).toEqual(yearSpan);
});

test('keeps the span when there is no itemCount', () => {
  expect(narrowSpan(yearSpan, items, undefined)).toEqual(yearSpan);
});
