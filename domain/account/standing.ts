/** The one rule for what a pro may do: screens use it to explain, the server to decide. */
import type { ProProfile, SubStatus } from '../../data/account/records';
import { dayMs, later } from '../time';

export const trialDays = 21;

export const trialEndFrom = (signUp: Date): Date => later(signUp, trialDays * dayMs);

type Plan = Pick<ProProfile, 'trialEndsAt' | 'planEndsAt'>;

/** When the trial or the paid period runs out, whichever is later. */
export const accessEndsAt = ({ trialEndsAt, planEndsAt }: Plan): Date =>
  planEndsAt && planEndsAt > trialEndsAt ? planEndsAt : trialEndsAt;

/** Decided from the clock: the stored `subStatus` only records it. */
export function subStatusAt({ trialEndsAt, planEndsAt }: Plan, now: Date): SubStatus {
  if (planEndsAt && now < planEndsAt) return 'active';
  return now < trialEndsAt ? 'trial' : 'lapsed';
}

/**
 * - `good`: listed, and may deal with families.
 * - `unverified`: listed without the badge or any way to book or write.
 * - `lapsed`: hidden; may still read, cancel and settle.
 * - `barred`: rejected or suspended; hidden, with no access to families' data.
 */
export type Standing = 'good' | 'unverified' | 'lapsed' | 'barred';

export function standingOf(
  pro: Plan & Pick<ProProfile, 'verifyStatus' | 'suspendedAt'>,
  now: Date,
): Standing {
  if (pro.suspendedAt || pro.verifyStatus === 'rejected') return 'barred';
  if (subStatusAt(pro, now) === 'lapsed') return 'lapsed';
  return pro.verifyStatus === 'clear' ? 'good' : 'unverified';
}

/** What the pro is told when their standing stops them. */
export const standingExplanations: Record<Exclude<Standing, 'good'>, string> = {
  unverified: 'You can work with families once your background check is clear.',
  lapsed: 'Your plan has lapsed. Subscribe to work with families again.',
  barred: 'Your account is not approved to work with families.',
};

/** What an admin confirms before rejecting or suspending a pro. */
export const barringEffects =
  'This hides their listings, cancels their future bookings, programs and team events, voids their open invoices, archives their teams, deletes those teams’ medical notes, and tells the families. Reversing the decision brings back only the listings that were not removed after a report.';
