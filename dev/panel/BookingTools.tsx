import { watchBookings } from '../../api/booking/bookings';
import { Button, Section, Text, useFeedback } from '../../components';
import type { BookingSide } from '../../data/booking/records';
import { formatBookedChildren } from '../../domain/booking/sides';
import { formatWhen } from '../../domain/timeLabels';
import { useLive } from '../../hooks/useLive';
import { useIdentity } from '../../stores/identity';
import { devAction } from '../devAction';

const limitPerSide = 5;

/** The rules deny the `pro` query to a parent; that error is treated as an empty list. */
function useConfirmedBookings(side: BookingSide) {
  const uid = useIdentity((state) => state.identity?.uid);
  return useLive(uid ? watchBookings(side, uid, 'confirmed', limitPerSide) : null).data ?? [];
}

export function BookingTools() {
  const { toast } = useFeedback();
  const bookings = [...useConfirmedBookings('family'), ...useConfirmedBookings('pro')];

  async function finishBooking(bookingId: string) {
    await devAction('finishBooking', bookingId);
    toast('The booking is completed');
  }

  return (
    <Section title="Finish a booking">
      {bookings.length === 0 && (
        <Text variant="detail" color="secondary">
          The signed-in person has no confirmed bookings.
        </Text>
      )}
      {bookings.map((booking) => (
        <Button
          key={booking.id}
          look="tinted"
          small
          label={`Finish ${formatBookedChildren(booking)} with ${booking.proName}, ${formatWhen(booking.start, booking.timeZone)}`}
          onPress={() => finishBooking(booking.id)}
        />
      ))}
    </Section>
  );
}
