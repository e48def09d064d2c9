import fc from 'fast-check';
import { typedCents } from '../../data/fields';
import { centsAsTyped, formatCents, formatPrice, parseCents } from '../cents';

test.each([
  ['19.99', 1999],
  ['$1,200', 120000],
  [' 45 ', 4500],
  ['8.2', 820],
  ['.5', 50],
  ['$ 7.', 700],
])('M2: %j is %d cents', (typed, cents) => {
  expect(typedCents.parse(typed)).toBe(cents);
});

test.each(['1.234', '-5', 'abc', '', '12,50', '1,2345', '1e3', '0,500'])(
  'M2: %j gets a message',
  (typed) => {
    expect(typedCents.safeParse(typed).error.issues[0].message).toBe(
      'Enter an amount like 45 or 19.99.',
    );
  },
);

test('an amount reads back the same however Pinnie wrote it', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (cents) => {
      expect(parseCents(formatCents(cents))).toBe(cents);
      expect(parseCents(centsAsTyped(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test('a price drops empty cents', () => {
  expect([6000, 1999, 0].map(formatPrice)).toEqual(['$60', '$19.99', 'Free']);
});
