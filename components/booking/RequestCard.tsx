import { Card, Facts, Text } from '..';
import { formatSeriesDates, getTotalCents, type RequestGroup } from '../../domain/booking/series';
import { formatPrice } from '../../domain/cents';
import { BookingRow } from './BookingRow';
import { DecisionPanel, type DecisionHandlers } from './DecisionPanel';

interface RequestCardProps {
  group: RequestGroup;
  now: Date;
  handlers: DecisionHandlers;
  onOpen: (bookingId: string) => void;
}

export function RequestCard({ group, now, handlers, onOpen }: RequestCardProps) {
  const { first: booking, weeks } = group;
  const isNewRequest = booking.status === 'requested';
  return (
    <Card>
      <BookingRow
        booking={booking}
        viewerId={booking.proId}
        now={now}
        frame="bare"
        onPress={() => onOpen(booking.id)}
      />
      {isNewRequest && booking.note !== '' && <Text numberOfLines={4}>“{booking.note}”</Text>}
      {isNewRequest && (
        <Facts
          rows={{
            Weeks: weeks.length > 1 && formatSeriesDates(weeks, booking.timeZone),
            Where: booking.place,
            Total: formatPrice(getTotalCents(weeks)),
          }}
        />
      )}
      <DecisionPanel group={group} handlers={handlers} />
    </Card>
  );
}
