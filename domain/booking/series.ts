import type { Booking } from '../../data/booking/records';
import { grouped, range, sum } from '../lists';
import { dayIn, instantAt, shiftDay, timeIn } from '../time';
import { formatDay } from '../timeLabels';

/** Returns `weeks` instants at the same wall-clock time in `zone`, starting with `first`. */
export const listWeeklyStarts = (first: Date, weeks: number, zone: string): Date[] =>
  range(weeks).map((index) =>
    instantAt(shiftDay(dayIn(first, zone), index * 7), timeIn(first, zone), zone),
  );

export const compareByStart = (a: { start: Date }, b: { start: Date }): number =>
  +a.start - +b.start;

/** The first week's booking id is `seriesId` itself. */
export const getSeriesBookingId = (seriesId: string, index: number): string =>
  index === 0 ? seriesId : `${seriesId}-week${index + 1}`;

export const getTotalCents = (weeks: readonly { priceCents: number }[]): number =>
  sum(weeks.map(({ priceCents }) => priceCents));

export const formatSeriesDates = (weeks: readonly { start: Date }[], zone: string): string =>
  weeks.map(({ start }) => formatDay(dayIn(start, zone), 'date')).join(', ');

/** A series has one thread, which belongs to its first booking. */
export const getThreadBookingId = ({ id, seriesId }: Booking): string => seriesId ?? id;

/** One item for the pro to respond to: a booking, or all requested weeks of a series. */
export interface RequestGroup {
  id: string;
  first: Booking;
  weeks: Booking[];
}

export function groupRequests(bookings: readonly Booking[]): RequestGroup[] {
  const groups = grouped(bookings, ({ id, seriesId, status }) =>
    seriesId && status === 'requested' ? `series/${seriesId}` : id,
  );
  return [...groups].flatMap(([id, weeks]) => {
    const [first] = weeks.sort(compareByStart);
    return first ? [{ id, first, weeks }] : [];
  });
}

/** The group within `series` that contains `booking`, or a group of `booking` alone. */
export function findRequestGroup(booking: Booking, series: readonly Booking[]): RequestGroup {
  const group = groupRequests(series).find(({ weeks }) =>
    weeks.some(({ id }) => id === booking.id),
  );
  return group ?? { id: booking.id, first: booking, weeks: [booking] };
}

/** Keeps `lastChange` only on the earliest of `weeks`, so that a series sends one notice. */
export const mergeLastChanges = (weeks: Booking[]): Booking[] =>
  [...weeks].sort(compareByStart).map((week, index) => ({
    ...week,
    lastChange:
      index === 0 && week.lastChange ? { ...week.lastChange, sessionCount: weeks.length } : null,
  }));

/** Applies `transition` to each of `weeks` and merges the resulting changes. */
export function applyToSeries(weeks: Booking[], transition: (week: Booking) => Booking): Booking[] {
  const results = weeks.map(transition);
  const advanced = results.filter((week, index) => week.sequence !== weeks[index]?.sequence);
  return [...mergeLastChanges(advanced), ...results.filter((week) => !advanced.includes(week))];
}
