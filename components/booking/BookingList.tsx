import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import { List, type Action } from '..';
import type { Booking } from '../../data/booking/records';
import type { Paged } from '../../data/loadable';
import { BookingRow } from './BookingRow';

export const periodLabels = { upcoming: 'Upcoming', past: 'Past' } as const;

export type Period = keyof typeof periodLabels;

export interface BookingListProps {
  history: Record<Period, Paged<Booking>>;
  viewerId: string;
  now: Date;
  onOpen: (bookingId: string) => void;
}

const emptyStates = {
  upcoming: {
    icon: CalendarCheck,
    title: 'Nothing booked yet',
    message: 'Requested and confirmed bookings show here.',
  },
  past: {
    icon: Clock,
    title: 'No past bookings',
    message: 'Completed, declined and cancelled bookings show here.',
  },
};

export function BookingList(props: BookingListProps & { period: Period; emptyAction: Action }) {
  const { history, period, viewerId, now, onOpen, emptyAction } = props;
  return (
    <List
      key={period}
      state={history[period]}
      empty={{ ...emptyStates[period], action: emptyAction }}
      renderItem={(booking) => (
        <BookingRow
          booking={booking}
          viewerId={viewerId}
          now={now}
          onPress={() => onOpen(booking.id)}
        />
      )}
    />
  );
}
