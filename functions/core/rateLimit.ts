import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { RecordAt } from '../../data/collections';
import { isRefusal } from '../../data/refusal';
import { createRateLimitRefusal } from '../../domain/rateLimit';
import { hourMs, later } from '../../domain/time';
import type { Context } from './context';
import { digest } from './digest';
import { retryOnConflict } from './retryOnConflict';
import { ref } from './store';

export interface RateLimit {
  perHour: number;
}

export const getCounterRef = (key: string) => ref('rateLimits', digest(key));

/**
 * Adds `cost` to the hourly counter of `key`, or refuses if that would exceed `perHour`.
 * `prefetched` is an earlier read of the counter, which saves the first attempt a round trip.
 */
export const spendAllowance = (
  { now }: Context,
  key: string,
  { perHour }: RateLimit,
  cost = 1,
  prefetched?: DocumentSnapshot<RecordAt<'rateLimits'>>,
): Promise<void> =>
  retryOnConflict(async (attemptCount) => {
    const counterRef = getCounterRef(key);
    const snapshot = prefetched && attemptCount === 1 ? prefetched : await counterRef.get();
    const stored = snapshot.data();
    const { count, expiresAt } =
      stored && now < stored.expiresAt ? stored : { count: 0, expiresAt: later(now, hourMs) };
    if (count + cost > perHour) throw createRateLimitRefusal(expiresAt, now);
    const fields = { count: count + cost, expiresAt };
    if (stored) await counterRef.update(fields, { lastUpdateTime: snapshot.updateTime });
    else await counterRef.create({ ...fields, id: counterRef.id });
  });

/** Like `spendAllowance`, but returns false instead of refusing. */
export async function trySpendAllowance(
  context: Context,
  key: string,
  limit: RateLimit,
): Promise<boolean> {
  try {
    await spendAllowance(context, key, limit);
    return true;
  } catch (error) {
    if (isRefusal(error, 'rate-limited')) return false;
    throw error;
  }
}
