import type { CalendarItem, DayEntry, DayRange } from '../../data/calendar/items';
import { range } from '../lists';
import {
  dayIn,
  daysBetween,
  hourMs,
  instantAt,
  later,
  shiftDay,
  shiftMonth,
  type Span,
} from '../time';

export const daysOfMonths = (month: string, count = 1): DayRange => ({
  first: `${month}-01`,
  last: shiftDay(`${shiftMonth(month, count)}-01`, -1),
});

/** Every instant that falls on these days in some US zone, from the Marshall Islands to Samoa. */
export const spanCovering = ({ first, last }: DayRange): Span => ({
  start: later(new Date(first), -12 * hourMs),
  end: later(new Date(last), (24 + 11) * hourMs),
});

function entriesOf(item: CalendarItem): DayEntry[] {
  const { days, dailyHours, timeZone } = item;
  if (!days) return [{ id: item.id, day: dayIn(item.start, timeZone), item, hours: item }];
  return range(daysBetween(days.first, days.last) + 1).map((offset) => {
    const day = shiftDay(days.first, offset);
    const hours = dailyHours && {
      start: instantAt(day, dailyHours.from, timeZone),
      end: instantAt(day, dailyHours.to, timeZone),
    };
    return { id: `${item.id}/${day}`, day, item, hours };
  });
}

/** Each item on each of its days in the range, by the clock of its own zone. All-day ones lead. */
export const entriesWithin = (items: CalendarItem[], { first, last }: DayRange): DayEntry[] =>
  items
    .flatMap(entriesOf)
    .filter(({ day }) => first <= day && day <= last)
    .sort(
      (a, b) =>
        a.day.localeCompare(b.day) || Number(a.hours?.start ?? 0) - Number(b.hours?.start ?? 0),
    );

/** The next few items that are still on, each on its first day that is not over. */
export function nextUp<Entry extends DayEntry>(
  entries: Entry[],
  now: Date,
  count: number,
): Entry[] {
  const ahead = entries.filter(
    ({ item, day, hours }) =>
      item.status !== 'cancelled' && (hours ? hours.end > now : day >= dayIn(now, item.timeZone)),
  );
  return ahead
    .filter((entry) => ahead.find(({ item }) => item === entry.item) === entry)
    .slice(0, count);
}
