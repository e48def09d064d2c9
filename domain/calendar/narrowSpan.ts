import { dayMs, later, type Span } from '../time';

/**
 * Shortens `span` to the part that can still hold one of the first `itemCount` items, given the
 * `loadedItems`. The extra day covers programs, whose dates are local days.
 */
export function narrowSpan(span: Span, loadedItems: Span[], itemCount: number | undefined): Span {
  if (itemCount === undefined) return span;
  const itemsByStart = [...loadedItems].sort((a, b) => a.start.getTime() - b.start.getTime());
  const lastItem = itemsByStart[itemCount - 1];
  return lastItem ? { start: span.start, end: later(lastItem.end, dayMs) } : span;
}
