/** Status derived from the clock. Durations are elapsed hours, unaffected by DST. */
import type { Booking, BookingStatus, Move } from '../../data/booking/records';
import { hourMs, later } from '../time';

export const responseTimeoutHours = 48;
export const lateCancellationHours = 24;
const reminderHours = 24;

const getEarliest = (instants: Date[]) => new Date(Math.min(...instants.map(Number)));

export const getRequestExpiry = ({
  requestedAt,
  start,
}: Pick<Booking, 'requestedAt' | 'start'>): Date =>
  getEarliest([later(requestedAt, responseTimeoutHours * hourMs), start]);

/** A move also expires at the start of the original session. */
export const getMoveExpiry = ({ start }: Booking, move: Move): Date =>
  getEarliest([getRequestExpiry(move), start]);

export const getReminderTime = ({ start }: Booking): Date => later(start, -reminderHours * hourMs);

export function getBookingStatus(
  booking: Pick<Booking, 'status' | 'requestedAt' | 'start' | 'end'>,
  now: Date,
): BookingStatus {
  if (booking.status === 'requested' && now >= getRequestExpiry(booking)) return 'declined';
  if (booking.status === 'confirmed' && now >= booking.end) return 'completed';
  return booking.status;
}

export const openStatuses: readonly BookingStatus[] = ['requested', 'confirmed'];

export const isOpenAt = (booking: Booking, now: Date): boolean =>
  openStatuses.includes(getBookingStatus(booking, now));

export const getPendingMove = (booking: Booking, now: Date): Move | null =>
  booking.move && now < getMoveExpiry(booking, booking.move) ? booking.move : null;

/** Withdrawing a request that was never confirmed is not late. */
export const isLateAt = (booking: Pick<Booking, 'status' | 'start'>, now: Date): boolean =>
  booking.status === 'confirmed' && +booking.start - +now < lateCancellationHours * hourMs;

/** The next instant at which the booking expires, completes or needs a reminder. */
export function getNextDueTime(booking: Booking, now: Date): Date | null {
  if (booking.status === 'requested') return getRequestExpiry(booking);
  if (booking.status !== 'confirmed') return null;
  const reminder = getReminderTime(booking);
  return getEarliest([
    reminder > now ? reminder : booking.end,
    booking.move ? getMoveExpiry(booking, booking.move) : booking.end,
  ]);
}
