import { z } from 'zod';
import { takes } from '../callSpec';
import { cents, mediaUrl, requiredText } from '../fields';
import { bio, paymentMethods, personFields } from './profileFields';
import { adultRoles } from './records';

export const accountCalls = {
  completeProfile: takes(
    personFields.extend({
      role: z.enum(adultRoles, 'Pick how you will use Pinnie.'),
      photoUrl: mediaUrl.nullish(),
      bio: bio.optional(),
      ratesCents: cents.optional(),
      paymentMethods: paymentMethods.optional(),
    }),
  ),
  requestVerification: takes(
    z.object({
      legalName: requiredText(120, 'Enter your full legal name.'),
      authorized: z.boolean().refine(Boolean, 'The check cannot start without your authorization.'),
    }),
  ),
};
