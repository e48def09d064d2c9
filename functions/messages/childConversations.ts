/** Direct conversations between a child and one teammate or one staff member. */
import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import type { MessagingPermission } from '../../data/messages/records';
import type { Team } from '../../data/teams/records';
import { collection, readAll, readByIds } from '../core/store';
import { buildParticipants, type ConversationSpec, type Participant } from './saveConversation';

/** Returns the unarchived teams whose array `field` contains `id`. */
export async function readActiveTeams(
  field: 'childIds' | 'guardianIds' | 'staffIds',
  id: string,
  tx?: Transaction,
): Promise<Team[]> {
  const teams = await readAll(collection('teams').where(field, 'array-contains', id), tx);
  return teams.filter((team) => !team.archivedAt);
}

/** True if one of `teams` has all of `childIds` as players, and `staffId`, if any, on its staff. */
export const hasSharedTeam = (teams: Team[], childIds: string[], staffId: string | null): boolean =>
  teams.some(
    (team) =>
      childIds.every((id) => team.childIds.includes(id)) &&
      (!staffId || team.staffIds.includes(staffId)),
  );

/** Returns a participant for each of `children` who has a login and `permission`. */
export function buildChildParticipants(
  children: Child[],
  permission: MessagingPermission,
): Participant[] {
  const loginIds = children
    .filter((child) => child.permissions[permission])
    .flatMap((child) => child.loginUserId ?? []);
  return buildParticipants('child', loginIds);
}

/**
 * `staffId` is null between teammates. Guardians are always members. The conversation is closed
 * while the two sides share no team, or a child lacks the login, the permission or an active guardian.
 */
export async function loadChildSpec(
  tx: Transaction | undefined,
  childIds: string[],
  staffId: string | null,
): Promise<ConversationSpec> {
  const permission = staffId ? 'msgCoaches' : 'msgTeammates';
  const [children, teams] = await Promise.all([
    readByIds('children', childIds, tx),
    childIds[0] ? readActiveTeams('childIds', childIds[0], tx) : [],
  ]);
  const sharesTeam = hasSharedTeam(teams, childIds, staffId);
  const childParticipants = buildChildParticipants(children, permission);
  const guardianIds = children.flatMap((child) => child.guardianIds);
  return {
    kind: 'direct',
    refId: staffId,
    permission,
    childIds,
    guardianIdsByChild: children.map((child) => child.guardianIds),
    isEnded: !sharesTeam || childParticipants.length < childIds.length,
    participants: [
      ...childParticipants,
      ...buildParticipants('guardian', guardianIds),
      ...buildParticipants('pro', staffId && sharesTeam ? [staffId] : []),
    ],
  };
}
