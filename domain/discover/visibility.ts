/** When a listing shows, and when families can act on it. */
import type { ProProfile } from '../../data/account/records';
import type { HiddenReason, Listing, ListingCore, ProgramDates } from '../../data/discover/records';
import { accessEndsAt, standingOf } from '../account/standing';
import { instantAt, shiftDay } from '../time';

type Dated = ProgramDates & { timeZone: string };

function getProgramEnd({ endDate, endTime, timeZone }: Dated): Date | null {
  if (!endDate) return null;
  return instantAt(endTime ? endDate : shiftDay(endDate, 1), endTime ?? '00:00', timeZone);
}

export const hasBegun = ({ startDate, startTime, timeZone }: Dated, now: Date): boolean =>
  startDate !== null && instantAt(startDate, startTime ?? '00:00', timeZone) <= now;

export function hasFinished(program: Dated, now: Date): boolean {
  const end = getProgramEnd(program);
  return end !== null && end <= now;
}

function getHiddenReason(
  listing: ListingCore & Dated,
  pro: ProProfile,
  now: Date,
): HiddenReason | null {
  if (listing.takenDown) return listing.takenDown;
  if (listing.chosenStatus === 'draft') return null;
  if (hasFinished(listing, now)) return 'finished';
  if (listing.chosenStatus === 'hidden') return 'owner';
  const standing = standingOf(pro, now);
  return standing === 'barred' || standing === 'lapsed' ? standing : null;
}

export function getVisibility(
  listing: ListingCore & Dated,
  pro: ProProfile,
  now: Date,
): Pick<Listing, 'status' | 'hiddenReason' | 'visibleUntil'> {
  const hiddenReason = getHiddenReason(listing, pro, now);
  const status = hiddenReason ? 'hidden' : listing.chosenStatus;
  const until = new Date(Math.min(+accessEndsAt(pro), +(getProgramEnd(listing) ?? Infinity)));
  return { status, hiddenReason, visibleUntil: status === 'published' ? until : null };
}

/** Decided from the clock, since the sweep that hides a listing runs a little later. */
export const isListed = ({ visibleUntil }: Pick<Listing, 'visibleUntil'>, now: Date): boolean =>
  visibleUntil !== null && now < visibleUntil;

/** Whether Book, Message, Register and Tryout sign-up are offered: the owner is in good standing. */
export const isOpenToFamilies = (listing: Listing, now: Date): boolean =>
  listing.verified && isListed(listing, now);
