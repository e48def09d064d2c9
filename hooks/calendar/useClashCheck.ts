import { findSlotClash } from '../../domain/calendar/clashes';
import { daysOfMonths, entriesWithin, spanCovering } from '../../domain/calendar/days';
import type { Span } from '../../domain/time';
import { useCalendarItems } from './useCalendarItems';
import { useHousehold } from './useHousehold';

/**
 * Says what a slot in this month or the next would clash with if these children took it.
 * A booking that is being moved does not clash with itself.
 */
export function useClashCheck(month: string, childIds: string[], movingBookingId?: string) {
  const household = useHousehold();
  const days = daysOfMonths(month, 2);
  const items = useCalendarItems(household, { span: spanCovering(days) }).data ?? [];
  const entries = entriesWithin(
    items.filter(({ id }) => id !== `booking-${movingBookingId}`),
    days,
  );
  return (slot: Span & { place?: string }): string | null =>
    findSlotClash(
      { hours: slot, childIds, place: slot.place ?? '' },
      entries,
      household.data?.names ?? {},
    );
}
