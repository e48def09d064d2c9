/** Seat counting and overlap rules. */
import type { Booking, Hold, HoldBucket } from '../../data/booking/records';
import { sum } from '../lists';
import { overlaps, type Span } from '../time';
import type { Slot } from './slots';
import { getRequestExpiry, getMoveExpiry, openStatuses } from './status';

export const isHoldActive = ({ expiresAt }: Hold, now: Date): boolean =>
  !expiresAt || now < expiresAt;

const isSameSpan = (a: Span, b: Span): boolean => +a.start === +b.start && +a.end === +b.end;

/** The hold on the booking's own slot, plus one on the target slot of a pending move. */
export function getBookingHolds(booking: Booking): Hold[] {
  const { holdId, kind, status, move, childIds } = booking;
  if (!openStatuses.includes(status)) return [];
  const buildHold = ({ start, end, place }: Span & { place: string }, expiresAt: Date | null) => ({
    holdId,
    start,
    end,
    seats: childIds.length,
    ...(kind === 'training' && { place }),
    expiresAt,
  });
  const own = buildHold(booking, status === 'requested' ? getRequestExpiry(booking) : null);
  return move ? [own, buildHold(move, getMoveExpiry(booking, move))] : [own];
}

export const omitBookingHolds = (holds: readonly Hold[], bookings: readonly Booking[]): Hold[] =>
  holds.filter((hold) => bookings.every(({ holdId }) => holdId !== hold.holdId));

const getHoldKey = ({ holdId, start }: Hold) => `${holdId}/${+start}`;

export const isSameHold = (a: Hold, b: Hold): boolean => getHoldKey(a) === getHoldKey(b);

/** Deduplicates holds: one that crosses midnight UTC is stored in two buckets. */
export const collectHolds = (buckets: readonly HoldBucket[]): Hold[] => [
  ...new Map(
    buckets.flatMap(({ holds }) => holds).map((hold) => [getHoldKey(hold), hold]),
  ).values(),
];

export const findOverlappingHolds = (span: Span, holds: readonly Hold[], now: Date): Hold[] =>
  holds.filter((hold) => overlaps(hold, span) && isHoldActive(hold, now));

/** Returns 0 if a hold with a different span overlaps `slot`, as after a slot length change. */
export function countSeatsLeft(slot: Slot, holds: readonly Hold[], now: Date): number {
  const during = findOverlappingHolds(slot, holds, now);
  if (during.some((hold) => !isSameSpan(hold, slot))) return 0;
  return Math.max(0, slot.capacity - sum(during.map((hold) => hold.seats)));
}

/** A slot that has bookings stays at their place, so editing a window never splits a group. */
export const getSlotPlace = (slot: Slot, holds: readonly Hold[], now: Date): string =>
  findOverlappingHolds(slot, holds, now)[0]?.place ?? slot.place;
