import { z } from 'zod';
import { daysBetween, minutesOf } from '../../domain/time';
import { day, requiredText, timeOfDay, typedCents } from '../fields';
import { maxCapacity, maxPlaceLength } from './limits';
import { slotLengths } from './records';

const maxBlockedRangeDays = 92;

/** One window for each of the picked weekdays. */
export const windowFields = z
  .object({
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'Pick at least one day.'),
    start: timeOfDay,
    end: timeOfDay,
    slotMinutes: z.literal(slotLengths, 'Pick a session length.'),
    capacity: z.int().min(1).max(maxCapacity),
    priceCents: typedCents,
    place: requiredText(maxPlaceLength, 'Say where families should meet you.'),
  })
  .refine(({ start, end, slotMinutes }) => minutesOf(end) - minutesOf(start) >= slotMinutes, {
    path: ['end'],
    error: 'End late enough for at least one session.',
  });

export type WindowFields = z.output<typeof windowFields>;

/** An empty last day blocks the first day alone. */
export const blockedRangeFields = z
  .object({ first: day, last: day.or(z.literal('')) })
  .transform(({ first, last }) => ({ first, last: last || first }))
  .refine(({ first, last }) => first <= last, {
    path: ['last'],
    error: 'The last day can’t be before the first.',
  })
  .refine(({ first, last }) => daysBetween(first, last) < maxBlockedRangeDays, {
    path: ['last'],
    error: 'Block up to three months at a time.',
  });
