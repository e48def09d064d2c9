import { childCodeForm } from '../../../data/family/calls';
import { isLoginAge, requiresConsentCheck } from '../login';

const now = new Date('2027-06-01T12:00:00Z');

test.each([
  [2022, false],
  [2021, true],
  [2014, true],
  [2013, false],
])('isLoginAge for birth year %d in 2027 is %s', (birthYear, expected) => {
  expect(isLoginAge(birthYear, now)).toBe(expected);
});

test.each([
  ['msgTeammates', null, true],
  ['msgCoaches', { status: 'pending' }, true],
  ['msgCoaches', { status: 'rejected' }, true],
  ['msgCoaches', { status: 'confirmed' }, false],
  ['announcements', null, false],
])('requiresConsentCheck(%s, %j) is %s', (permission, check, expected) => {
  expect(requiresConsentCheck(permission, check)).toBe(expected);
});

test.each(['CDF-HJK-234', ' cdf hjk 234 ', 'cdf–hjk–234', 'CDFHJK234.'])(
  'the sign-in code %j is normalized',
  (code) => {
    expect(childCodeForm.parse({ code })).toEqual({ code: 'CDFHJK234' });
  },
);

test('a sign-in code of the wrong length is rejected with the expected length', () => {
  const { error } = childCodeForm.safeParse({ code: 'CDF-HJK' });
  expect(error.issues[0].message).toBe('Your code has 9 letters and numbers.');
});
