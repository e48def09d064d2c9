import { Refusal } from '../../../data/refusal';
import { maxRepeatDays } from '../../../data/teams/schedule/eventFields';
import { buildEvent } from '../../../domain/teams/schedule/revisions';
import { expandOccurrences, toEventDetails } from '../../../domain/teams/schedule/wallClock';
import { daysBetween } from '../../../domain/time';
import { handler } from '../../core/handler';
import { db, notFound, readByIds, ref } from '../../core/store';
import { requireStaff } from '../access';
import { requireCanEditSchedule, staffRoles } from './eventAccess';
import { listRevisionNotices, notifyTeam } from './eventNotices';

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
        id: index === 0 ? eventId : `${eventId}-${index}`,
        teamId,
        seriesId: repeat ? eventId : null,
      }),
    );
    const eventIds = events.map(({ id }) => id);
    await db.runTransaction(async (tx) => {
      const existing = await readByIds('events', eventIds, tx);
      if (existing.some((other) => other.teamId !== teamId)) throw notFound('event');
      if (existing.length > 0) return;
      for (const one of events) tx.create(ref('events', one.id), one);
    });
    const [notice] = listRevisionNotices(context, 'new on the schedule', events);
    if (tellFamilies && notice) await notifyTeam(context, team, notice);
    return { eventIds };
  },
);
