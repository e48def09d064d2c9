import { pathTo } from '../../../data/links';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import {
  planScheduleImport,
  type EventChange,
} from '../../../domain/teams/import/schedule/planImport';
import { counted } from '../../../domain/words';
import type { CallContext } from '../../core/context';
import { handler } from '../../core/handler';
import { readAll } from '../../core/store';
import { requireStaff } from '../access';
import { listAttendanceSteps } from '../schedule/attendance';
import { requireCanEditSchedule, staffRoles } from '../schedule/eventAccess';
import { formatEventSummary, notifyTeamStep, type TeamNotice } from '../schedule/eventNotices';
import { queryTeamEvents } from '../schedule/eventStore';
import { listSeasonRecordSteps } from '../schedule/seasonRecord';
import { saveEvents } from './saveEvents';

const maxChangesInNotice = 3;

/** Returns one notice for `addedEvents` and `changes`, or none. Past events are left out of it. */
function listImportNotices(
  context: CallContext,
  team: Team,
  addedEvents: TeamEvent[],
  changes: EventChange[],
): TeamNotice[] {
  const upcomingAdded = addedEvents.filter(
    ({ end, status }) => end > context.now && status === 'scheduled',
  );
  const upcomingChanges = changes.filter(({ event }) => event.end > context.now);
  const firstEvent = upcomingAdded[0] ?? upcomingChanges[0]?.event;
  if (!firstEvent) return [];

  const lines = upcomingChanges
    .slice(0, maxChangesInNotice)
    .map(({ event, summary }) => `${formatEventSummary(event)}. ${summary}`);
  const unlistedCount = upcomingChanges.length - lines.length;
  if (unlistedCount > 0) lines.push(`${counted(unlistedCount, 'more event')} changed.`);
  if (upcomingAdded.length > 0) lines.push(`${counted(upcomingAdded.length, 'event')} added.`);
  return [
    {
      teamId: team.id,
      actorId: context.caller.id,
      key: `schedule-import/${firstEvent.id}/${firstEvent.sequence}`,
      title: 'schedule updated',
      body: lines.join('\n'),
      path: `${pathTo('Team', team.id)}?tab=schedule`,
    },
  ];
}

export const importSchedule = handler(
  'importSchedule',
  { roles: staffRoles, limit: { perHour: 30 } },
  async (context, { teamId, events, updateSimilar, tellFamilies }) => {
    const team = await requireStaff(context, teamId);
    await requireCanEditSchedule(context, team);

    const storedEvents = await readAll(queryTeamEvents(teamId));
    const options = { timeZone: team.timeZone, updateSimilar };
    const { plannedEvents } = planScheduleImport(events, storedEvents, options);
    return saveEvents(context, team, plannedEvents, (addedEvents, changes) => {
      const changedEvents = changes.map(({ event }) => event);
      const notices = tellFamilies ? listImportNotices(context, team, addedEvents, changes) : [];
      return [
        ...listAttendanceSteps(changedEvents),
        ...listSeasonRecordSteps(teamId, [...changedEvents, ...addedEvents]),
        ...notices.map(notifyTeamStep),
      ];
    });
  },
);
