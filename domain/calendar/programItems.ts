/** Calendar items for programs: a child's registration, or the organizer's own listing. */
import {
  itemDefaults,
  type CalendarItem,
  type CalendarKind,
  type DayRange,
} from '../../data/calendar/items';
import type { ProgramCopy, Registration } from '../../data/discover/programs/records';
import type { Listing, ListingType } from '../../data/discover/records';
import { pathTo } from '../../data/links';
import { daysBetween, instantAt, shiftDay } from '../time';

/** A longer program would fill the calendar, so only its first and last days are shown. */
const maxExpandedDayCount = 21;

const getProgramKind = (type: ListingType): CalendarKind =>
  type === 'camp' || type === 'tournament' || type === 'tryout' ? type : 'program';

const getAllDayFields = (days: DayRange, timeZone: string) => ({
  days,
  start: instantAt(days.first, '00:00', timeZone),
  end: instantAt(shiftDay(days.last, 1), '00:00', timeZone),
});

function buildProgramItems(
  program: ProgramCopy | Listing,
  fields: Pick<CalendarItem, 'id' | 'childIds' | 'status' | 'sequence' | 'path'>,
): CalendarItem[] {
  const { startDate: first, endDate: last, startTime, endTime, title, timeZone } = program;
  if (!first || !last) return [];
  const item: CalendarItem = {
    ...itemDefaults,
    ...getAllDayFields({ first, last }, timeZone),
    ...fields,
    kind: getProgramKind(program.type),
    title,
    timeZone,
    place: program.address,
  };

  if (daysBetween(first, last) >= maxExpandedDayCount) {
    return Object.entries({ starts: first, ends: last }).map(([verb, day]) => ({
      ...item,
      ...getAllDayFields({ first: day, last: day }, timeZone),
      id: `${item.id}-${verb}`,
      title: `${title} ${verb}`,
      milestone: true,
      path: `${item.path}?day=${verb}`,
    }));
  }
  if (!startTime || !endTime) return [item];
  if (first !== last) return [{ ...item, dailyHours: { from: startTime, to: endTime } }];
  const start = instantAt(first, startTime, timeZone);
  return [{ ...item, days: null, start, end: instantAt(first, endTime, timeZone) }];
}

export function buildRegistrationItems(registration: Registration): CalendarItem[] {
  const { id, program, childId, status, sequence, isDateCancelled } = registration;
  // A child attends a tryout before the decision; any other program only after acceptance.
  if (status === 'submitted' && program.type !== 'tryout') return [];
  const isAttending = (status === 'submitted' || status === 'accepted') && !isDateCancelled;
  return buildProgramItems(program, {
    id: `registration-${id}`,
    childIds: [childId],
    status: isAttending ? 'confirmed' : 'cancelled',
    sequence,
    path: pathTo('Registration', id),
  });
}

export function buildListingItems(listing: Listing): CalendarItem[] {
  if (listing.chosenStatus === 'draft' || listing.takenDown) return [];
  return buildProgramItems(listing, {
    id: `listing-${listing.id}`,
    childIds: [],
    status: 'confirmed',
    // A listing has no revision number. Importers order equal SEQUENCE values by DTSTAMP.
    sequence: 0,
    path: pathTo('SignUps', listing.id),
  });
}
