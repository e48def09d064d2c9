import { watchOpenBookings } from '../../api/booking/bookings';
import { watchBlockedDates, watchWindows } from '../../api/booking/schedule';
import type { Booking } from '../../data/booking/records';
import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import { getBookableDays } from '../../domain/booking/days';
import type { Schedule } from '../../domain/booking/slots';
import { usePro } from '../account/useAccount';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

/** The signed-in pro's schedule, and the open bookings that editing it can affect. */
export function useOwnSchedule(): Loadable<{ schedule: Schedule; bookings: Booking[] }> {
  const { id, timeZone } = usePro().pro;
  const state = allLoaded({
    windows: useLive(watchWindows(id)),
    blockedDates: useLive(watchBlockedDates(id, getBookableDays(useNow(), timeZone))),
    bookings: useLive(watchOpenBookings('pro', id)),
  });
  return mapLoadable(state, ({ windows, blockedDates, bookings }) => ({
    schedule: { timeZone, windows, blockedDays: blockedDates.map(({ date }) => date) },
    bookings,
  }));
}
