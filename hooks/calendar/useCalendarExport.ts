import { fetchCalledOff } from '../../api/calendar/sources';
import { fetchTeamsArchivedSince, type Memberships } from '../../api/teams/teams';
import type { CalendarItem, DayRange } from '../../data/calendar/items';
import { isRefusal, Refusal } from '../../data/refusal';
import { maxRepeatDays } from '../../data/teams/schedule/eventFields';
import { entriesWithin, spanCovering } from '../../domain/calendar/days';
import { toIcs } from '../../domain/calendar/ics';
import { buildCalendarItems } from '../../domain/calendar/items';
import { unique } from '../../domain/lists';
import { dayMs, later } from '../../domain/time';
import { useDevice } from '../handedIn';
import { useMemberships } from '../teams/useMemberships';
import type { Household } from './useHousehold';

async function fetchCancelledItems(
  household: Household,
  memberships: Memberships | null,
  days: DayRange,
  now: Date,
) {
  const span = spanCovering(days);
  // Archiving a season cancels its future events, which can be up to a repeat's length away.
  const archivedSince = later(span.start, -maxRepeatDays * dayMs);
  try {
    const teams = memberships ? await fetchTeamsArchivedSince(memberships, archivedSince) : [];
    // The month view's `household` has some of these teams, and their events are on the screen.
    const teamIds = teams.map(({ id }) => id).filter((id) => !household.teamIds.includes(id));
    const records = await fetchCalledOff(household, teamIds, span);
    return buildCalendarItems(records, { ...household, teams }, now);
  } catch (error) {
    // What is on the screen can still be exported with no signal.
    if (isRefusal(error, 'offline')) return [];
    throw error;
  }
}

/** Shares the items of these days as an .ics file, with cancellations for those called off. */
export function useCalendarExport() {
  const { files } = useDevice();
  const memberships = useMemberships();
  return async (
    household: Household,
    items: CalendarItem[],
    days: DayRange,
    matchesFilter: (item: CalendarItem) => boolean,
  ) => {
    const now = new Date();
    const cancelledItems = await fetchCancelledItems(household, memberships, days, now);
    const all = [...items, ...cancelledItems].filter(matchesFilter);
    const inRange = unique(entriesWithin(all, days).map(({ item }) => item));
    if (inRange.length === 0) throw new Refusal('nothing-to-export', 'There is nothing to export.');
    await files.shareText(
      { name: 'pinnie.ics', mimeType: 'text/calendar' },
      toIcs(inRange, household.names, now),
    );
  };
}
