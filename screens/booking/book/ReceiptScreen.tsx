import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Send from 'lucide-react-native/icons/send';
import { Button, Outcome, Screen } from '../../../components';
import { BookingSummary } from '../../../components/booking/BookingSummary';
import type { Booking } from '../../../data/booking/records';
import { getTotalCents } from '../../../domain/booking/series';
import { formatBookedChildren } from '../../../domain/booking/sides';
import { describeStatus } from '../../../domain/booking/statusText';

interface ReceiptScreenProps {
  booking: Booking;
  /** Every week of its series in start order; empty for a single booking. */
  series: Booking[];
  onOpenBooking: () => void;
  onDone: () => void;
}

export function ReceiptScreen({ booking, series, onOpenBooking, onDone }: ReceiptScreenProps) {
  const sessions = series.length > 0 ? series : [booking];
  const isConfirmed = booking.status === 'confirmed';
  return (
    <Screen
      title="Your request"
      footer={
        <>
          <Button label="View booking" onPress={onOpenBooking} />
          <Button label="Done" look="link" onPress={onDone} />
        </>
      }
    >
      <Outcome
        icon={isConfirmed ? CalendarCheck : Send}
        title={isConfirmed ? 'You’re booked' : 'Request sent'}
        message={describeStatus(booking, 'family') ?? 'It’s confirmed and on your calendar.'}
      />
      <BookingSummary
        proName={booking.proName}
        childNames={formatBookedChildren(booking)}
        sessions={sessions}
        timeZone={booking.timeZone}
        totalCents={getTotalCents(sessions)}
      />
    </Screen>
  );
}
