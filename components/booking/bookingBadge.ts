import type { Booking, BookingStatus } from '../../data/booking/records';
import { applyClock } from '../../domain/booking/transitions';
import type { BadgeProps } from '../Badge';

const byStatus: Record<BookingStatus, BadgeProps> = {
  requested: { label: 'Requested', tone: 'waiting' },
  confirmed: { label: 'Confirmed', tone: 'live' },
  completed: { label: 'Completed', tone: 'finished' },
  declined: { label: 'Declined', tone: 'problem' },
  cancelled: { label: 'Cancelled', tone: 'problem' },
};

export function getBookingBadge(booking: Booking, now: Date): BadgeProps {
  const { status, lateCancellation } = applyClock(booking, now);
  return lateCancellation ? { label: 'Late cancellation', tone: 'problem' } : byStatus[status];
}
