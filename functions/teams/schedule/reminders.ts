import { pathTo } from '../../../data/links';
import { Refusal } from '../../../data/refusal';
import { formatArrival } from '../../../domain/teams/schedule/eventLabels';
import { getRecentNudgeTime } from '../../../domain/teams/schedule/headcount';
import { getUnansweredChildIds, isOpen } from '../../../domain/teams/schedule/involvement';
import { dayMs, hourMs, later } from '../../../domain/time';
import { handler } from '../../core/handler';
import { sweep } from '../../core/job';
import { notify } from '../../core/notify';
import { collection, read, readByIds, ref } from '../../core/store';
import { defineStep, runTransactionWithTask } from '../../core/tasks';
import { readTeam } from '../access';
import { requireCanEditSchedule, requireStaffEvent, staffRoles } from './eventAccess';
import { formatEventSummary } from './eventNotices';

const notifyUnansweredStep = defineStep('notifyUnanswered', async (context, eventId: string) => {
  const event = await read(ref('events', eventId));
  if (!event?.nudgedAt) return;
  const team = await readTeam(event.teamId);
  const children = await readByIds('children', getUnansweredChildIds(event, team.childIds));
  const guardianIds = children.flatMap((child) => child.guardianIds);
  await notify(context, guardianIds, {
    key: `event-nudge/${eventId}/${+event.nudgedAt}`,
    topic: 'teams',
    title: `${team.name}: is your player going?`,
    body: `${formatEventSummary(event)}. Your coach is waiting for an answer.`,
    path: pathTo('Event', eventId),
    aboutIds: [team.id],
  });
});

export const nudgeUnanswered = handler(
  'nudgeUnanswered',
  { roles: staffRoles, limit: { perHour: 60 } },
  async (context, { eventId }) => {
    const { event, team } = await requireStaffEvent(context, eventId);
    await requireCanEditSchedule(context, team);
    if (!isOpen(event, context.now)) {
      throw new Refusal('event-closed', 'This event no longer takes answers.');
    }
    await runTransactionWithTask(context, async (tx) => {
      const current = (await read(ref('events', eventId), tx)) ?? event;
      const nudgedAt = getRecentNudgeTime(current, context.now) ?? context.now;
      tx.update(ref('events', eventId), { nudgedAt });
      return [notifyUnansweredStep(eventId)];
    });
  },
);

export const sendEventReminders = sweep({
  schedule: 'every 60 minutes',
  // Three runs see each event, so one that fails costs no reminder.
  due: (now) =>
    collection('events')
      .where('start', '>', later(now, dayMs - 3 * hourMs))
      .where('start', '<=', later(now, dayMs)),
  async settle(context, event) {
    const team = event.status === 'scheduled' && (await read(ref('teams', event.teamId)));
    if (!team) return;
    const arrival = formatArrival(event);
    await notify(context, team.guardianIds, {
      key: `event-reminder/${event.id}/${+event.start}`,
      topic: 'reminders',
      title: `${team.name}: coming up`,
      body: [formatEventSummary(event), event.location, arrival && `Arrive by ${arrival}`]
        .filter(Boolean)
        .join(' · '),
      path: pathTo('Event', event.id),
      aboutIds: [team.id],
    });
  },
});
