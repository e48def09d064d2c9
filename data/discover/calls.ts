import { z } from 'zod';
import { takes } from '../callSpec';
import { id } from '../fields';
import { checkTypeFields, listingFields, termsFields } from './listingFields';

export const discoverCalls = {
  /** Creates a draft or replaces a listing's content. Its type and team never change afterwards. */
  saveListing: takes(
    listingFields
      .extend({ listingId: id, teamId: id.optional(), publish: z.boolean().default(false) })
      .superRefine(checkTypeFields),
  ),
  setListingStatus: takes(z.object({ listingId: id, status: z.enum(['published', 'hidden']) })),
  setRegistrationTerms: takes(z.object({ listingId: id, ...termsFields })),
  deleteListing: takes(z.object({ listingId: id })),
};
