import { useMemo } from 'react';
import { calendarSources } from '../../api/calendar/sources';
import type { CalendarItem } from '../../data/calendar/items';
import { allLoaded, type Loadable } from '../../data/loadable';
import { buildCalendarItems } from '../../domain/calendar/items';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import type { Household } from './useHousehold';

/** The household's calendar items, live. Loads nothing while `selection` is null. */
export function useCalendarItems(
  household: Loadable<Household>,
  selection: Parameters<typeof calendarSources>[1] | null,
): Loadable<CalendarItem[]> {
  const now = useNow();
  const sources = household.data && selection && calendarSources(household.data, selection);
  const state = allLoaded({
    viewer: household,
    bookings: useLive(sources?.bookings ?? null),
    events: useLive(sources?.events ?? null),
    registrations: useLive(sources?.registrations ?? null),
    listings: useLive(sources?.listings ?? null),
  });
  const { viewer, bookings, events, registrations, listings } = state.data ?? {};
  const data = useMemo(() => {
    if (!viewer || !bookings || !events || !registrations || !listings) return undefined;
    return buildCalendarItems({ bookings, events, registrations, listings }, viewer, now);
  }, [viewer, bookings, events, registrations, listings, now]);
  return { ...state, data };
}
