/** Review eligibility, shared by the screens and the server. */
import type { Booking } from '../../../data/booking/records';
import { dayMs, later } from '../../time';
import { getBookingStatus } from '../status';

const reviewWindowDays = 30;

export const reviewRefusalMessages = {
  'not-completed': 'Only a completed booking can be reviewed.',
  'review-window-closed': `Reviews close ${reviewWindowDays} days after a booking ends.`,
} as const;

export const getReviewDeadline = ({ end }: Booking): Date => later(end, reviewWindowDays * dayMs);

/** Returns null if `booking` can be reviewed at `now`. */
export function getReviewRefusalReason(
  booking: Booking,
  now: Date,
): keyof typeof reviewRefusalMessages | null {
  if (getBookingStatus(booking, now) !== 'completed') return 'not-completed';
  return now > getReviewDeadline(booking) ? 'review-window-closed' : null;
}

export const isReviewer = (booking: Booking, uid: string): boolean =>
  booking.guardianIds.includes(uid) && booking.proId !== uid;
