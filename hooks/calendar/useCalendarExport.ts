import { fetchCalledOff } from '../../api/calendar/sources';
import type { CalendarItem, DayRange } from '../../data/calendar/items';
import { isRefusal } from '../../data/refusal';
import { entriesWithin, spanCovering } from '../../domain/calendar/days';
import { toIcs } from '../../domain/calendar/ics';
import { buildCalendarItems } from '../../domain/calendar/items';
import { unique } from '../../domain/lists';
import { useDevice } from '../handedIn';
import type { Household } from './useHousehold';

async function fetchCancelledItems(household: Household, days: DayRange, now: Date) {
  try {
    return buildCalendarItems(await fetchCalledOff(household, spanCovering(days)), household, now);
  } catch (error) {
    // What is on the screen can still be exported with no signal.
    if (isRefusal(error, 'offline')) return [];
    throw error;
  }
}

/** Shares the items of these days as an .ics file, with cancellations for those called off. */
export function useCalendarExport() {
  const { files } = useDevice();
  return async (
    household: Household,
    items: CalendarItem[],
    days: DayRange,
    matchesFilter: (item: CalendarItem) => boolean,
  ) => {
    const now = new Date();
    const all = [...items, ...(await fetchCancelledItems(household, days, now))].filter(
      matchesFilter,
    );
    const inRange = unique(entriesWithin(all, days).map(({ item }) => item));
    await files.shareText(
      { name: 'pinnie.ics', mimeType: 'text/calendar' },
      toIcs(inRange, household.names, now),
    );
  };
}
