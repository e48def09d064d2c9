import { call } from '../../api/call';
import { watchListing } from '../../api/discover/listings';
import { AwaitRecord } from '../../components';
import type { Booking } from '../../data/booking/records';
import { useBooking } from '../../hooks/booking/useBooking';
import { useSlotPicker } from '../../hooks/booking/useSlotPicker';
import { useLive } from '../../hooks/useLive';
import { MoveBookingScreen } from '../../screens/booking/MoveBookingScreen';
import type { RouteProps } from '../types';

export function MoveBookingRoute({ navigation, route }: RouteProps<'MoveBooking'>) {
  return (
    <AwaitRecord title="Move session" state={useBooking(route.params.bookingId)}>
      {(booking) => <MoveFlow booking={booking} onDone={() => navigation.goBack()} />}
    </AwaitRecord>
  );
}

function MoveFlow({ booking, onDone }: { booking: Booking; onDone: () => void }) {
  const { id: bookingId, proId, childIds } = booking;
  // The trainer may have changed time zone since the request. A hidden listing is not readable.
  const timeZone = useLive(watchListing(proId)).data?.timeZone ?? booking.timeZone;
  const picker = useSlotPicker({
    proId,
    timeZone,
    childIds,
    ignoredBookingIds: [bookingId],
    movingBooking: booking,
  });
  return (
    <MoveBookingScreen
      booking={booking}
      picker={picker}
      onSubmit={async ({ start }) => {
        await call('requestMove', { bookingId, start: start.toISOString() });
        onDone();
      }}
    />
  );
}
