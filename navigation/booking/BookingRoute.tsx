import { call } from '../../api/call';
import { AwaitRecord } from '../../components';
import type { Booking } from '../../data/booking/records';
import { getBookingSide } from '../../domain/booking/sides';
import { useAccount } from '../../hooks/account/useAccount';
import { useBooking, useSeries } from '../../hooks/booking/useBooking';
import { useNow } from '../../hooks/useNow';
import { BookingScreen } from '../../screens/booking/BookingScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { BookingReview } from './reviews/BookingReview';
import { useBookingChanges } from './useBookingChanges';
import { useBookingLinks } from './useBookingLinks';
import { useDecisionHandlers } from './useDecisionHandlers';

export function BookingRoute({ route }: RouteProps<'Booking'>) {
  return (
    <AwaitRecord title="Booking" state={useBooking(route.params.bookingId)}>
      {(booking) => <LoadedBooking booking={booking} />}
    </AwaitRecord>
  );
}

function LoadedBooking({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const { user } = useAccount();
  const isChild = user.role === 'child';
  const side = getBookingSide(booking, user.id);
  const series = useSeries(booking);
  const links = useBookingLinks(booking, side);
  const changes = useBookingChanges(booking, series.data ?? [], side);
  return (
    <BookingScreen
      booking={booking}
      series={series}
      viewer={isChild ? 'child' : side}
      now={useNow()}
      links={isChild ? [] : links}
      changes={isChild ? [] : changes}
      review={!isChild && <BookingReview booking={booking} />}
      decisionHandlers={useDecisionHandlers()}
      onWithdrawMove={() => call('withdrawMove', { bookingId: booking.id })}
      onOpenWeek={(bookingId) => navigation.replace('Booking', { bookingId })}
    />
  );
}
