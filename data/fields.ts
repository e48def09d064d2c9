/** Field rules that forms and calls share, each with the message shown beside the field. */
import { z } from 'zod';
import { formatCents, parseCents } from '../domain/cents';
import { sportLabels } from './sports';
import { timeZoneLabels } from './timeZones';

const maxCents = 10_000_000;

/** One of a label table's keys. */
export const keyOf = <Key extends string>(labels: Record<Key, string>, message: string) =>
  z.enum(Object.keys(labels) as [Key, ...Key[]], message);

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,159}$/, 'That item could not be found.');

export const text = (max: number) =>
  z.string('Enter some text.').trim().max(max, `Keep this to ${max} characters.`);

export const requiredText = (max: number, message: string) => text(max).min(1, message);

export const email = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like pat@example.com.'));

export const zip = z
  .string('Enter a 5-digit ZIP code.')
  .trim()
  .regex(/^\d{5}([- ]?\d{4})?$/, 'Enter a 5-digit ZIP code.')
  .transform((typed) => typed.slice(0, 5));

export const sport = keyOf(sportLabels, 'Pick a sport.');

export const sports = z
  .array(sport)
  .min(1, 'Pick at least one sport.')
  .max(Object.keys(sportLabels).length)
  .transform((picked) => [...new Set(picked)]);

export const timeZone = keyOf<string>(timeZoneLabels, 'Pick a time zone.');

/** `YYYY-MM-DD`. */
export const day = z.iso.date('Pick a date.');

/** `HH:mm`. */
export const timeOfDay = z.iso.time({ precision: -1, error: 'Pick a time.' });

/** Travels as ISO 8601 UTC, and reaches the handler as a Date. */
export const instant = z.iso.datetime('Pick a date and time.').transform((iso) => new Date(iso));

export const cents = z
  .int('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(maxCents, `Enter ${formatCents(maxCents)} or less.`);

const amountHint = 'Enter an amount like 45 or 19.99.';

/** An amount as a person types it, as cents. */
export const typedCents = z
  .string()
  .transform((typed) => parseCents(typed) ?? NaN)
  .pipe(z.number(amountHint).pipe(cents));

export const unusableFileMessage = 'That file could not be used.';

/** Where the MediaStore keeps a file. A handler must also pass it to `requireMediaUrls`. */
export const mediaUrl = z
  .string()
  .max(2000)
  .regex(/^(https?|file):\/\//, unusableFileMessage);
