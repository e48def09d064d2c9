import type { Child } from '../../data/family/records';
import type { Team } from '../../data/teams/records';
import { listAdultIds } from '../../domain/teams/roster';
import type { Context } from '../core/context';
import { readByIds } from '../core/store';
import { defineStep } from '../core/tasks';
import { syncTeamConversations } from '../messages/teamConversations';
import { recordClient } from '../money/clients';
import { readTeam } from './access';
import { pruneSchedule } from './schedule/prune';
import { deleteTeamNotices } from './teamNotices';

interface MembershipChange {
  teamId: string;
  /** The players who joined, changed or left. Omit after a staff change, which affects them all. */
  childIds?: string[];
  /** The adults who lost access. */
  departedIds?: string[];
}

/** Records the families of those `childIds` who are on `team` as clients of its head coach. */
async function recordFamilies(context: Context, team: Team, childIds: string[]): Promise<void> {
  if (team.archivedAt) return;
  const playerIds = childIds.filter((id) => team.childIds.includes(id));
  const recordFamily = ({ id, parentId }: Child) =>
    recordClient(context, { proId: team.coachId, parentId, childIds: [id] });
  await Promise.all((await readByIds('children', playerIds)).map(recordFamily));
}

/** Updates a team's conversations, future events, clients and notices to its current members. */
export async function syncMembership(
  context: Context,
  { teamId, childIds, departedIds = [] }: MembershipChange,
): Promise<void> {
  const team = await readTeam(teamId);
  const formerMemberIds = departedIds.filter((id) => !listAdultIds(team).includes(id));
  await Promise.all([
    syncTeamConversations(context, teamId, childIds),
    pruneSchedule(context, teamId),
    deleteTeamNotices(teamId, formerMemberIds),
  ]);
  await recordFamilies(context, team, childIds ?? []);
}

export const syncMembershipStep = defineStep('syncMembership', syncMembership);
