import { watchBlockedDates, watchHoldBuckets } from '../../api/booking/schedule';
import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import type { DayRange } from '../../domain/booking/days';
import type { Commitments } from '../../domain/booking/gigs';
import { collectHolds } from '../../domain/booking/holds';
import { useLive } from '../useLive';

/** A pro's holds and blocked dates, live. Loads nothing while `days` is null. */
export function useCommitments(proId: string, days: DayRange | null): Loadable<Commitments> {
  return allLoaded({
    holds: mapLoadable(useLive(days && watchHoldBuckets(proId, days)), collectHolds),
    blockedDays: mapLoadable(useLive(days && watchBlockedDates(proId, days)), (blocked) =>
      blocked.map(({ date }) => date),
    ),
  });
}
