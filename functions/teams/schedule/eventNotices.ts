import { pathTo } from '../../../data/links';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { formatEventStart } from '../../../domain/teams/schedule/eventLabels';
import { eventTitle } from '../../../domain/teams/schedule/title';
import { counted } from '../../../domain/words';
import type { CallContext, Context } from '../../core/context';
import { notify, type NoticeDraft } from '../../core/notify';

/** `Game vs. Comets, Sat, Mar 13 at 9:00 AM Central`. */
export const formatEventSummary = (event: TeamEvent): string =>
  `${eventTitle(event)}, ${formatEventStart(event)}`;

/** Tells the team's adults, apart from whoever made the change. */
export const notifyTeam = (
  context: Context & Partial<CallContext>,
  team: Team,
  { title, ...notice }: Pick<NoticeDraft, 'key' | 'title' | 'body' | 'path'>,
): Promise<void> =>
  notify(
    context,
    [...team.guardianIds, ...team.staffIds].filter((uid) => uid !== context.caller?.id),
    { ...notice, topic: 'teams', title: `${team.name}: ${title}`, aboutIds: [] },
  );

/** One notice for an event and any that changed with it. Nobody needs news of the past. */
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

/** Tells a few people of a change that this very call made to a ride or a duty. */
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
    },
  );
