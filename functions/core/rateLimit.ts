import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { RecordAt } from '../../data/collections';
import { Refusal } from '../../data/refusal';
import { hourMs, later, minuteMs } from '../../domain/time';
import { counted } from '../../domain/words';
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
    if (count + cost > perHour) {
      const wait = counted(Math.ceil((+expiresAt - +now) / minuteMs), 'minute');
      throw new Refusal('rate-limited', `That’s too many for now. Try again in ${wait}.`);
    }
    const fields = { count: count + cost, expiresAt };
    if (stored) await counterRef.update(fields, { lastUpdateTime: snapshot.updateTime });
    else await counterRef.create({ ...fields, id: counterRef.id });
  });
