import { pathTo } from '../../../data/links';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { formatEventStart } from '../../../domain/teams/schedule/eventLabels';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { counted } from '../../../domain/words';
import type { CallContext, Context } from '../../core/context';
import { notify, type NoticeDraft } from '../../core/notify';

/** `Game vs. Comets, Sat, Mar 13 at 9:00 AM Central`. */
export const formatEventSummary = (event: TeamEvent): string =>
  `${formatEventTitle(event)}, ${formatEventStart(event)}`;

/** Tells the team's adults, apart from whoever made the change. */
export const notifyTeam = (
  context: Context & Partial<CallContext>,
  team: Team,
  { title, ...notice }: Pick<NoticeDraft, 'key' | 'title' | 'body' | 'path'>,
): Promise<void> =>
  notify(
    context,
    [...team.guardianIds, ...team.staffIds].filter((uid) => uid !== context.caller?.id),
    { ...notice, topic: 'teams', title: `${team.name}: ${title}`, aboutIds: [team.id] },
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
