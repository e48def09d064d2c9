/**
 * Booking state transitions. Each returns a new booking, returns the same object if it was
 * already applied, or throws a Refusal if it is not valid in the current state.
 */
import type { Decision } from '../../data/booking/calls';
import type { Booking, ChangeKind } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { getBookingStatus, isLateAt, isOpenAt, getRequestExpiry, getPendingMove } from './status';

const initialFields = {
  status: 'requested',
  invoiceId: null,
  eventId: null,
  sequence: 0,
  closedAt: null,
  closedBy: null,
  lateCancellation: false,
  lateFee: null,
  seriesId: null,
  move: null,
  awaitsPro: true,
  lastChange: { kind: 'requested', sessionCount: 1 },
  dueAt: null,
} satisfies Partial<Booking>;

export const buildBooking = (
  request: Omit<Booking, keyof typeof initialFields> & Partial<Booking>,
): Booking => ({ ...initialFields, ...request });

export function recordChange(
  booking: Booking,
  kind: ChangeKind | null,
  fields: Partial<Booking>,
): Booking {
  const next = { ...booking, ...fields };
  return {
    ...next,
    sequence: booking.sequence + 1,
    awaitsPro: next.status === 'requested' || next.move !== null || next.lateFee === 'undecided',
    lastChange: kind && { kind, sessionCount: 1 },
  };
}

/** Records an expiry or completion that has occurred by `now`. */
export function applyClock(booking: Booking, now: Date): Booking {
  const status = getBookingStatus(booking, now);
  if (status === booking.status) {
    const moveExpired = booking.move && !getPendingMove(booking, now);
    return moveExpired ? recordChange(booking, 'moveExpired', { move: null }) : booking;
  }
  return status === 'declined'
    ? recordChange(booking, 'expired', {
        status,
        closedAt: getRequestExpiry(booking),
        closedBy: 'pinnie',
      })
    : recordChange(booking, null, { status, closedAt: booking.end, move: null });
}

export const buildExpiredRefusal = () =>
  new Refusal('request-expired', 'This request expired before it was answered.');

function buildClosedRefusal(booking: Booking, now: Date): Refusal {
  const { status, closedBy } = applyClock(booking, now);
  return status === 'declined' && closedBy === 'pinnie'
    ? buildExpiredRefusal()
    : new Refusal(`booking-${status}`, `This booking is already ${status}.`);
}

export const applyConfirmation = (booking: Booking, kind: 'confirmed' | 'autoConfirmed'): Booking =>
  recordChange(booking, kind, {
    status: 'confirmed',
    invoiceId: booking.priceCents > 0 ? `booking-${booking.id}` : null,
  });

export function applyDecision(booking: Booking, decision: Decision, now: Date): Booking {
  const status = getBookingStatus(booking, now);
  if (status === (decision === 'confirm' ? 'confirmed' : 'declined')) return booking;
  if (status !== 'requested') throw buildClosedRefusal(booking, now);
  return decision === 'confirm'
    ? applyConfirmation(booking, 'confirmed')
    : recordChange(booking, 'declined', { status: 'declined', closedAt: now, closedBy: 'pro' });
}

export function applyCancellation(
  booking: Booking,
  closedBy: NonNullable<Booking['closedBy']>,
  now: Date,
): Booking {
  if (booking.status === 'cancelled') return booking;
  if (!isOpenAt(booking, now)) throw buildClosedRefusal(booking, now);
  const lateCancellation = closedBy !== 'pinnie' && isLateAt(booking, now);
  return recordChange(booking, 'cancelled', {
    status: 'cancelled',
    closedAt: now,
    closedBy,
    move: null,
    lateCancellation,
    lateFee: lateCancellation && closedBy === 'family' && booking.invoiceId ? 'undecided' : null,
  });
}

export function applyLateFee(booking: Booking, lateFee: 'kept' | 'waived'): Booking {
  if (booking.lateFee === lateFee) return booking;
  if (booking.lateFee !== 'undecided') {
    throw new Refusal('nothing-to-decide', 'There is no charge left to decide on.');
  }
  return recordChange(booking, lateFee === 'kept' ? 'feeKept' : 'feeWaived', { lateFee });
}

/** False after a cancellation, unless it was late and the pro has not waived the fee. */
export const isBillable = ({ status, lateFee }: Booking): boolean =>
  status !== 'cancelled' || lateFee === 'undecided' || lateFee === 'kept';
