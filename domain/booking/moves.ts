/** Transitions for moving a confirmed session. They follow the contract in `transitions`. */
import type { Decision } from '../../data/booking/calls';
import type { Booking, Move } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { countBilledChildren } from '../money/family';
import { recordChange } from './transitions';
import type { Slot } from './slots';
import { isLateAt, getPendingMove } from './status';

export const canMoveAt = (booking: Booking, now: Date): boolean =>
  booking.kind === 'training' && booking.status === 'confirmed' && now < booking.start;

export const hasSamePrice = (booking: Booking, slot: Slot): boolean =>
  slot.priceCents * countBilledChildren(booking) === booking.priceCents;

const getMovedFields = ({ start, end, place }: Omit<Move, 'requestedAt'>) => ({
  start,
  end,
  place,
  move: null,
});

export function applyMoveRequest(
  booking: Booking,
  slot: Slot,
  isRegular: boolean,
  now: Date,
): Booking {
  if (!hasSamePrice(booking, slot)) {
    throw new Refusal('price-differs', 'A session can move only to a slot of the same price.');
  }
  // A late move always needs approval; otherwise it would bypass the late cancellation rule.
  if (isRegular && !isLateAt(booking, now))
    return recordChange(booking, 'autoMoved', getMovedFields(slot));
  const { start, end, place } = slot;
  return recordChange(booking, 'moveRequested', { move: { start, end, place, requestedAt: now } });
}

export function applyMoveDecision(booking: Booking, start: Date, decision: Decision, now: Date) {
  const move = getPendingMove(booking, now);
  if (move && +move.start === +start) {
    return decision === 'confirm'
      ? recordChange(booking, 'moved', getMovedFields(move))
      : recordChange(booking, 'moveDeclined', { move: null });
  }
  const hasMoved = +booking.start === +start;
  if (hasMoved === (decision === 'confirm')) return booking;
  throw new Refusal('move-closed', 'This request to move is no longer open.');
}

export const applyMoveWithdrawal = (booking: Booking, now: Date): Booking =>
  getPendingMove(booking, now) ? recordChange(booking, 'moveWithdrawn', { move: null }) : booking;
