/** Shared by all new requests: loads the parties and stores the bookings idempotently. */
import { isDeepStrictEqual } from 'node:util';
import type { Booking } from '../../data/booking/records';
import { isRefusal, Refusal } from '../../data/refusal';
import { applyConfirmation, buildBooking } from '../../domain/booking/transitions';
import { getTotalCents, mergeLastChanges } from '../../domain/booking/series';
import { roleByKind, getSharedGuardianIds } from '../../domain/booking/sides';
import { formatCents } from '../../domain/cents';
import type { CallContext } from '../core/context';
import { newId, notFound, read, ref } from '../core/store';
import { readOwnChild } from '../family/guardianship';
import { requireNotBlockedByPro } from '../messages/blocks';
import { updateBookings, type OtherHolds } from './bookingStore';
import { requireNotSelf } from './schedule';
import { isRegular } from './regulars';

type Terms = Pick<Booking, 'start' | 'end' | 'timeZone' | 'place' | 'priceCents'> &
  Partial<Pick<Booking, 'eventId' | 'seriesId'>>;

interface Submission {
  startsById: Record<string, Date>;
  quotedCents: number | undefined;
  /** For a retry: whether `stored` has the other terms that the family chose. */
  matchesTerms?(stored: Booking): boolean;
  /** Throws if `start` is not bookable. */
  getTerms(start: Date): Terms;
  reconcileWithHolds(booking: Booking, otherHolds: OtherHolds): Booking;
}

export async function readParties(
  context: CallContext,
  { kind, proId, childIds, note }: Pick<Booking, 'kind' | 'proId' | 'childIds' | 'note'>,
) {
  const { caller, now } = context;
  requireNotSelf(context, proId);
  const [pro, regular, children] = await Promise.all([
    read(ref('users', proId)),
    isRegular(proId, caller.id),
    Promise.all(childIds.map((childId) => readOwnChild(context, childId))),
    requireNotBlockedByPro(proId, caller.id),
  ]);
  if (!pro || pro.deletedAt || pro.role !== roleByKind[kind]) throw notFound('pro');
  const guardianIds = getSharedGuardianIds(children);
  if (children.some(({ parentId }) => !guardianIds.includes(parentId))) {
    throw new Refusal('different-families', 'Book children from different families separately.');
  }
  const fields = {
    kind,
    proId,
    proName: pro.name,
    parentId: caller.id,
    parentName: caller.name,
    childIds,
    childNames: Object.fromEntries(children.map(({ id, firstName }) => [id, firstName])),
    guardianIds,
    note,
    requestedAt: now,
  };
  return { fields, regular };
}

export async function submitRequest(
  context: CallContext,
  { fields, regular }: Awaited<ReturnType<typeof readParties>>,
  { startsById, quotedCents, matchesTerms = () => true, getTerms, reconcileWithHolds }: Submission,
): Promise<void> {
  const ids = Object.keys(startsById);

  function matchesRequest(booking: Booking): boolean {
    const { id, proId, childIds, note, seriesId, start, sequence } = booking;
    const mayHaveMoved = sequence > 1;
    const isSeriesRequest = ids.length > 1;
    return (
      proId === fields.proId &&
      note === fields.note &&
      matchesTerms(booking) &&
      Boolean(seriesId) === isSeriesRequest &&
      isDeepStrictEqual(new Set(childIds), new Set(fields.childIds)) &&
      (mayHaveMoved || +start === Number(startsById[id]))
    );
  }

  /** After a lost reply, the family may edit the request and send it under the same id. */
  function requireSameRequest(stored: Booking[]): void {
    if (stored.some(({ parentId }) => parentId !== fields.parentId)) throw notFound('booking');
    if (stored.length === ids.length && stored.every(matchesRequest)) return;
    const sentence = 'Your earlier request went through. You’ll find it in your bookings.';
    throw new Refusal('already-requested', sentence);
  }

  function buildBookings(): Booking[] {
    const bookings = Object.entries(startsById).map(([id, start]) =>
      buildBooking({ id, holdId: newId(), ...fields, ...getTerms(start) }),
    );
    const totalCents = getTotalCents(bookings);
    if (quotedCents !== undefined && quotedCents !== totalCents) {
      const sentence = `The price has just changed to ${formatCents(totalCents)}. Check it and send again.`;
      throw new Refusal('price-changed', sentence);
    }
    return mergeLastChanges(
      regular ? bookings.map((booking) => applyConfirmation(booking, 'autoConfirmed')) : bookings,
    );
  }

  function plan(stored: Booking[]): Booking[] {
    if (stored.length === 0) return buildBookings();
    requireSameRequest(stored);
    return stored;
  }

  try {
    await updateBookings(context, { ids, plan, reconcileWithHolds });
  } catch (error) {
    if (!isRefusal(error, 'child-busy')) throw error;
    // The conflicting hold can be a duplicate request's, committed after the bookings were read.
    await updateBookings(context, { ids, plan, reconcileWithHolds });
  }
}
