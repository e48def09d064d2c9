import { useMemo } from 'react';
import { calendarSources } from '../../api/calendar/sources';
import type { CalendarItem } from '../../data/calendar/items';
import { allLoaded, type Loadable } from '../../data/loadable';
import { calendarItems } from '../../domain/calendar/items';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import type { Household } from './useHousehold';

/** A household's items, live. With no selection it loads nothing. */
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
  });
  const { viewer, bookings, events, registrations } = state.data ?? {};
  const data = useMemo(
    () =>
      viewer &&
      bookings &&
      events &&
      registrations &&
      calendarItems({ bookings, events, registrations }, viewer, now),
    [viewer, bookings, events, registrations, now],
  );
  return { ...state, data };
}
