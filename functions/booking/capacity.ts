/** Refusals for a full slot or a double-booked child. The rules are in domain/booking/holds. */
import type { Booking } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { findOverlappingHolds, countSeatsLeft, getSlotPlace } from '../../domain/booking/holds';
import type { Slot } from '../../domain/booking/slots';
import { dayIn, type Span } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';
import type { OtherHolds } from './bookingStore';

export function requireChildrenFree(
  booking: Booking,
  span: Span,
  otherHolds: OtherHolds,
  now: Date,
): void {
  const busy = booking.childIds.find(
    (id) => findOverlappingHolds(span, otherHolds.getChildHolds(id), now).length > 0,
  );
  if (!busy) return;
  const day = formatDay(dayIn(span.start, booking.timeZone));
  const sentence = `${booking.childNames[busy]} already has a booking at that time on ${day}.`;
  throw new Refusal('child-busy', sentence);
}

/** Throws unless `slot` has room. Returns `booking`, or its pending move, at the slot's place. */
export function joinSlot(booking: Booking, slot: Slot, otherHolds: OtherHolds, now: Date): Booking {
  requireChildrenFree(booking, slot, otherHolds, now);
  const left = countSeatsLeft(slot, otherHolds.proHolds, now);
  if (left < booking.childIds.length) {
    const state = left === 0 ? 'is full' : `has only ${counted(left, 'seat')} left`;
    throw new Refusal('slot-full', `That slot on ${formatDay(slot.day)} ${state}.`);
  }
  const place = getSlotPlace(slot, otherHolds.proHolds, now);
  return booking.move ? { ...booking, move: { ...booking.move, place } } : { ...booking, place };
}
