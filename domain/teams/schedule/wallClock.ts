/** Between a stored event's instants and its days and times in the team's zone. */
import type { EventFields, Repeat } from '../../../data/teams/schedule/eventFields';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { range } from '../../lists';
import { dayIn, daysBetween, instantAt, shiftDay, timeIn, weekdayOf } from '../../time';

type ClockField = 'day' | 'lastDay' | 'startTime' | 'endTime';

/** The part of an event that its form describes. */
export type EventDetails = Pick<
  TeamEvent,
  Exclude<keyof EventFields, ClockField> | 'start' | 'end' | 'timeZone'
>;

export function toEventDetails(fields: EventFields, timeZone: string): EventDetails {
  const { day, lastDay, startTime, endTime, ...rest } = fields;
  return {
    ...rest,
    timeZone,
    arriveMinutesEarly: rest.allDay ? 0 : rest.arriveMinutesEarly,
    start: instantAt(day, rest.allDay ? '00:00' : startTime, timeZone),
    end: rest.allDay
      ? instantAt(shiftDay(lastDay || day, 1), '00:00', timeZone)
      : instantAt(lastDay || day, endTime, timeZone),
  };
}

export function toEventFields(event: EventDetails): EventFields {
  const { start, end, allDay, timeZone } = event;
  const day = dayIn(start, timeZone);
  const lastDay = shiftDay(dayIn(end, timeZone), allDay ? -1 : 0);
  return {
    kind: event.kind,
    name: event.name,
    day,
    lastDay: lastDay === day ? '' : lastDay,
    allDay,
    startTime: allDay ? '' : timeIn(start, timeZone),
    endTime: allDay ? '' : timeIn(end, timeZone),
    location: event.location,
    opponent: event.opponent,
    homeOrAway: event.homeOrAway,
    arriveMinutesEarly: event.arriveMinutesEarly,
    uniform: event.uniform,
    notes: event.notes,
  };
}

/** `timeZone` differs from the event's after a team changes zone. All-day events keep their days. */
export const toEventFieldsInZone = (event: EventDetails, timeZone: string): EventFields =>
  toEventFields(event.allDay ? event : { ...event, timeZone });

export const shiftEventFields = (fields: EventFields, days: number): EventFields => ({
  ...fields,
  day: shiftDay(fields.day, days),
  lastDay: fields.lastDay && shiftDay(fields.lastDay, days),
});

/** The event itself, then one on each chosen weekday up to the repeat's last day. */
export function expandOccurrences(first: EventFields, repeat: Repeat | null): EventFields[] {
  if (!repeat) return [first];
  const following = range(Math.max(0, daysBetween(first.day, repeat.until)))
    .map((index) => shiftEventFields(first, index + 1))
    .filter(({ day }) => repeat.weekdays.includes(weekdayOf(day)));
  return [first, ...following];
}

const countExtraDays = ({ day, lastDay }: EventFields) => daysBetween(day, lastDay || day);

export const listChangedFields = (before: EventFields, after: EventFields) =>
  (Object.keys(after) as (keyof EventFields)[]).filter((field) => after[field] !== before[field]);

/** Applies the difference between `before` and `after` to `target`, and puts it on `day`. */
function applyDifference(
  target: EventFields,
  before: EventFields,
  after: EventFields,
  day: string,
): EventFields {
  const changedFields = listChangedFields(before, after);
  // Start and end are copied together; otherwise `endTime` could precede `startTime`.
  const hasTimeChanged =
    countExtraDays(before) !== countExtraDays(after) ||
    changedFields.some((field) => ['allDay', 'startTime', 'endTime'].includes(field));
  const timing = hasTimeChanged ? after : target;
  return {
    ...target,
    ...Object.fromEntries(changedFields.map((field) => [field, after[field]])),
    day,
    lastDay: timing.lastDay && shiftDay(day, countExtraDays(timing)),
    allDay: timing.allDay,
    startTime: timing.startTime,
    endTime: timing.endTime,
  };
}

/** Applies an edit to a later `occurrence` of the series. A new date moves only the same weekday. */
export function applySeriesEdit(
  occurrence: EventFields,
  before: EventFields,
  after: EventFields,
): EventFields {
  const isSameWeekday = weekdayOf(occurrence.day) === weekdayOf(before.day);
  const day = shiftDay(occurrence.day, isSameWeekday ? daysBetween(before.day, after.day) : 0);
  return applyDifference(occurrence, before, after, day);
}

/** Applies a form's changes to the `current` event, which may have changed since `initial`. */
export const mergeEventEdit = (
  current: EventFields,
  initial: EventFields,
  edited: EventFields,
): EventFields =>
  applyDifference(current, initial, edited, edited.day === initial.day ? current.day : edited.day);
