import { readMail } from '../../../dev/functions/mailbox';
import { range } from '../../../domain/lists';
import { hourMs, later } from '../../../domain/time';
import { getCounterRef, spendAllowance } from '../../../functions/core/rateLimit';
import { expectRefusal } from '../../support/backend';
import { inviteGuardian } from '../../support/family';
import { addChild, freshEmail, freshId, newParent } from '../../support/people';
import { setUseCount } from '../../support/rateLimits';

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

test('concurrent uses never exceed the limit', async () => {
  const key = freshId();
  const context = { now: windowStart, services: {} };
  const results = await Promise.allSettled(
    range(12).map(() => spendAllowance(context, key, { perHour: 5 })),
  );
  const refusalReasons = results.flatMap((result) => result.reason?.reason ?? []);
  expect(refusalReasons).toEqual(Array(7).fill('rate-limited'));
});

test('a stale prefetched counter does not bypass the limit', async () => {
  const key = freshId();
  const staleCounter = await getCounterRef(key).get();
  await recordUse(key);
  const context = { now: windowStart, services: {} };
  await expectRefusal(
    'rate-limited',
    spendAllowance(context, key, { perHour: 1 }, 1, staleCounter),
  );
});

test('a handler refuses the call past its limit, before its body runs', async () => {
  const parent = await newParent();
  const childIds = [await addChild(parent)];
  const email = freshEmail();
  await setUseCount(`inviteGuardian/${parent.uid}`, 19);
  await inviteGuardian(parent, email, childIds);
  await expectRefusal('rate-limited', inviteGuardian(parent, email, childIds));
  expect(await readMail(email)).toHaveLength(1);
});
