/** Sentences that explain a booking's state to one of its parties. */
import type { Booking, BookingSide } from '../../data/booking/records';
import { formatWhen } from '../timeLabels';
import { getRequestExpiry, isLateAt, lateCancellationHours } from './status';

const lateFeeSentences = {
  undecided: 'The charge hasn’t been decided yet.',
  kept: 'The charge still stands.',
  waived: 'The charge was waived.',
};

function describeClosure(booking: Booking, viewerSide: BookingSide): string {
  const { status, closedBy, lateCancellation, lateFee } = booking;
  if (closedBy === 'pinnie') {
    return status === 'declined'
      ? 'This request expired because it wasn’t answered in time.'
      : 'Cancelled because this pro is no longer on Pinnie.';
  }
  const proName = viewerSide === 'pro' ? 'You' : booking.proName;
  const familyName = viewerSide === 'family' ? 'Your family' : 'The family';
  const actor = closedBy === 'pro' ? proName : familyName;
  const timing = lateCancellation ? ` within ${lateCancellationHours} hours of the start` : '';
  const sentence = `${actor} ${status} this${timing}.`;
  return lateFee ? `${sentence} ${lateFeeSentences[lateFee]}` : sentence;
}

/** `booking` must have the clock applied. Returns null when the status needs no explanation. */
export function describeStatus(booking: Booking, viewerSide: BookingSide): string | null {
  const { status, proName, timeZone } = booking;
  if (status === 'declined' || status === 'cancelled') return describeClosure(booking, viewerSide);
  if (status !== 'requested' || viewerSide === 'pro') return null;
  const deadline = formatWhen(getRequestExpiry(booking), timeZone);
  return `This time is held for you. ${proName} has until ${deadline} to answer.`;
}

/** The payment and cancellation terms shown before requesting a session at `start`. */
export function describePaymentTerms(start: Date, now: Date): string {
  const cancellation = isLateAt({ status: 'confirmed', start }, now)
    ? `It starts within ${lateCancellationHours} hours, so you may be charged if you then cancel.`
    : `Cancel for free until ${lateCancellationHours} hours before.`;
  return `Nothing to pay now. You get an invoice once it’s confirmed, with no added fees. ${cancellation}`;
}

/** What happens if `viewerSide` cancels `booking` at `now`. */
export function describeCancellationEffect(
  booking: Booking,
  viewerSide: BookingSide,
  now: Date,
): string {
  const isLate = isLateAt(booking, now);
  const sentences = [`We’ll tell ${viewerSide === 'pro' ? booking.parentName : booking.proName}.`];
  if (isLate) {
    sentences.push(`With under ${lateCancellationHours} hours to go, this is a late cancellation.`);
  }
  if (booking.invoiceId) {
    sentences.push(
      isLate && viewerSide === 'family'
        ? 'You may still be charged.'
        : 'An unpaid invoice is voided, and a paid one is marked for a refund.',
    );
  }
  return sentences.join(' ');
}
