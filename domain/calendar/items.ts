/** Converts bookings, team events and programs to calendar items. */
import type { Booking } from '../../data/booking/records';
import { itemDefaults, type CalendarItem } from '../../data/calendar/items';
import type { Registration } from '../../data/discover/programs/records';
import type { Listing } from '../../data/discover/records';
import { pathTo } from '../../data/links';
import type { Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { getBookingStatus } from '../booking/status';
import { getInvolvementLabels, getUnansweredChildIds } from '../teams/schedule/involvement';
import { formatEventTitle } from '../teams/schedule/title';
import { dayIn, later } from '../time';
import { listed } from '../words';
import { buildListingItems, buildRegistrationItems } from './programItems';

interface CalendarRecords {
  bookings: Booking[];
  events: TeamEvent[];
  registrations: Registration[];
  /** The programs that the viewer organizes. */
  listings: Listing[];
}

export interface Viewpoint {
  uid: string;
  /** The viewer's children, or the viewer if they are a child. */
  childIds: string[];
  teams: Pick<Team, 'id' | 'name' | 'childIds'>[];
}

const bookingStatuses = {
  requested: 'requested',
  confirmed: 'confirmed',
  completed: 'confirmed',
  declined: 'cancelled',
  cancelled: 'cancelled',
} as const;

function buildBookingItems(booking: Booking, viewer: Viewpoint, now: Date): CalendarItem[] {
  const { kind, start, end, timeZone, place, sequence } = booking;
  const isPro = booking.proId === viewer.uid;
  const childIds = booking.childIds.filter((id) => viewer.childIds.includes(id));
  if (!isPro && childIds.length === 0) return [];

  const activity = kind === 'training' ? 'Training' : 'Shoot';
  // Empty for the pro once every child on the booking has been erased.
  const counterparty = isPro ? listed(Object.values(booking.childNames)) : booking.proName;
  return [
    {
      ...itemDefaults,
      ...{ kind, start, end, timeZone, place, sequence, childIds },
      id: `booking-${booking.id}`,
      title: counterparty ? `${activity} with ${counterparty}` : activity,
      status: bookingStatuses[getBookingStatus(booking, now)],
      path: pathTo('Booking', booking.id),
    },
  ];
}

function buildEventItems(event: TeamEvent, viewer: Viewpoint): CalendarItem[] {
  const team = viewer.teams.find(({ id }) => id === event.teamId);
  if (!team) return [];
  const { kind, start, end, timeZone, sequence } = event;
  const childIds = team.childIds.filter((id) => viewer.childIds.includes(id));
  return [
    {
      ...itemDefaults,
      ...{ kind, start, end, timeZone, sequence, childIds },
      id: `event-${event.id}`,
      title: formatEventTitle(event),
      teamName: team.name,
      days: event.allDay
        ? { first: dayIn(start, timeZone), last: dayIn(later(end, -1), timeZone) }
        : null,
      place: event.location,
      status: event.status === 'cancelled' ? 'cancelled' : 'confirmed',
      notes: getInvolvementLabels(event, viewer.uid, childIds),
      pendingAnswers: getUnansweredChildIds(event, childIds).map((childId) => ({
        eventId: event.id,
        childId,
      })),
      path: pathTo('Event', event.id),
    },
  ];
}

/**
 * Returns the items in start order. It omits the records of children and teams that `viewer` no
 * longer has, which an offline copy of `records` can still contain.
 */
export function buildCalendarItems(
  records: CalendarRecords,
  viewer: Viewpoint,
  now: Date,
): CalendarItem[] {
  const registrations = records.registrations.filter(({ childId }) =>
    viewer.childIds.includes(childId),
  );
  const items = [
    ...records.bookings.flatMap((booking) => buildBookingItems(booking, viewer, now)),
    ...records.events.flatMap((event) => buildEventItems(event, viewer)),
    ...registrations.flatMap(buildRegistrationItems),
    ...records.listings.flatMap(buildListingItems),
  ];
  // A pro who is also the child's guardian receives the booking from both of their queries.
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.values()].sort((a, b) => +a.start - +b.start || a.id.localeCompare(b.id));
}
