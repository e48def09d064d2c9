import '../../dev/emulatorEnv';
import { hourMs, later } from '../../domain/time';
import { getCounterRef } from '../../functions/core/rateLimit';

/** Sets the counter of `key` to `count` uses in the current hour. */
export const setUseCount = (key, count) =>
  getCounterRef(key).set({ count, expiresAt: later(new Date(), hourMs) });
