import { pathTo } from '../../data/links';
import { medicalNotesPath, type Team } from '../../data/teams/records';
import { dayMs, later } from '../../domain/time';
import { counted } from '../../domain/words';
import type { Context } from '../core/context';
import { notify } from '../core/notify';
import { db, ref } from '../core/store';
import { saveTeamListing } from '../discover/teamListing';
import { syncTeamConversations } from '../messages/teamConversations';
import { readTeam } from './access';
import { revokeAllInvitations } from './invitations';
import { cancelFutureEvents } from './schedule/prune';

const getMemberIdsExceptCoach = (team: Team): string[] =>
  [...team.staffIds, ...team.guardianIds].filter((id) => id !== team.coachId);

/** Updates the listing and conversations of `teamId` from the team record. Idempotent. */
export async function syncTeamCopies(
  context: Context,
  teamId: string,
  { changedChildIds }: { changedChildIds?: string[] } = {},
): Promise<void> {
  const team = await readTeam(teamId);
  await Promise.all([
    saveTeamListing(context, team),
    syncTeamConversations(context, teamId, changedChildIds),
  ]);
}

/** Revokes invitations, cancels future events and deletes medical notes. History stays readable. */
export async function closeSeasonRecords(
  context: Context,
  team: Team,
  archivedAt: Date,
): Promise<void> {
  const [cancelledCount] = await Promise.all([
    cancelFutureEvents(context, team.id),
    revokeAllInvitations(team.id),
    db.recursiveDelete(db.collection(medicalNotesPath(team.id))),
    syncTeamCopies(context, team.id),
  ]);
  // Old notices are deleted, so a much later run would send this one a second time.
  if (context.now > later(archivedAt, dayMs)) return;
  const cancellation =
    cancelledCount > 0 ? `${counted(cancelledCount, 'upcoming event')} won’t take place. ` : '';
  await notify(context, getMemberIdsExceptCoach(team), {
    key: `team-archived/${team.id}/${archivedAt.toISOString()}`,
    topic: 'teams',
    title: `The season is over for ${team.name}`,
    body: `${cancellation}You can still read its results and announcements.`,
    path: pathTo('Team', team.id),
    aboutIds: [team.id],
  });
}

export async function archiveSeason(context: Context, team: Team): Promise<void> {
  const archivedAt = await db.runTransaction(async (tx) => {
    const at = (await readTeam(team.id, tx)).archivedAt ?? context.now;
    tx.update(ref('teams', team.id), { archivedAt: at, needsSync: true });
    return at;
  });
  await closeSeasonRecords(context, team, archivedAt);
}
