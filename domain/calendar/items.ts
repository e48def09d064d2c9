/** Turns bookings, team events and registrations into calendar items. */
import type { Booking } from '../../data/booking/records';
import type { CalendarItem, CalendarKind, DayRange } from '../../data/calendar/items';
import type { ProgramCopy, Registration } from '../../data/discover/programs/records';
import { pathTo } from '../../data/links';
import type { Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { getBookingStatus } from '../booking/status';
import { getInvolvementLabels, getUnansweredChildIds } from '../teams/schedule/involvement';
import { formatEventTitle } from '../teams/schedule/title';
import { dayIn, daysBetween, instantAt, later, shiftDay } from '../time';
import { listed } from '../words';

export interface CalendarRecords {
  bookings: Booking[];
  events: TeamEvent[];
  registrations: Registration[];
}

export interface Viewpoint {
  uid: string;
  /** The viewer's children, or the viewer if they are a child. */
  childIds: string[];
  teams: Pick<Team, 'id' | 'name' | 'childIds'>[];
}

/** A longer program would bury every other item, so only its first and last days show. */
const longestSpreadDays = 21;

const plain = {
  teamName: '',
  days: null,
  dailyHours: null,
  milestone: false,
  notes: [],
  pendingAnswers: [],
};

const bookingStatuses = {
  requested: 'requested',
  confirmed: 'confirmed',
  completed: 'confirmed',
  declined: 'cancelled',
  cancelled: 'cancelled',
} as const;

function bookingItem(booking: Booking, viewer: Viewpoint, now: Date): CalendarItem {
  const { kind, start, end, timeZone, place, sequence } = booking;
  const otherSide =
    booking.proId === viewer.uid ? listed(Object.values(booking.childNames)) : booking.proName;
  return {
    ...plain,
    ...{ kind, start, end, timeZone, place, sequence },
    id: `booking-${booking.id}`,
    title: `${kind === 'training' ? 'Training' : 'Shoot'} with ${otherSide}`,
    childIds: booking.childIds.filter((id) => viewer.childIds.includes(id)),
    status: bookingStatuses[getBookingStatus(booking, now)],
    path: pathTo('Booking', booking.id),
  };
}

function eventItems(event: TeamEvent, viewer: Viewpoint): CalendarItem[] {
  // A stored copy can still hold the events of a team that the viewer has left.
  const team = viewer.teams.find(({ id }) => id === event.teamId);
  if (!team) return [];
  const { kind, start, end, timeZone, sequence } = event;
  const childIds = team.childIds.filter((id) => viewer.childIds.includes(id));
  return [
    {
      ...plain,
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

const programKinds: Record<ProgramCopy['type'], CalendarKind> = {
  camp: 'camp',
  tournament: 'tournament',
  tryout: 'tryout',
  team: 'program',
  league: 'program',
  facility: 'program',
};

const wholeDays = (days: DayRange, zone: string) => ({
  days,
  start: instantAt(days.first, '00:00', zone),
  end: instantAt(shiftDay(days.last, 1), '00:00', zone),
});

function registrationItems({ program, ...registration }: Registration): CalendarItem[] {
  const { startDate: first, startTime: from, endTime: to, title, timeZone } = program;
  // A child attends a tryout before the decision; any other program only after acceptance.
  const isAwaitingDecision = registration.status === 'submitted';
  if (!first || (isAwaitingDecision && program.type !== 'tryout')) return [];
  const last = program.endDate ?? first;
  const item: CalendarItem = {
    ...plain,
    ...wholeDays({ first, last }, timeZone),
    id: `registration-${registration.id}`,
    kind: programKinds[program.type],
    title,
    timeZone,
    place: program.address,
    childIds: [registration.childId],
    status: isAwaitingDecision || registration.status === 'accepted' ? 'confirmed' : 'cancelled',
    sequence: registration.sequence,
    path: pathTo('Registration', registration.id),
  };

  if (daysBetween(first, last) >= longestSpreadDays) {
    return Object.entries({ starts: first, ends: last }).map(([verb, day]) => ({
      ...item,
      ...wholeDays({ first: day, last: day }, timeZone),
      id: `${item.id}-${verb}`,
      title: `${title} ${verb}`,
      milestone: true,
      path: `${item.path}?day=${verb}`,
    }));
  }
  if (!from || !to) return [item];
  if (first !== last) return [{ ...item, dailyHours: { from, to } }];
  return [
    {
      ...item,
      days: null,
      start: instantAt(first, from, timeZone),
      end: instantAt(first, to, timeZone),
    },
  ];
}

/** In the order that they start. */
export const calendarItems = (
  records: CalendarRecords,
  viewer: Viewpoint,
  now: Date,
): CalendarItem[] =>
  [
    ...records.bookings.map((booking) => bookingItem(booking, viewer, now)),
    ...records.events.flatMap((event) => eventItems(event, viewer)),
    ...records.registrations.flatMap(registrationItems),
  ].sort((a, b) => +a.start - +b.start || a.id.localeCompare(b.id));
