import { pathTo } from '../../../data/links';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { listAdultIds } from '../../../domain/teams/roster';
import { formatEventStart } from '../../../domain/teams/schedule/eventLabels';
import { formatResult } from '../../../domain/teams/schedule/results';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { dayMs, later } from '../../../domain/time';
import { counted } from '../../../domain/words';
import type { CallContext, Context } from '../../core/context';
import { notify, type NoticeDraft } from '../../core/notify';
import { read, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { readTeam } from '../access';

const resultNoticeWindowMs = 2 * dayMs;

/** `Game vs. Comets, Sat, Mar 13 at 9:00 AM Central`. */
export const formatEventSummary = (event: TeamEvent): string =>
  `${formatEventTitle(event)}, ${formatEventStart(event)}`;

/** Notifies the team's adults, except `actorId`, who made the change. */
export const notifyTeam = (
  context: Context & Partial<CallContext>,
  team: Team,
  { title, ...notice }: Pick<NoticeDraft, 'key' | 'title' | 'body' | 'path'>,
  actorId = context.caller?.id,
): Promise<void> =>
  notify(
    context,
    listAdultIds(team).filter((uid) => uid !== actorId),
    { ...notice, topic: 'teams', title: `${team.name}: ${title}`, aboutIds: [team.id] },
  );

export const notifyResultStep = defineStep(
  'notifyResult',
  async (context, { eventId, actorId }: { eventId: string; actorId: string }) => {
    const event = await read(ref('events', eventId));
    if (!event?.result || context.now > later(event.end, resultNoticeWindowMs)) return;
    const notice = {
      key: `event-result/${eventId}/${event.result.us}-${event.result.them}`,
      title: formatResult(event.result).toLowerCase(),
      body: formatEventSummary(event),
      path: pathTo('Event', eventId),
    };
    await notifyTeam(context, await readTeam(event.teamId), notice, actorId);
  },
);

/** Sends one notice for all of `events` that have not ended. */
export async function notifyEventRevision(
  context: CallContext,
  team: Team,
  title: string,
  events: readonly TeamEvent[],
): Promise<void> {
  const [first, ...rest] = events.filter((event) => event.end > context.now);
  if (!first) return;
  const others = rest.length > 0 ? `, and ${counted(rest.length, 'more event')} after it` : '';
  await notifyTeam(context, team, {
    key: `event/${first.id}/${first.sequence}`,
    title,
    body: `${formatEventSummary(first)}${others}. ${first.lastChange}`.trim(),
    path: pathTo('Event', first.id),
  });
}

/** Notifies `userIds` of a ride or duty change. Call it only after a write that changed `event`. */
export const notifyParticipants = (
  context: Context & Partial<CallContext>,
  event: TeamEvent,
  userIds: readonly string[],
  notice: Pick<NoticeDraft, 'title' | 'aboutIds'>,
): Promise<void> =>
  notify(
    context,
    userIds.filter((uid) => uid !== context.caller?.id),
    {
      ...notice,
      key: `event-involvement/${event.id}/${notice.aboutIds.join()}/${notice.title}/${+context.now}`,
      topic: 'teams',
      body: formatEventSummary(event),
      path: pathTo('Event', event.id),
      aboutIds: [...notice.aboutIds, event.teamId],
    },
  );
