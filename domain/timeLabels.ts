/** Every date and time that a person reads is worded here. */
import { tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { timeZoneLabels } from '../data/timeZones';
import { dayIn, daysBetween, minutesOf, timeIn, type Span } from './time';

export const weekdayNames = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** The phone's zone. On the server it is UTC, so times in mail and notices name their zone. */
export const localZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `Central time`, or undefined in the reader's own zone. */
export const formatZoneHint = (zone: string): string | undefined =>
  zone === localZone() ? undefined : `${timeZoneLabels[zone] ?? zone} time`;

const dayPatterns = {
  /** Monday, March 1 */
  long: 'EEEE, MMMM d',
  /** Mon, Mar 1 */
  short: 'EEE, MMM d',
  /** Mar 1 */
  date: 'MMM d',
  /** Mar 1, 2027 */
  withYear: 'MMM d, yyyy',
  /** March 2027 */
  month: 'MMMM yyyy',
  /** Mar */
  shortMonth: 'MMM',
  /** Mon */
  weekday: 'EEE',
  /** 1 */
  number: 'd',
};

export const formatDay = (day: string, style: keyof typeof dayPatterns = 'long'): string =>
  format(parseISO(day), dayPatterns[style]);

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatRelativeDay = (day: string, today: string): string =>
  nearDays[daysBetween(today, day)] ??
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');

/** `17:00` as `5:00 PM`. */
export function formatTimeOfDay(time: string): string {
  const hour = Math.floor(minutesOf(time) / 60);
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

const zoneSuffix = (instant: Date, zone: string) =>
  tzOffset(zone, instant) === -instant.getTimezoneOffset()
    ? ''
    : ` ${timeZoneLabels[zone] ?? zone}`;

/** `5:00 PM` by the zone's clock, naming the zone when the reader's clock differs. */
export const formatTime = (instant: Date, zone: string): string =>
  formatTimeOfDay(timeIn(instant, zone)) + zoneSuffix(instant, zone);

/** `5:00 PM – 6:00 PM`. */
export const formatSpan = ({ start, end }: Span, zone: string): string =>
  `${formatTimeOfDay(timeIn(start, zone))} – ${formatTime(end, zone)}`;

/** `Mon, Mar 1 at 5:00 PM`. */
export const formatWhen = (instant: Date, zone: string): string =>
  `${formatDay(dayIn(instant, zone), 'short')} at ${formatTime(instant, zone)}`;
