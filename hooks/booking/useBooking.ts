import { watchBooking, watchSeries } from '../../api/booking/bookings';
import { known } from '../../api/source';
import type { Booking } from '../../data/booking/records';
import { mapLoadable, type Loadable } from '../../data/loadable';
import { compareByStart } from '../../domain/booking/series';
import { getBookingSide } from '../../domain/booking/sides';
import { applyClock } from '../../domain/booking/transitions';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const noSeries = known<Booking[]>('bookings/no-series', []);

/** A live booking with the clock applied. */
export function useBooking(bookingId: string): Loadable<Booking | null> {
  const now = useNow();
  return mapLoadable(
    useLive(watchBooking(bookingId)),
    (booking) => booking && applyClock(booking, now),
  );
}

/** The weeks of the series of `booking` in start order. Empty for a single booking or a child. */
export function useSeries(booking: Booking | null | undefined): Loadable<Booking[]> {
  const { user } = useAccount();
  const now = useNow();
  const source =
    booking?.seriesId && user.role !== 'child'
      ? watchSeries(getBookingSide(booking, user.id), user.id, booking.seriesId)
      : noSeries;
  return mapLoadable(useLive(source), (weeks) =>
    weeks.map((week) => applyClock(week, now)).sort(compareByStart),
  );
}
