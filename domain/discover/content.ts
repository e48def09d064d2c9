/** Which fields each type of listing has, and what they must hold. */
import type {
  ListingContent,
  ListingCore,
  ListingType,
  ProgramDates,
  ProgramType,
} from '../../data/discover/records';
import { daysBetween } from '../time';

const maxProgramDays = 366;

export const isProgramType = (type: ListingType): type is ProgramType =>
  type !== 'trainer' && type !== 'media';

export const hasDateRange = (type: ListingType): boolean =>
  type === 'camp' || type === 'league' || type === 'tournament';

/** A team's own listing is named after the team, and lasts as long as it does. */
export const isTeamListing = ({ type, teamId }: Pick<ListingCore, 'type' | 'teamId'>): boolean =>
  type === 'team' && teamId !== null;

/** A pro's or a team's own listing can only be hidden. */
export const canDelete = (listing: ListingCore): boolean =>
  isProgramType(listing.type) && !isTeamListing(listing);

const noDates: ProgramDates = {
  startDate: null,
  endDate: null,
  startTime: null,
  endTime: null,
};

type TypedContent = ListingContent & { type: ListingType };

/** Only the dates that the type has: a tryout takes some hours of one day. */
export function getProgramDates({
  type,
  startDate,
  endDate,
  startTime,
  endTime,
}: TypedContent): ProgramDates {
  if (type === 'tryout') return { startDate, endDate: startDate, startTime, endTime };
  return hasDateRange(type) ? { ...noDates, startDate, endDate } : noDates;
}

function getEndDateError({ startDate, endDate }: ProgramDates) {
  if (!endDate) return 'Pick the last day.';
  const days = startDate ? daysBetween(startDate, endDate) : 0;
  if (days < 0) return 'The last day can’t be before the first.';
  return days > maxProgramDays && 'A program can run for up to a year.';
}

/** A message for each field that does not suit the listing's type. */
export function getContentErrors(
  content: TypedContent,
): Partial<Record<keyof ListingContent, string | false>> {
  const { type, startDate, startTime, endTime } = content;
  const address = !content.address && 'Enter where families should go.';
  if (type === 'facility') return { address };
  if (hasDateRange(type)) {
    return {
      address,
      startDate: !startDate && 'Pick the first day.',
      endDate: getEndDateError(content),
    };
  }
  if (type !== 'tryout') return {};
  return {
    address,
    startDate: !startDate && 'Pick a date.',
    startTime: !startTime && 'Pick a start time.',
    endTime: (!endTime || endTime <= (startTime ?? '')) && 'Pick an end time after the start.',
  };
}

type RequiredFields = Pick<ListingCore, 'id' | 'ownerId' | 'type' | 'zip' | 'createdAt'>;

export const buildEmptyListing = (given: RequiredFields & Partial<ListingCore>): ListingCore => ({
  title: '',
  sport: 'other',
  description: '',
  photoUrl: null,
  ageGroups: [],
  skill: null,
  address: '',
  schedule: '',
  ...noDates,
  registrationOpen: false,
  feeCents: null,
  capacity: null,
  enrolledCount: 0,
  waitlist: [],
  teamId: null,
  chosenStatus: 'draft',
  takenDown: null,
  ...given,
});

/** A draft with the content of `source`, but without its dates and sign-ups. */
export const buildListingCopy = (source: ListingCore, id: string, now: Date): ListingCore => ({
  ...source,
  ...noDates,
  id,
  registrationOpen: true,
  enrolledCount: 0,
  waitlist: [],
  chosenStatus: 'draft',
  createdAt: now,
});
