import { maxSeriesWeeks } from '../../data/booking/limits';
import { mapLoadable, type Loadable } from '../../data/loadable';
import {
  getSeriesDays,
  previewSeries,
  type SeriesPreview,
  type SlotOption,
} from '../../domain/booking/slotOptions';
import { useSlotOptions, type SlotQuery } from './useSlotOptions';

/** Which of `weekCount` weeks from `firstSlot` are available. A single week needs no extra reads. */
export function useSeriesPreview(
  query: SlotQuery,
  firstSlot: SlotOption | undefined,
  weekCount: number,
): Loadable<SeriesPreview> {
  // The longest series is loaded, so that changing `weekCount` does not resubscribe.
  const days = firstSlot && weekCount > 1 ? getSeriesDays(firstSlot.day, maxSeriesWeeks) : null;
  const options = useSlotOptions(query, days);
  if (!firstSlot) return { ...options, data: undefined };
  if (weekCount === 1)
    return { ...options, data: { openSlots: [firstSlot], unavailableWeeks: [] } };
  return mapLoadable(options, (slots) =>
    previewSeries(slots, firstSlot.start, weekCount, query.timeZone),
  );
}
