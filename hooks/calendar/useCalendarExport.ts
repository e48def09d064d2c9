import { fetchCalledOff } from '../../api/calendar/sources';
import type { CalendarItem, DayRange } from '../../data/calendar/items';
import { isRefusal } from '../../data/refusal';
import { entriesWithin, spanCovering } from '../../domain/calendar/days';
import { toIcs } from '../../domain/calendar/ics';
import { calendarItems } from '../../domain/calendar/items';
import { unique } from '../../domain/lists';
import { useDevice } from '../handedIn';
import type { Household } from './useHousehold';

async function calledOffItems(household: Household, days: DayRange, now: Date) {
  try {
    return calendarItems(await fetchCalledOff(household, spanCovering(days)), household, now);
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
    wanted: (item: CalendarItem) => boolean,
  ) => {
    const now = new Date();
    const all = [...items, ...(await calledOffItems(household, days, now))].filter(wanted);
    const inRange = unique(entriesWithin(all, days).map(({ item }) => item));
    await files.shareText(
      { name: 'pinnie.ics', mimeType: 'text/calendar' },
      toIcs(inRange, household.names, now),
    );
  };
}
