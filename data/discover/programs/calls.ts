import { z } from 'zod';
import { unique } from '../../../domain/lists';
import { replies, takes } from '../../callSpec';
import { id, text } from '../../fields';

export const signUpFields = z.object({
  childIds: z.array(id).min(1, 'Pick at least one child.').max(12).transform(unique),
  note: text(500).default(''),
});

export type SignUpFields = z.output<typeof signUpFields>;

export const programsCalls = {
  /** A child has one registration for a program, so a retry adds no second. */
  registerChildren: replies<{ registrationIds: string[] }>().takes(
    signUpFields.extend({ listingId: id }),
  ),
  decideRegistration: takes(
    z.object({ registrationId: id, decision: z.enum(['accept', 'decline', 'waitlist']) }),
  ),
  withdrawRegistration: takes(z.object({ registrationId: id })),
};
