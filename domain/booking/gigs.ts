/** A media gig is a time that the family proposes, priced by the hour. */
import type { Hold } from '../../data/booking/records';
import { Refusal } from '../../data/refusal';
import { hourMs, minuteMs, type Span } from '../time';
import { findOverlappingHolds } from './holds';
import { findDateRefusal } from './slots';

export const minGigMinutes = 30;
export const maxGigHours = 12;

/** A pro's holds and blocked dates over a range of days. */
export interface Commitments {
  holds: readonly Hold[];
  blockedDays: readonly string[];
}

export const getGigPriceCents = (hourlyCents: number | null, { start, end }: Span): number =>
  Math.round(((hourlyCents ?? 0) * (+end - +start)) / hourMs);

/** Returns why `pro` cannot be booked for `span`, or null if they can. */
export function findGigRefusal(
  span: Span,
  pro: Commitments & { timeZone: string },
  now: Date,
): Refusal | null {
  const length = +span.end - +span.start;
  if (length < minGigMinutes * minuteMs || length > maxGigHours * hourMs) {
    const sentence = `A shoot lasts from ${minGigMinutes} minutes to ${maxGigHours} hours.`;
    return new Refusal('invalid-input', sentence, 'end');
  }
  if (findOverlappingHolds(span, pro.holds, now).length > 0) {
    return new Refusal('slot-full', 'This pro is already booked then. Pick another time.', 'start');
  }
  return findDateRefusal(span, pro, now);
}
