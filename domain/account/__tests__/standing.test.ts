import { standingOf, subStatusAt, trialEndFrom } from '../standing';

const trialEndsAt = trialEndFrom(new Date('2027-03-01T12:00:00Z'));
const pro = { verifyStatus: 'clear', suspendedAt: null, trialEndsAt, planEndsAt: null };
const [inTrial, afterTrial] = [new Date('2027-03-22T11:59:59Z'), new Date('2027-03-22T12:00:00Z')];
const planEndsAt = new Date('2027-04-20T00:00:00Z');

test('the trial lasts exactly 21 days, and a plan that ends lapses too', () => {
  expect(subStatusAt(pro, inTrial)).toBe('trial');
  expect(subStatusAt(pro, afterTrial)).toBe('lapsed');
  expect(subStatusAt({ ...pro, planEndsAt }, afterTrial)).toBe('active');
  expect(subStatusAt({ ...pro, planEndsAt }, planEndsAt)).toBe('lapsed');
});

test.each([
  [{}, inTrial, 'good'],
  [{ planEndsAt }, afterTrial, 'good'],
  [{}, afterTrial, 'lapsed'],
  [{ verifyStatus: 'pending' }, inTrial, 'unverified'],
  [{ verifyStatus: 'not_started' }, inTrial, 'unverified'],
  [{ verifyStatus: 'pending' }, afterTrial, 'lapsed'],
  [{ verifyStatus: 'rejected', planEndsAt }, inTrial, 'barred'],
  [{ suspendedAt: inTrial }, afterTrial, 'barred'],
])('%j at %s is %s', (changes, now, standing) => {
  expect(standingOf({ ...pro, ...changes }, now)).toBe(standing);
});
