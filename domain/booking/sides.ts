/** The two parties to a booking: the family and the pro. */
import type { Role } from '../../data/account/records';
import type { Booking, BookingKind, BookingSide } from '../../data/booking/records';
import type { Child } from '../../data/family/records';
import { formatChildNames, type NamedChildren } from '../family/childNames';

export const roleByKind = { training: 'trainer', media: 'media' } as const satisfies Record<
  BookingKind,
  Role
>;

export const bookableRoles: readonly Role[] = Object.values(roleByKind);

export const isBookableRole = (role: Role): boolean => bookableRoles.includes(role);

export const getBookingSide = (booking: Booking, uid: string): BookingSide =>
  booking.proId === uid ? 'pro' : 'family';

/** A booking lists all its children, so only a guardian of all of them may read it. */
export const getSharedGuardianIds = (children: readonly Child[]): string[] =>
  (children[0]?.guardianIds ?? []).filter((uid) =>
    children.every((child) => child.guardianIds.includes(uid)),
  );

/** `Maya and Leo`. */
export const formatBookedChildren = (booking: NamedChildren): string =>
  formatChildNames(booking) || 'A former player';
