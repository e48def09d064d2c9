import { hourMs, later } from '../../../domain/time';
import { spendAllowance } from '../../../functions/core/rateLimit';
import { expectRefusal } from '../../support/backend';
import { freshId } from '../../support/people';

const windowStart = new Date();
const recordUse = (key, now = windowStart) =>
  spendAllowance({ now, services: {} }, key, { perHour: 1 });

test('a use over the hourly limit is refused', async () => {
  const key = freshId();
  await recordUse(key);
  await expectRefusal('rate-limited', recordUse(key, later(windowStart, hourMs - 1)));
});

test('the limit resets after an hour', async () => {
  const key = freshId();
  await recordUse(key);
  await expect(recordUse(key, later(windowStart, hourMs))).resolves.toBeUndefined();
});
