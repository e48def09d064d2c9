import type { Context } from '../core/context';
import { sweep } from '../core/job';
import { retryOnConflict } from '../core/retryOnConflict';
import { collection, readAll, readByIds, ref } from '../core/store';
import { saveTeamListing } from '../discover/teamListing';
import { recordFamilies, syncMembership } from './membership';
import { queryPlayers } from './queries';
import { closeSeasonRecords } from './seasons';

async function syncTeam(context: Context, teamId: string): Promise<void> {
  const snapshot = await ref('teams', teamId).get();
  const team = snapshot.data();
  if (!team) return;
  const entries = await readAll(queryPlayers(teamId, 'active', 'removed'));
  const currentAndRemovedChildIds = entries.flatMap(({ childId }) => childId ?? []);
  await syncMembership(context, teamId, currentAndRemovedChildIds);
  if (team.archivedAt) {
    await closeSeasonRecords(context, team, team.archivedAt);
  } else {
    await recordFamilies(context, team, await readByIds('children', team.childIds));
    await saveTeamListing(context, team);
  }
  await snapshot.ref.update({ needsSync: false }, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Repeats the steps that follow a membership or season change. If a call stops after its
 * transaction, nobody can retry it: a removed player is already gone from the roster.
 */
export const syncChangedTeams = sweep({
  schedule: 'every 15 minutes',
  due: () => collection('teams').where('needsSync', '==', true),
  settle: (context, { id }) => retryOnConflict(() => syncTeam(context, id)),
});
