import { AwaitRecord } from '../../components';
import { allLoaded, mapLoadable } from '../../data/loadable';
import { useBooking, useSeries } from '../../hooks/booking/useBooking';
import { ReceiptScreen } from '../../screens/booking/book/ReceiptScreen';
import type { RouteProps } from '../types';

export function BookingReceiptRoute({ navigation, route }: RouteProps<'BookingReceipt'>) {
  const { bookingId } = route.params;
  const bookingState = useBooking(bookingId);
  const state = mapLoadable(
    allLoaded({ booking: bookingState, series: useSeries(bookingState.data) }),
    ({ booking, series }) => booking && { booking, series },
  );
  return (
    <AwaitRecord title="Your request" state={state}>
      {({ booking, series }) => (
        <ReceiptScreen
          booking={booking}
          series={series}
          onOpenBooking={() => navigation.replace('Booking', { bookingId })}
          onDone={() => navigation.popToTop()}
        />
      )}
    </AwaitRecord>
  );
}
