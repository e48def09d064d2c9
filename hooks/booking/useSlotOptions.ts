import { watchOpenBookings } from '../../api/booking/bookings';
import { watchWindows } from '../../api/booking/schedule';
import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import type { DayRange } from '../../domain/booking/days';
import {
  listSlotOptions,
  type SlotOption,
  type SlotRequest,
} from '../../domain/booking/slotOptions';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useCommitments } from './useCommitments';

export interface SlotQuery extends SlotRequest {
  proId: string;
  timeZone: string;
}

/** A trainer's slots in `days`, with live seat counts. Loads nothing while `days` is null. */
export function useSlotOptions(query: SlotQuery, days: DayRange | null): Loadable<SlotOption[]> {
  const { proId, timeZone } = query;
  const { user } = useAccount();
  const now = useNow();
  const state = allLoaded({
    windows: useLive(days && watchWindows(proId)),
    familyBookings: useLive(days && watchOpenBookings('family', user.id)),
    commitments: useCommitments(proId, days),
  });
  if (!days) return { ...state, data: undefined };
  return mapLoadable(state, ({ windows, familyBookings, commitments }) =>
    listSlotOptions({ timeZone, windows, familyBookings, ...commitments }, days, query, now),
  );
}
