import { Refusal } from '../../data/refusal';
import { hourMs, later, minuteMs } from '../../domain/time';
import { counted } from '../../domain/words';
import type { Context } from './context';
import { digest } from './digest';
import { db, read, ref } from './store';

export interface RateLimit {
  perHour: number;
}

/** Counts `cost` uses against a key's hour, and refuses once the hour's allowance is spent. */
export async function spendAllowance(
  { now }: Context,
  key: string,
  { perHour }: RateLimit,
  cost = 1,
): Promise<void> {
  const document = ref('rateLimits', digest(key));
  await db.runTransaction(async (tx) => {
    const stored = await read(document, tx);
    const hour =
      stored && now < stored.expiresAt
        ? stored
        : { id: document.id, count: 0, expiresAt: later(now, hourMs) };
    if (hour.count + cost > perHour) {
      const wait = counted(Math.ceil((+hour.expiresAt - +now) / minuteMs), 'minute');
      throw new Refusal('rate-limited', `That’s too many for now. Try again in ${wait}.`);
    }
    tx.set(document, { ...hour, count: hour.count + cost });
  });
}
