import { useState } from 'react';
import type { AgendaEntry } from '../../../data/calendar/items';
import { mapLoadable, type Loadable } from '../../../data/loadable';
import { markClashes } from '../../../domain/calendar/clashes';
import { entriesWithin, nextUp } from '../../../domain/calendar/days';
import { dayMs, later, shiftDay } from '../../../domain/time';
import { useNow } from '../../useNow';
import { useToday } from '../../useToday';
import { useCalendarItems } from '../useCalendarItems';
import type { Household } from '../useHousehold';

const upcomingCount = 5;
const lookaheadDays = 366;

/** The household's next five calendar entries. Loads nothing while `isEnabled` is false. */
export function useUpcomingEntries(
  household: Loadable<Household>,
  isEnabled: boolean,
): Loadable<AgendaEntry[]> {
  const now = useNow();
  const today = useToday();
  const [queryStart, setQueryStart] = useState(now);
  const span = { start: queryStart, end: later(queryStart, lookaheadDays * dayMs) };
  const items = useCalendarItems(
    household,
    isEnabled ? { span, count: upcomingCount, storedAs: 'home' } : null,
  );

  // Every new query is billed again, so `queryStart` advances only when a loaded item has ended.
  const hasEndedItem = items.data?.some(({ end }) => queryStart < end && end <= now);
  if (hasEndedItem) setQueryStart(now);

  // Starts yesterday, to include an item that runs past midnight or is in an earlier time zone.
  const days = { first: shiftDay(today, -1), last: shiftDay(today, lookaheadDays) };
  return mapLoadable(items, (loadedItems) => {
    const entries = markClashes(entriesWithin(loadedItems, days), household.data?.names ?? {});
    return nextUp(entries, now, upcomingCount);
  });
}
