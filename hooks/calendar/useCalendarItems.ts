import { useMemo } from 'react';
import { calendarSources } from '../../api/calendar/sources';
import type { CalendarItem } from '../../data/calendar/items';
import { allLoaded, type Loadable } from '../../data/loadable';
import { buildCalendarItems } from '../../domain/calendar/items';
import { narrowSpan } from '../../domain/calendar/narrowSpan';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import type { Household } from './useHousehold';

/** The household's calendar items, live. Loads nothing while `selection` is null. */
export function useCalendarItems(
  household: Loadable<Household>,
  selection: Parameters<typeof calendarSources>[1] | null,
): Loadable<CalendarItem[]> {
  const now = useNow();
  const eventSource =
    household.data && selection && calendarSources(household.data, selection).events;
  const eventsState = useLive(eventSource ?? null);

  // With a `count`, the other queries wait for the events, and skip records that sort after them.
  const boundingEvents = selection?.count ? eventsState.data : [];
  const sources =
    household.data &&
    selection &&
    boundingEvents &&
    calendarSources(household.data, {
      ...selection,
      span: narrowSpan(selection.span, boundingEvents, selection.count),
    });
  const state = allLoaded({
    viewer: household,
    bookings: useLive(sources?.bookings ?? null),
    events: eventsState,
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
