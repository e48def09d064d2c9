/** The rules of signing up: screens use them to explain, the server to decide. */
import type {
  Decision,
  ProgramCopy,
  Registration,
  RegistrationStatus,
} from '../../../data/discover/programs/records';
import type { AgeGroup, Listing, ProgramDates } from '../../../data/discover/records';
import { ageOf } from '../../family/age';
import { dayIn, dayMs, later, shiftDay } from '../../time';
import { getProgramDates, hasDateRange } from '../content';
import { hasBegun, hasFinished, isOpenToFamilies } from '../visibility';
import { countSignUps, isActive } from './enrollment';

export const daysToPay = 14;
/** The waitlist can accept a child minutes before the first day, without the family's action. */
const withdrawalGraceMs = dayMs;

export const acceptsSignUps = (listing: Listing, now: Date): boolean =>
  listing.registrationOpen && isOpenToFamilies(listing, now);

/** Whether saving `dates` would move the sign-ups of a finished `listing` into the future. */
export function isPostponement(listing: Listing, dates: ProgramDates, now: Date): boolean {
  const edited = { ...getProgramDates({ ...listing, ...dates }), timeZone: listing.timeZone };
  return countSignUps(listing) > 0 && hasFinished(listing, now) && !hasFinished(edited, now);
}

/** A coach picks who joins a team, so its waitlist never accepts a child by itself. */
export const isSelective = ({ type }: Pick<Listing, 'type'>): boolean =>
  type === 'team' || type === 'tryout';

export const statusByDecision: Record<Decision, RegistrationStatus> = {
  accept: 'accepted',
  waitlist: 'waitlisted',
  decline: 'declined',
};

/** Only the organizer can undo a decline. */
export const canSignUpAgain = ({ status, cause }: Registration): boolean =>
  status === 'withdrawn' || cause === 'cancellation' || cause === 'closure';

export const canDecide = (registration: Registration): boolean => !canSignUpAgain(registration);

/** A tryout stays open after its date, because the offer to join the team follows it. */
export const isProgramOver = (program: ProgramCopy, now: Date): boolean =>
  program.type !== 'tryout' && hasFinished(program, now);

export const canWithdraw = ({ status, program }: Registration, now: Date): boolean =>
  isActive(status) && !isProgramOver(program, now);

/**
 * Whether withdrawing at `now` leaves the invoice in force. That is so once a camp, league or
 * tournament has begun, and for other programs `daysToPay` days after the acceptance.
 */
export function isFeeRetained({ status, program, acceptedAt }: Registration, now: Date): boolean {
  if (status !== 'accepted' || !acceptedAt) return false;
  if (now < later(acceptedAt, withdrawalGraceMs)) return false;
  if (hasDateRange(program.type)) return hasBegun(program, now);
  return later(acceptedAt, daysToPay * dayMs) <= now;
}

/** The fee for each child of `parentId`. An organizer is not invoiced for their own child. */
export const getSignUpFeeCents = ({ ownerId, feeCents }: Listing, parentId: string): number =>
  ownerId === parentId ? 0 : (feeCents ?? 0);

/** In two weeks, or on the first day if that is sooner. */
export function getFeeDueDate({ startDate, timeZone }: ProgramCopy, now: Date): string {
  const today = dayIn(now, timeZone);
  const defaultDueDate = shiftDay(today, daysToPay);
  return startDate && startDate >= today && startDate < defaultDueDate ? startDate : defaultDueDate;
}

/** Leagues differ on cutoff dates, so U10 is taken to suit a child who turns 9 or 10 this year. */
export function matchesAgeGroups(
  groups: readonly AgeGroup[],
  birthYear: number,
  now: Date,
): boolean {
  const age = Math.max(5, ageOf(birthYear, now));
  return groups.length === 0 || groups.some((one) => [`U${age}`, `U${age + 1}`].includes(one));
}
