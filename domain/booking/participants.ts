/** Transitions for when a child or user on a booking is changed or erased. */
import type { Booking } from '../../data/booking/records';
import type { Child } from '../../data/family/records';
import { countBilledChildren } from '../money/family';
import { erasedName } from '../withoutName';
import { applyCancellation } from './transitions';
import { getSharedGuardianIds } from './sides';
import { isOpenAt } from './status';

export const cancelIfOpen = (...transition: Parameters<typeof applyCancellation>): Booking => {
  const [booking, , now] = transition;
  return isOpenAt(booking, now) ? applyCancellation(...transition) : booking;
};

export function syncChildren(booking: Booking, known: Child[], now: Date): Booking {
  const children = booking.childIds.flatMap((id) => known.find((child) => child.id === id) ?? []);
  const names = Object.fromEntries(children.map(({ id, firstName }) => [id, firstName]));
  const guardianIds = getSharedGuardianIds(children);
  const next = { ...booking, guardianIds, childNames: { ...booking.childNames, ...names } };
  // Confirming would invoice a `parentId` who is no longer a guardian.
  const isPayerRemoved = booking.status === 'requested' && !guardianIds.includes(booking.parentId);
  return isPayerRemoved || guardianIds.length === 0 ? cancelIfOpen(next, 'family', now) : next;
}

/** Siblings keep their seats. `note` is cleared because it may name the child. */
export function removeChild(booking: Booking, childId: string, now: Date): Booking {
  const childIds = booking.childIds.filter((id) => id !== childId);
  const childNames = Object.fromEntries(
    Object.entries(booking.childNames).filter(([id]) => id !== childId),
  );
  const next = { ...booking, childIds, childNames, note: '' };
  if (childIds.length === 0) return cancelIfOpen(next, 'family', now);
  const notYetBilled = booking.kind === 'training' && booking.status === 'requested';
  if (!notYetBilled)
    return { ...next, erasedChildCount: countBilledChildren(booking) - childIds.length };
  const share = childIds.length / booking.childIds.length;
  return { ...next, priceCents: Math.round(booking.priceCents * share) };
}

/** Also clears text that the user entered: `place` comes from the trainer, or from the parent for a gig. */
export function removeUser(booking: Booking, uid: string, now: Date): Booking {
  const next = { ...booking, guardianIds: booking.guardianIds.filter((id) => id !== uid) };
  if (booking.proId === uid) {
    return cancelIfOpen({ ...next, proName: erasedName, place: '', note: '' }, 'pro', now);
  }
  if (booking.parentId !== uid) return next;
  const place = booking.kind === 'media' ? '' : booking.place;
  return cancelIfOpen({ ...next, parentName: erasedName, place, note: '' }, 'family', now);
}
