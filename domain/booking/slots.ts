/** Expands weekly windows, minus blocked dates, into dated slots. */
import type { Availability } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { chunked, grouped, range } from '../lists';
import {
  dayIn,
  dayMs,
  instantAt,
  minuteMs,
  minutesOf,
  shiftDay,
  timeAt,
  timeIn,
  weekdayOf,
  type Span,
} from '../time';
import { getBookableDays, listDays, listSpannedDays, type DayRange } from './days';

export interface Schedule {
  timeZone: string;
  windows: readonly Availability[];
  blockedDays: readonly string[];
}

export interface Slot extends Span, Pick<Availability, 'capacity' | 'priceCents' | 'place'> {
  day: string;
}

/** Converts wall-clock minutes on `day` to epoch milliseconds; null for a time skipped by DST. */
interface DayClock {
  day: string;
  getEpochMs(minutes: number): number | null;
}

/** Zone lookups are slow, so consecutive `days` with no DST transition share two lookups. */
function buildDayClocks(days: string[], zone: string): DayClock[] {
  const [first] = days;
  if (!first) return [];
  const midnight = +instantAt(first, '00:00', zone);
  const elapsed = +instantAt(shiftDay(first, days.length), '00:00', zone) - midnight;
  if (elapsed === days.length * dayMs) {
    return days.map((day, index) => ({
      day,
      getEpochMs: (minutes) => midnight + index * dayMs + minutes * minuteMs,
    }));
  }
  if (days.length > 1) {
    return chunked(days, Math.ceil(days.length / 2)).flatMap((half) => buildDayClocks(half, zone));
  }
  const getEpochMs = (minutes: number) => {
    const instant = instantAt(first, timeAt(minutes), zone);
    return timeIn(instant, zone) === timeAt(minutes) ? +instant : null;
  };
  return [{ day: first, getEpochMs }];
}

// Too short to contain two DST transitions, whose offsets would cancel out.
const daysPerChunk = 64;

/** The slot start times of `window`, in minutes after midnight. */
export const listStartMinutes = (window: Pick<Availability, 'start' | 'end' | 'slotMinutes'>) =>
  range(Math.floor((minutesOf(window.end) - minutesOf(window.start)) / window.slotMinutes)).map(
    (index) => minutesOf(window.start) + index * window.slotMinutes,
  );

/** Maps start minutes to a window. If two windows share a start, the highest id wins. */
function buildDayTemplate(windows: Availability[]): [number, Availability][] {
  const offers = windows
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap((window) => listStartMinutes(window).map((minutes) => [minutes, window] as const));
  return [...new Map(offers)].sort(([a], [b]) => a - b);
}

/** Every future slot in `days`, in start order, including full ones. */
export function listSlots(schedule: Schedule, days: DayRange, now: Date): Slot[] {
  const { timeZone, windows, blockedDays } = schedule;
  const bookable = getBookableDays(now, timeZone);
  const byWeekday = grouped(windows, (window) => window.weekday);
  const templates = range(7).map((weekday) => buildDayTemplate(byWeekday.get(weekday) ?? []));
  const clocks = chunked(listDays(days), daysPerChunk).flatMap((run) =>
    buildDayClocks(run, timeZone),
  );

  const slots: Slot[] = [];
  for (const { day, getEpochMs } of clocks) {
    if (day > bookable.last || blockedDays.includes(day)) continue;
    for (const [minutes, window] of templates[weekdayOf(day)] ?? []) {
      const ms = getEpochMs(minutes);
      if (ms === null || ms <= now.getTime()) continue;
      const { capacity, priceCents, place, slotMinutes } = window;
      const end = new Date(ms + slotMinutes * minuteMs);
      slots.push({ day, start: new Date(ms), end, capacity, priceCents, place });
    }
  }
  return slots;
}

export function findSlot(schedule: Schedule, start: Date, now: Date): Slot | undefined {
  const day = dayIn(start, schedule.timeZone);
  return listSlots(schedule, { first: day, last: day }, now).find((slot) => +slot.start === +start);
}

/** Refuses a `span` that is past, too far ahead or on a blocked date; otherwise null. */
export function findDateRefusal(
  span: Span,
  { timeZone, blockedDays }: Omit<Schedule, 'windows'>,
  now: Date,
): Refusal | null {
  if (span.start <= now) return new Refusal('slot-past', 'That time has already passed.', 'start');
  if (dayIn(span.start, timeZone) > getBookableDays(now, timeZone).last) {
    return new Refusal('too-far-ahead', 'Bookings open up to 12 months ahead.', 'start');
  }
  return listSpannedDays(span, timeZone).some((day) => blockedDays.includes(day))
    ? new Refusal('date-blocked', 'This pro isn’t taking bookings that day.', 'start')
    : null;
}

export function requireSlot(schedule: Schedule, start: Date, now: Date): Slot {
  const problem = findDateRefusal({ start, end: new Date(+start + 1) }, schedule, now);
  if (problem) throw problem;
  const slot = findSlot(schedule, start, now);
  if (!slot) throw new Refusal('slot-unavailable', 'That time isn’t offered. Pick another.');
  return slot;
}
