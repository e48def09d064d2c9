import { z } from 'zod';
import { bookingNote } from '../booking/calls';
import { maxPlaceLength } from '../booking/limits';
import { day, id, requiredText, timeOfDay } from '../fields';

/** The proposal form. `day` and `time` are wall-clock values, and `minutes` is the duration. */
export const gigFields = z.object({
  childIds: z.array(id).min(1, 'Pick at least one child.'),
  day,
  time: timeOfDay,
  minutes: z.int('Pick a length.'),
  place: requiredText(maxPlaceLength, 'Say where to go.'),
  note: bookingNote,
});

export type GigFields = z.output<typeof gigFields>;
