import type { Booking } from '../../data/booking/records';
import { formatBookedChildren, getBookingSide } from '../../domain/booking/sides';
import { getPendingMove } from '../../domain/booking/status';
import { dayIn } from '../../domain/time';
import { formatWhen } from '../../domain/timeLabels';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import type { PressHandler } from '../Tappable';
import { getBookingBadge } from './bookingBadge';
import { DayBlock } from './DayBlock';

interface BookingRowProps {
  booking: Booking;
  /** The row names the other side. */
  viewerId: string;
  now: Date;
  frame?: 'card' | 'bare';
  onPress?: PressHandler;
}

export function BookingRow({ booking, viewerId, now, ...row }: BookingRowProps) {
  const { start, timeZone } = booking;
  const isPro = getBookingSide(booking, viewerId) === 'pro';
  return (
    <ListRow
      {...row}
      leading={<DayBlock day={dayIn(start, timeZone)} />}
      title={
        isPro
          ? formatBookedChildren(booking)
          : `${formatBookedChildren(booking)} with ${booking.proName}`
      }
      detail={[formatWhen(start, timeZone), isPro ? booking.parentName : booking.place]}
    >
      <Badge {...getBookingBadge(booking, now)} />
      {getPendingMove(booking, now) && <Badge label="Move requested" tone="waiting" />}
      {Boolean(booking.seriesId) && <Badge label="Weekly" tone="finished" />}
    </ListRow>
  );
}
