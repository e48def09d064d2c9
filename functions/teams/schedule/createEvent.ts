import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../../data/refusal';
import { maxRepeatDays } from '../../../data/teams/schedule/eventFields';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { buildEvent } from '../../../domain/teams/schedule/revisions';
import {
  expandOccurrences,
  toEventDetails,
  toEventFields,
} from '../../../domain/teams/schedule/wallClock';
import { daysBetween } from '../../../domain/time';
import { handler } from '../../core/handler';
import { notFound, readByIds, ref } from '../../core/store';
import { runTransactionWithTask } from '../../core/tasks';
import { requireStaff } from '../access';
import { requireCanEditSchedule, staffRoles } from './eventAccess';
import { listRevisionNotices, notifyTeamStep } from './eventNotices';

const getOccurrenceId = (eventId: string, index: number): string =>
  index === 0 ? eventId : `${eventId}-${index}`;

/** A form that was edited after a lost reply reuses its id; succeeding would drop the edits. */
function requireSameEvents(stored: TeamEvent[], requested: TeamEvent[]): void {
  if (isDeepStrictEqual(stored.map(toEventFields), requested.map(toEventFields))) return;
  const sentence = 'This was added before your last edits. Open it on the schedule to change it.';
  throw new Refusal('already-created', sentence);
}

export const createEvent = handler(
  'createEvent',
  { roles: staffRoles, limit: { perHour: 200 } },
  async (context, { eventId, teamId, event, repeat, tellFamilies }) => {
    const team = await requireStaff(context, teamId);
    await requireCanEditSchedule(context, team);
    if (
      repeat &&
      (repeat.until <= event.day || daysBetween(event.day, repeat.until) > maxRepeatDays)
    ) {
      const sentence = 'Pick a date after the first event, and within a year of it.';
      throw new Refusal('invalid-input', sentence, 'repeat.until');
    }

    const events = expandOccurrences(event, repeat).map((fields, index) =>
      buildEvent({
        ...toEventDetails(fields, team.timeZone),
        id: getOccurrenceId(eventId, index),
        teamId,
        seriesId: repeat ? eventId : null,
      }),
    );
    const eventIds = events.map(({ id }) => id);
    await runTransactionWithTask(context, async (tx) => {
      // `nextId` exists if an earlier call stored a longer series.
      const nextId = getOccurrenceId(eventId, events.length);
      const storedEvents = await readByIds('events', [...eventIds, nextId], tx);
      if (storedEvents.some((stored) => stored.teamId !== teamId)) throw notFound('event');
      if (storedEvents.length > 0) requireSameEvents(storedEvents, events);
      else for (const newEvent of events) tx.create(ref('events', newEvent.id), newEvent);
      if (!tellFamilies) return [];
      return listRevisionNotices(context, 'new on the schedule', events).map(notifyTeamStep);
    });
    return { eventIds };
  },
);
