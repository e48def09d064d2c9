/** The queries behind a calendar, for one viewer and one time span. */
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { chunked } from '../../domain/lists';
import { dayIn, dayMs, later, shiftDay, type Span } from '../../domain/time';
import { liveList, merged } from '../source';
import { fetchAll, records } from '../store';

export interface CalendarViewer {
  uid: string;
  /** Set when the viewer is a child. */
  childId: string | null;
  /** Whether families can have bookings with the viewer. */
  takesBookings: boolean;
  /** Whether the viewer can own program listings. */
  organizesPrograms?: boolean;
  teamIds: string[];
}

interface Selection {
  span: Span;
  /** Names the stored copy. */
  storedAs?: string;
  /** Limits each booking and event query to `count` records, and excludes cancelled events. */
  count?: number;
}

export const calendarCopies = 'calendar/';

/** The rules look each team up, and one request may make ten lookups. */
const teamsPerQuery = 8;
const longestEventMs = 15 * dayMs;

/** The lower bound on `start` keeps the index scan short however long the history is. */
const during = ({ start, end }: Span) => [
  where('start', '>', later(start, -longestEventMs)),
  where('start', '<', end),
  where('end', '>', start),
  orderBy('start'),
];

function bookingQueries(viewer: CalendarViewer, span: Span, statuses: string[]) {
  const { uid, childId, takesBookings } = viewer;
  const sides = [
    childId
      ? where('childIds', 'array-contains', childId)
      : where('guardianIds', 'array-contains', uid),
    ...(takesBookings ? [where('proId', '==', uid)] : []),
  ];
  return sides.map((side) =>
    query(records('bookings'), side, where('status', 'in', statuses), ...during(span)),
  );
}

function buildEventQueries(teamIds: string[], span: Span, status: TeamEvent['status'] | null) {
  const statusFilters = status ? [where('status', '==', status)] : [];
  return chunked(teamIds, teamsPerQuery).map((ids) =>
    query(records('events'), where('teamId', 'in', ids), ...statusFilters, ...during(span)),
  );
}

/** Program dates are local days, so the range starts a day before the UTC day of `span.start`. */
const buildProgramFilters = (fieldPrefix: '' | 'program.', span: Span) => [
  where(`${fieldPrefix}startDate`, '<=', dayIn(span.end, 'UTC')),
  where(`${fieldPrefix}endDate`, '>=', shiftDay(dayIn(span.start, 'UTC'), -1)),
  orderBy(`${fieldPrefix}startDate`),
];

const buildListingQuery = ({ uid }: CalendarViewer, span: Span) =>
  query(records('listings'), where('ownerId', '==', uid), ...buildProgramFilters('', span));

const buildRegistrationQuery = ({ uid, childId }: CalendarViewer, span: Span, statuses: string[]) =>
  query(
    records('registrations'),
    childId ? where('childId', '==', childId) : where('guardianIds', 'array-contains', uid),
    where('status', 'in', statuses),
    ...buildProgramFilters('program.', span),
  );

export function calendarSources(viewer: CalendarViewer, { span, storedAs, count }: Selection) {
  const selected = [+span.start, +span.end, count, viewer.takesBookings].join();
  const sourceOf = <Stored>(name: string, queries: Query<Stored>[], variant = '') =>
    merged(
      queries.map((one) => liveList(`${name}/${selected}/${variant}`, one)),
      { stored: Boolean(storedAs), storedAs: `${calendarCopies}${storedAs}/${name}` },
    );
  const applyLimit = <Stored>(unlimited: Query<Stored>) =>
    count ? query(unlimited, limit(count)) : unlimited;
  const eventQueries = buildEventQueries(viewer.teamIds, span, count ? 'scheduled' : null);
  return {
    bookings: sourceOf(
      'bookings',
      bookingQueries(viewer, span, ['requested', 'confirmed', 'completed']).map(applyLimit),
    ),
    events: sourceOf('events', eventQueries.map(applyLimit), viewer.teamIds.join()),
    // No limit: season-long programs sort first by start date and would displace upcoming ones.
    registrations: sourceOf('registrations', [
      buildRegistrationQuery(viewer, span, ['submitted', 'accepted']),
    ]),
    listings: sourceOf(
      'listings',
      viewer.organizesPrograms ? [buildListingQuery(viewer, span)] : [],
    ),
  };
}

/** What no longer shows, but which an earlier export may have put in another calendar. */
export async function fetchCalledOff(
  viewer: CalendarViewer,
  archivedTeamIds: string[],
  span: Span,
) {
  const [registrations, bookings, events] = await Promise.all([
    fetchAll(buildRegistrationQuery(viewer, span, ['withdrawn', 'declined'])),
    Promise.all(bookingQueries(viewer, span, ['declined', 'cancelled']).map(fetchAll)),
    Promise.all(buildEventQueries(archivedTeamIds, span, 'cancelled').map(fetchAll)),
  ]);
  return { registrations, bookings: bookings.flat(), events: events.flat(), listings: [] };
}
