/** An event by the wall clock, as the form, the importer and the calls all describe it. */
import { z } from 'zod';
import { daysBetween } from '../../../domain/time';
import { day, keyOf, text, timeOfDay } from '../../fields';
import { eventKindLabels, sideLabels } from './records';

const maxEventDays = 14;
export const maxRepeatDays = 366;
export const maxMinutesEarly = 240;

const blank = z.literal('');
const eventDay = day.refine((value) => value.startsWith('20'), 'Pick a date in this century.');

export const eventFields = z
  .object({
    kind: keyOf(eventKindLabels, 'Pick a kind of event.'),
    name: text(80).default(''),
    day: eventDay,
    /** Empty when it ends on the day that it starts. */
    lastDay: eventDay.or(blank).default(''),
    allDay: z.boolean().default(false),
    startTime: timeOfDay.or(blank).default(''),
    endTime: timeOfDay.or(blank).default(''),
    location: text(300).default(''),
    opponent: text(80).default(''),
    homeOrAway: keyOf(sideLabels, 'Pick home or away.').nullable().default(null),
    arriveMinutesEarly: z
      .int()
      .min(0, 'The arrival time is after the start.')
      .max(maxMinutesEarly, 'Arrival can be up to 4 hours before the start.')
      .default(0),
    uniform: text(80).default(''),
    notes: text(1000).default(''),
  })
  .superRefine((event, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const extraDays = event.lastDay ? daysBetween(event.day, event.lastDay) : 0;
    if (extraDays < 0) addIssue('lastDay', 'The last day is before the first.');
    if (extraDays >= maxEventDays)
      addIssue('lastDay', `An event lasts up to ${maxEventDays} days.`);
    if (event.allDay) return;
    if (!event.startTime) addIssue('startTime', 'Pick a start time.');
    if (!event.endTime) addIssue('endTime', 'Pick an end time.');
    else if (extraDays === 0 && event.endTime <= event.startTime) {
      addIssue('endTime', 'The end must be after the start.');
    }
  });

export type EventFields = z.output<typeof eventFields>;

export const repeatFields = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Pick at least one day.').max(7),
  until: day,
});

export type Repeat = z.output<typeof repeatFields>;

const scoreHint = 'Enter a score from 0 to 999.';
export const points = z.int(scoreHint).min(0, scoreHint).max(999, scoreHint);
export const score = z.object({ us: points, them: points });
