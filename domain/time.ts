/** Wall clocks and instants. A day is `YYYY-MM-DD`, a time of day `HH:mm`, a zone IANA's name. */
import { tzOffset } from '@date-fns/tz';

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export interface Span {
  start: Date;
  end: Date;
}

export const later = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const shiftDay = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

/** A month is `YYYY-MM`. */
export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const timeAt = (minutes: number): string =>
  new Date(minutes * minuteMs).toISOString().slice(11, 16);

const offsetMs = (zone: string, at: number) => tzOffset(zone, new Date(at)) * minuteMs;

const wallClock = (instant: Date, zone: string) =>
  later(instant, offsetMs(zone, instant.getTime())).toISOString();

export const dayIn = (instant: Date, zone: string): string => wallClock(instant, zone).slice(0, 10);

export const timeIn = (instant: Date, zone: string): string =>
  wallClock(instant, zone).slice(11, 16);

/**
 * The instant when the zone's clocks show this time. As in RFC 5545, a time that the clocks
 * repeat means the first, and one that they skip is read by the offset before the change.
 */
export function instantAt(day: string, time: string, zone: string): Date {
  const wall = Date.parse(day) + minutesOf(time) * minuteMs;
  const before = offsetMs(zone, wall - dayMs);
  if (offsetMs(zone, wall - before) === before) return new Date(wall - before);
  const after = offsetMs(zone, wall + dayMs);
  return new Date(wall - (offsetMs(zone, wall - after) === after ? after : before));
}
