import type { Booking, BookingSide } from '../../data/booking/records';
import type { CallContext } from '../core/context';
import { notFound } from '../core/store';
import { updateBookings } from './bookingStore';

/** Set well above real use. */
export const responseLimit = { perHour: 600 };

/** Returns `booking` if the caller is on one of `sides`; otherwise refuses with `not-found`. */
export function requireParty(
  { caller }: CallContext,
  booking: Booking | undefined,
  ...sides: BookingSide[]
): Booking {
  const isCallerOnSide = {
    pro: booking?.proId === caller.id,
    family: booking?.guardianIds.includes(caller.id),
  };
  if (!booking || !sides.some((side) => isCallerOnSide[side])) throw notFound('booking');
  return booking;
}

/** Applies `transition` to a booking if the caller is on `side`. */
export async function updateBookingAs(
  side: BookingSide,
  context: CallContext,
  bookingId: string,
  transition: (booking: Booking) => Booking,
): Promise<void> {
  await updateBookings(context, {
    ids: [bookingId],
    plan: ([booking]) => [transition(requireParty(context, booking, side))],
  });
}
