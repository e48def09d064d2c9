import { range } from '../lists';
import { dayIn, daysBetween, later, shiftDay, type Span } from '../time';

/** Both days are included. */
export interface DayRange {
  first: string;
  last: string;
}

export const listDays = ({ first, last }: DayRange): string[] =>
  range(daysBetween(first, last) + 1).map((index) => shiftDay(first, index));

export const listSpannedDays = ({ start, end }: Span, zone: string): string[] =>
  listDays({ first: dayIn(start, zone), last: dayIn(later(end, -1), zone) });

/** Today, and the twelve months after it. */
export function getBookableDays(now: Date, zone: string): DayRange {
  const first = dayIn(now, zone);
  return { first, last: shiftDay(first, 365) };
}

export function mergeConsecutiveDays(days: readonly string[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of [...days].sort()) {
    const previous = ranges.at(-1);
    if (previous && shiftDay(previous.last, 1) === day) previous.last = day;
    else ranges.push({ first: day, last: day });
  }
  return ranges;
}
