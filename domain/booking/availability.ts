/** Rules for editing weekly windows and blocked dates. */
import { maxWindows } from '../../data/booking/limits';
import type { Availability, Booking } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { formatTimeOfDay, weekdayNames } from '../timeLabels';
import { listSpannedDays, type DayRange } from './days';
import { findSlot, type Schedule } from './slots';
import { isOpenAt } from './status';

export const formatWindowHours = ({ start, end }: Availability): string =>
  `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;

const isOverlapping = (a: Availability, b: Availability) =>
  a.weekday === b.weekday && a.start < b.end && b.start < a.end;

/** Throws if saving `edited` would overlap another of the `stored` windows or exceed `maxWindows`. */
export function validateWindows(edited: Availability[], stored: readonly Availability[]): void {
  const others = stored.filter((window) => edited.every(({ id }) => id !== window.id));
  const conflict = others.find((other) => edited.some((window) => isOverlapping(window, other)));
  if (conflict) {
    const hours = `${weekdayNames[conflict.weekday]} hours, ${formatWindowHours(conflict)}`;
    throw new Refusal('invalid-input', `This overlaps your ${hours}.`, 'weekdays');
  }
  if (others.length + edited.length > maxWindows) {
    throw new Refusal('invalid-input', `You can have up to ${maxWindows} sets of weekly hours.`);
  }
}

const listUpcoming = (bookings: readonly Booking[], now: Date) =>
  bookings.filter((booking) => isOpenAt(booking, now) && booking.start > now);

export function findBookingsInWindow(
  bookings: readonly Booking[],
  window: Availability,
  timeZone: string,
  now: Date,
): Booking[] {
  const schedule = { timeZone, windows: [window], blockedDays: [] };
  return listUpcoming(bookings, now).filter(({ start }) => findSlot(schedule, start, now));
}

export function findBookingsOnDays(
  bookings: readonly Booking[],
  { first, last }: DayRange,
  timeZone: string,
  now: Date,
): Booking[] {
  return listUpcoming(bookings, now).filter((booking) =>
    listSpannedDays(booking, timeZone).some((day) => first <= day && day <= last),
  );
}

/** Upcoming bookings on a blocked date, and sessions whose slot is no longer in `schedule`. */
export function findBookingsOutsideSchedule(
  bookings: readonly Booking[],
  schedule: Schedule,
  now: Date,
): Booking[] {
  return listUpcoming(bookings, now).filter((booking) => {
    if (booking.kind === 'media') {
      const days = listSpannedDays(booking, schedule.timeZone);
      return days.some((day) => schedule.blockedDays.includes(day));
    }
    const slot = findSlot(schedule, booking.start, now);
    return !slot || +slot.end !== +booking.end;
  });
}
