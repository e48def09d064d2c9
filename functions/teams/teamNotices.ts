import type { Child } from '../../data/family/records';
import { pathTo } from '../../data/links';
import type { Team } from '../../data/teams/records';
import { dayIn } from '../../domain/time';
import type { CallContext } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { collection, deleteByQuery } from '../core/store';

/** Notifies `userIds`, except the caller, at most once a day per key, so that a retry is silent. */
export function notifyOthers(
  context: CallContext,
  team: Team,
  userIds: string[],
  notice: Omit<NoticeDraft, 'topic'>,
): Promise<void> {
  const key = `${notice.key}/${team.id}/${dayIn(context.now, team.timeZone)}`;
  const otherIds = userIds.filter((id) => id !== context.caller.id);
  return notify(context, otherIds, { ...notice, key, topic: 'teams' });
}

export const notifyPlayerAdded = (context: CallContext, team: Team, child: Child): Promise<void> =>
  notifyOthers(context, team, child.guardianIds, {
    key: `player-added/${child.id}`,
    title: `${child.firstName} is on ${team.name}`,
    body: `${context.caller.name} added them for ${team.season}. Check their emergency details.`,
    path: pathTo('Team', team.id),
    aboutIds: [child.id, context.caller.id],
  });

/** Deletes the notices of `userIds` about `teamId`, which hold event times and locations. */
export async function deleteTeamNotices(teamId: string, userIds: readonly string[]): Promise<void> {
  const teamNotices = collection('notices').where('aboutIds', 'array-contains', teamId);
  await Promise.all(userIds.map((id) => deleteByQuery(teamNotices.where('userId', '==', id))));
}
