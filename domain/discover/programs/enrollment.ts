/** A program's capacity and its first-come waitlist. */
import type { RegistrationStatus } from '../../../data/discover/programs/records';
import type { Enrollment } from '../../../data/discover/records';

interface StatusChange {
  id: string;
  /** Undefined for a new registration. */
  from: RegistrationStatus | undefined;
  to: RegistrationStatus;
}

const holdsSpot = (status?: RegistrationStatus) => status === 'submitted' || status === 'accepted';

/** Whether the registration holds a spot or is waiting for one. */
export const isActive = (status: RegistrationStatus): boolean =>
  holdsSpot(status) || status === 'waitlisted';

export const countOpenSpots = ({ capacity, enrolledCount }: Enrollment): number =>
  (capacity ?? Infinity) - enrolledCount;

export const countSignUps = ({ enrolledCount, waitlist }: Enrollment): number =>
  enrolledCount + waitlist.length;

/** Returns `program` after one status change. A newly waitlisted registration goes last. */
export function applyStatusChange<Program extends Enrollment>(
  program: Program,
  { id, from, to }: StatusChange,
): Program {
  const otherIds = program.waitlist.filter((waitingId) => waitingId !== id);
  return {
    ...program,
    enrolledCount: program.enrolledCount - Number(holdsSpot(from)) + Number(holdsSpot(to)),
    waitlist: to === 'waitlisted' ? [...otherIds, id] : otherIds,
  };
}

/**
 * The registrations that take the spots freed between `before` and `after`. If `before` had open
 * spots, its waitlist is the organizer's decision and nobody is promoted. A registration that
 * the change itself waitlisted is not promoted either.
 */
export function getPromotedIds(before: Enrollment, after: Enrollment): string[] {
  const openSpotCount = countOpenSpots(after);
  if (countOpenSpots(before) > 0 || openSpotCount <= 0) return [];
  return after.waitlist.filter((id) => before.waitlist.includes(id)).slice(0, openSpotCount);
}

/** The 1-based position of `registrationId` on the waitlist, or null if it is not on it. */
export function getWaitlistPosition(
  { waitlist }: Enrollment,
  registrationId: string,
): number | null {
  const index = waitlist.indexOf(registrationId);
  return index === -1 ? null : index + 1;
}
