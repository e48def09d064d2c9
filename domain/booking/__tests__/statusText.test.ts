import { describePaymentTerms } from '../statusText';

const now = new Date('2027-02-01T12:00Z');

test.each([
  ['2027-02-02T12:00Z', 'Cancel for free'],
  ['2027-02-02T11:59Z', 'you may be charged'],
])('the terms for a session at %s say "%s"', (start, expected) => {
  expect(describePaymentTerms(new Date(start), now)).toContain(expected);
});
