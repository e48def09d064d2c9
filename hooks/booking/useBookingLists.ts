/** Paged booking lists. Each applies the clock, because the scheduled job records expiry later. */
import { watchBookings } from '../../api/booking/bookings';
import { maxSeriesWeeks } from '../../data/booking/limits';
import type { Booking, BookingSide } from '../../data/booking/records';
import type { Paged } from '../../data/loadable';
import { groupRequests, type RequestGroup } from '../../domain/booking/series';
import { isOpenAt } from '../../domain/booking/status';
import { applyClock } from '../../domain/booking/transitions';
import { useAccount } from '../account/useAccount';
import { useLivePages } from '../useLivePages';
import { useNow } from '../useNow';

const requestPageSize = 5 * maxSeriesWeeks;

/** Requests, moves and late fees that the signed-in pro must respond to, oldest first. */
export function usePendingDecisions(): Paged<RequestGroup> {
  const { user } = useAccount();
  const now = useNow();
  const state = useLivePages(
    (count) => watchBookings('pro', user.id, 'awaitingPro', count),
    requestPageSize,
  );
  const groups =
    state.data && groupRequests(state.data.filter((booking) => applyClock(booking, now).awaitsPro));
  // The page boundary may split the last series, so that group waits for the next page.
  return { ...state, data: state.loadMore ? groups?.slice(0, -1) : groups };
}

export function useBookingHistory(side: BookingSide): Record<'upcoming' | 'past', Paged<Booking>> {
  const { user } = useAccount();
  const now = useNow();
  const open = useLivePages((count) => watchBookings(side, user.id, 'open', count));
  const closed = useLivePages((count) => watchBookings(side, user.id, 'closed', count));
  const closedIds = new Set(closed.data?.map(({ id }) => id));
  const closedByClock = (open.data ?? []).filter(
    (booking) => !isOpenAt(booking, now) && !closedIds.has(booking.id),
  );
  return {
    upcoming: { ...open, data: open.data?.filter((booking) => isOpenAt(booking, now)) },
    past: { ...closed, data: closed.data && [...closedByClock.reverse(), ...closed.data] },
  };
}
