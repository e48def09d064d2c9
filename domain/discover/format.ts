/** Formats a listing's fields for cards, screens and notices. */
import {
  ageGroups,
  listingTypeLabels,
  skillLabels,
  type AgeGroup,
  type HiddenReason,
  type Listing,
  type ListingType,
  type ProgramDates,
} from '../../data/discover/records';
import { listSports } from '../../data/sports';
import { formatPrice } from '../cents';
import { unique } from '../lists';
import { instantAt } from '../time';
import { formatDay, formatSpan } from '../timeLabels';
import { counted } from '../words';
import { countOpenSpots } from './programs/enrollment';
import { getListingSports } from './tags';

/** `Sat, Mar 6` or `Jul 12 – Jul 16, 2027`. */
export function formatDays({ startDate, endDate }: ProgramDates): string | null {
  if (!startDate || !endDate) return null;
  if (startDate === endDate) return formatDay(startDate, 'short');
  return `${formatDay(startDate, 'date')} – ${formatDay(endDate, 'withYear')}`;
}

export function formatHours(program: ProgramDates & { timeZone: string }): string | null {
  const { startDate, startTime, endTime, timeZone } = program;
  if (!startDate || !startTime || !endTime) return null;
  const at = (time: string) => instantAt(startDate, time, timeZone);
  return formatSpan({ start: at(startTime), end: at(endTime) }, timeZone);
}

/** `U8–U10, U14`. */
export function formatAges({ ageGroups: selected }: Pick<Listing, 'ageGroups'>): string {
  const ranges: { first: AgeGroup; last: AgeGroup }[] = [];
  for (const [index, group] of ageGroups.entries()) {
    if (!selected.includes(group)) continue;
    const previous = ranges.at(-1);
    if (previous && previous.last === ageGroups[index - 1]) previous.last = group;
    else ranges.push({ first: group, last: group });
  }
  if (ranges.length === 0) return 'All ages';
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** `Trainer · Baseball, Softball`. */
export const formatTypeAndSports = (listing: Listing): string =>
  `${listingTypeLabels[listing.type]} · ${listSports(getListingSports(listing))}`;

/** `12 of 16 signed up · 3 waiting`. */
export function formatEnrollment({ enrolledCount, capacity, waitlist }: Listing): string {
  const enrolled = capacity === null ? enrolledCount : `${enrolledCount} of ${capacity}`;
  const waiting = waitlist.length > 0 ? ` · ${waitlist.length} waiting` : '';
  return `${enrolled} signed up${waiting}`;
}

export const formatSkill = ({ skill }: Listing): string =>
  skill ? skillLabels[skill] : 'All levels';

const priceUnits: Partial<Record<ListingType, string>> = {
  trainer: 'a session',
  media: 'an hour',
  team: 'a season',
};

/** `$60 a session`, `$20–$60 a session`, `Free`, or null where no price is stated. */
export function formatFee({ type, feeCents, windowPricesCents = [] }: Listing): string | null {
  const lowest = windowPricesCents[0] ?? feeCents;
  const highest = windowPricesCents.at(-1) ?? feeCents;
  if (lowest === null || highest === null) return null;
  if (highest === 0) return 'Free';
  return `${unique([lowest, highest]).map(formatPrice).join('–')} ${priceUnits[type] ?? 'a child'}`;
}

export function formatAvailability(listing: Listing): string {
  if (!listing.registrationOpen) return 'Closed';
  if (listing.capacity === null) return 'Open';
  const openSpotCount = countOpenSpots(listing);
  return openSpotCount > 0 ? `${counted(openSpotCount, 'spot')} left` : 'Waitlist only';
}

/** An address that a maps app can find, whether or not the owner typed the town. */
export const formatAddress = ({ address, town, zip }: Listing): string =>
  address.endsWith(zip) ? address : [address, `${town} ${zip}`].filter(Boolean).join(', ');

/** What an owner is told about a listing that families cannot see. */
export const hiddenExplanations: Record<HiddenReason, string> = {
  owner: 'You hid this listing, so families can’t find it.',
  lapsed: 'Your plan has lapsed. Subscribe, and this listing comes back by itself.',
  barred: 'Your account is not approved to work with families, so this listing is hidden.',
  finished: 'This program has finished, so it has left Discover.',
  archived: 'This team’s season is archived.',
  removed: 'Pinnie removed this listing after a report.',
};
