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

/** Carries one week's edit to a later week, which keeps whatever the edit did not touch. */
export function applySeriesEdit(
  week: EventFields,
  before: EventFields,
  after: EventFields,
): EventFields {
  const touched = (Object.keys(after) as (keyof EventFields)[]).filter(
    (field) => after[field] !== before[field],
  );
  // Times go together, or a week with its own start could end before it begins.
  const retimed =
    countExtraDays(before) !== countExtraDays(after) ||
    touched.some((field) => ['allDay', 'startTime', 'endTime'].includes(field));
  const clock = retimed ? after : week;
  const day = shiftDay(week.day, daysBetween(before.day, after.day));
  return {
    ...week,
    ...Object.fromEntries(touched.map((field) => [field, after[field]])),
    day,
    lastDay: shiftDay(day, countExtraDays(clock)),
    allDay: clock.allDay,
    startTime: clock.startTime,
    endTime: clock.endTime,
  };
}
