import { pathTo } from '../../../data/links';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { listAdultIds } from '../../../domain/teams/roster';
import { formatEventStart } from '../../../domain/teams/schedule/eventLabels';
import { formatResult } from '../../../domain/teams/schedule/results';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { dayMs, later } from '../../../domain/time';
import { counted } from '../../../domain/words';
import type { CallContext } from '../../core/context';
import { notify, type NoticeDraft } from '../../core/notify';
import { defineStep } from '../../core/tasks';
import { readTeam } from '../access';

const resultNoticeWindowMs = 2 * dayMs;

export interface TeamNotice extends Pick<NoticeDraft, 'key' | 'title' | 'body' | 'path'> {
  teamId: string;
  /** The user who made the change, and who is not notified of it. */
  actorId: string;
}

/** `Game vs. Comets, Sat, Mar 13 at 9:00 AM Central`. */
export const formatEventSummary = (event: TeamEvent): string =>
  `${formatEventTitle(event)}, ${formatEventStart(event)}`;

export const notifyTeamStep = defineStep(
  'notifyTeam',
  async (context, { teamId, actorId, title, ...notice }: TeamNotice) => {
    const team = await readTeam(teamId);
    const userIds = listAdultIds(team).filter((uid) => uid !== actorId);
    await notify(context, userIds, {
      ...notice,
      topic: 'teams',
      title: `${team.name}: ${title}`,
      aboutIds: [teamId],
    });
  },
);

/** Returns one notice for the result of a recent `event`, or none. */
export function listResultNotices({ caller, now }: CallContext, event: TeamEvent): TeamNotice[] {
  const { id, teamId, result, end } = event;
  if (!result || now > later(end, resultNoticeWindowMs)) return [];
  return [
    {
      teamId,
      actorId: caller.id,
      key: `event-result/${id}/${result.us}-${result.them}`,
      title: formatResult(result).toLowerCase(),
      body: formatEventSummary(event),
      path: pathTo('Event', id),
    },
  ];
}

/** Returns one notice for all of `events` that have not ended, or none. */
export function listRevisionNotices(
  { caller, now }: CallContext,
  title: string,
  events: readonly TeamEvent[],
): TeamNotice[] {
  const [first, ...rest] = events.filter((event) => event.end > now);
  if (!first) return [];
  const others = rest.length > 0 ? `, and ${counted(rest.length, 'more event')} after it` : '';
  return [
    {
      teamId: first.teamId,
      actorId: caller.id,
      key: `event/${first.id}/${first.sequence}`,
      title,
      body: `${formatEventSummary(first)}${others}. ${first.lastChange}`.trim(),
      path: pathTo('Event', first.id),
    },
  ];
}
