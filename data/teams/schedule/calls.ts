import { z } from 'zod';
import { replies, takes } from '../../callSpec';
import { id, keyOf, requiredText, text } from '../../fields';
import { eventFields, repeatFields, score } from './eventFields';
import { answerLabels, markLabels } from './records';

export const maxSeats = 8;
export const scopeLabels = { one: 'Only this one', following: 'This and all that follow' } as const;

export type Scope = keyof typeof scopeLabels;

const scope = keyOf(scopeLabels, 'Pick which events to change.').default('one');
const onEvent = z.object({ eventId: id });
const onDuty = onEvent.extend({ dutyId: id });

const eventInput = z.object({ event: eventFields, tellFamilies: z.boolean().default(true) });
const repeat = repeatFields.nullable().default(null);

export const eventForm = eventInput.extend({ repeat, scope });
export const cancelFields = z.object({ scope, reason: text(200).default('') });
export const answerNoteFields = z.object({ text: text(200) });
export const dutyFields = z.object({ label: requiredText(40, 'Name the duty.') });
export const rideFields = z.object({
  seats: z.int().min(1, 'Offer at least one seat.').max(maxSeats, `Offer up to ${maxSeats} seats.`),
  note: text(140).default(''),
});

export type EventForm = z.output<typeof eventForm>;
export type CancelFields = z.output<typeof cancelFields>;
export type RideFields = z.output<typeof rideFields>;

export const scheduleCalls = {
  /** The first event takes `eventId`, which is also a repeat's `seriesId`. */
  createEvent: replies<{ eventIds: string[] }>().takes(
    eventInput.extend({ eventId: id.max(100), teamId: id, repeat }),
  ),
  updateEvent: takes(eventInput.extend({ eventId: id, scope })),
  cancelEvent: takes(onEvent.extend(cancelFields.shape)),
  restoreEvent: takes(onEvent.extend({ scope })),
  deleteEvent: takes(onEvent.extend({ scope })),
  recordResult: takes(onEvent.extend({ result: score.nullable() })),

  answerEvent: takes(
    onEvent.extend({ childId: id, answer: keyOf(answerLabels, 'Pick an answer.') }),
  ),
  saveAnswerNote: takes(onEvent.extend({ childId: id, ...answerNoteFields.shape })),
  nudgeUnanswered: takes(onEvent),
  markAttendance: takes(
    onEvent.extend({
      /** A null mark clears the player's. */
      marks: z
        .array(z.object({ playerId: id, mark: keyOf(markLabels, 'Pick a mark.').nullable() }))
        .min(1)
        .max(500),
    }),
  ),

  offerRide: takes(onEvent.extend(rideFields.shape)),
  withdrawRide: takes(onEvent),
  takeSeat: takes(onEvent.extend({ driverId: id, childId: id })),
  leaveSeat: takes(onEvent.extend({ childId: id })),

  addDuty: takes(onDuty.extend(dutyFields.shape)),
  removeDuty: takes(onDuty),
  claimDuty: takes(onDuty),
  releaseDuty: takes(onDuty),
};
