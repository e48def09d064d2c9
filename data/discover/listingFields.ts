/** A listing's rules, once for the editor and the server. */
import { z } from 'zod';
import { centsAsTyped } from '../../domain/cents';
import { getContentErrors } from '../../domain/discover/content';
import {
  cents,
  day,
  keyOf,
  mediaUrl,
  requiredText,
  sport,
  text,
  timeOfDay,
  typedCents,
  zip,
} from '../fields';
import {
  ageGroups,
  listingTypeLabels,
  skillLabels,
  type ListingCore,
  type RegistrationTerms,
} from './records';

const capacityHint = 'Enter a whole number from 1 to 5,000, or leave it empty.';
const capacity = z.int(capacityHint).min(1, capacityHint).max(5000, capacityHint).nullable();

const nullIfEmpty = z.string().transform((typed) => typed.trim() || null);

export const termsFields = {
  registrationOpen: z.boolean().default(true),
  feeCents: cents.nullable().default(null),
  capacity: capacity.default(null),
};

const typedTerms = {
  registrationOpen: z.boolean(),
  feeCents: nullIfEmpty.pipe(typedCents.nullable()),
  capacity: nullIfEmpty
    .refine((typed) => typed === null || /^(\d+|\d,\d{3})$/.test(typed), capacityHint)
    .transform((typed) => (typed === null ? null : Number(typed.replace(',', ''))))
    .pipe(capacity),
};

export const listingFields = z.object({
  type: keyOf(listingTypeLabels, 'Pick a type.'),
  title: requiredText(80, 'Enter a name.'),
  sport,
  description: text(2000).default(''),
  photoUrl: mediaUrl.nullable().default(null),
  ageGroups: z
    .array(z.enum(ageGroups))
    .max(ageGroups.length)
    .transform((picked) => ageGroups.filter((group) => picked.includes(group)))
    .default([]),
  skill: keyOf(skillLabels, 'Pick a level.').nullable().default(null),
  zip,
  address: text(200).default(''),
  schedule: text(300).default(''),
  startDate: day.nullable().default(null),
  endDate: day.nullable().default(null),
  startTime: timeOfDay.nullable().default(null),
  endTime: timeOfDay.nullable().default(null),
  ...termsFields,
});

export type ListingFields = z.output<typeof listingFields>;

export function checkTypeFields(fields: ListingFields, check: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(getContentErrors(fields))) {
    if (message) check.addIssue({ code: 'custom', path: [field], message });
  }
}

export const termsForm = z.object(typedTerms);
export const listingForm = listingFields
  .extend({ ...typedTerms, publish: z.boolean() })
  .superRefine(checkTypeFields);

export type TypedTerms = z.input<typeof termsForm>;
export type TypedListing = z.input<typeof listingForm>;
export type ListingFormValues = z.output<typeof listingForm>;

export const toTypedTerms = (terms: RegistrationTerms): TypedTerms => ({
  registrationOpen: terms.registrationOpen,
  feeCents: centsAsTyped(terms.feeCents),
  capacity: terms.capacity?.toString() ?? '',
});

/** The editor's initial values. Parsing drops the fields of `listing` that are not editable. */
export const toTypedListing = (listing: ListingCore): TypedListing => ({
  ...listing,
  ...toTypedTerms(listing),
  publish: listing.chosenStatus === 'draft',
});
