import { z } from 'zod';
import { replies, takes } from '../callSpec';
import { id, requiredText, sports } from '../fields';

export const childFields = z.object({
  firstName: requiredText(40, 'Enter a first name.'),
  birthYear: z.int('Pick a birth year.'),
  sports,
});

export type ChildFields = z.output<typeof childFields>;

export const familyCalls = {
  /** With a childId of the caller's choosing, a retry adds no second child. */
  addChild: replies<{ childId: string }>().takes(childFields.extend({ childId: id.optional() })),
  updateChild: takes(childFields.extend({ childId: id })),
};
