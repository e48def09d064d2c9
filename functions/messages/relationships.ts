/** The users whom a user already deals with. There is no directory: nobody else is discoverable. */
import { Filter } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import type { MemberRole } from '../../data/messages/records';
import { getClientId } from '../../data/money/records';
import type { Team } from '../../data/teams/records';
import { grouped } from '../../domain/lists';
import { collection, readAll, readByIds } from '../core/store';
import { queryGuardedChildren } from '../family/guardianship';
import { buildChildParticipants, readActiveTeams } from './childConversations';
import { buildParticipants, type Participant } from './saveConversation';

/** The other user's role in a conversation with the caller, and the caller's `ownRole`. */
export interface Relationship extends Participant {
  ownRole: MemberRole;
  description: string;
}

const buildRelationships = (
  ownRole: MemberRole,
  participants: Participant[],
  description: string,
): Relationship[] => participants.map((participant) => ({ ...participant, ownRole, description }));

const listStaff = (ownRole: MemberRole, team: Team) =>
  buildRelationships(ownRole, buildParticipants('pro', team.staffIds), `Coach, ${team.name}`);

const listParents = (ownRole: MemberRole, team: Team) =>
  buildRelationships(
    ownRole,
    buildParticipants('family', team.guardianIds),
    `Parent, ${team.name}`,
  );

async function readPlayers(ownRole: MemberRole, teams: Team[], target?: User) {
  const permission = ownRole === 'child' ? 'msgTeammates' : 'msgCoaches';
  async function readParticipants({ childIds }: Team): Promise<Participant[]> {
    if (!target) return buildChildParticipants(await readByIds('children', childIds), permission);
    const { id, child } = target;
    const isPermittedPlayer = child?.permissions[permission] && childIds.includes(child.childId);
    return buildParticipants('child', isPermittedPlayer ? [id] : []);
  }
  const playersByTeam = teams.map(async (team) =>
    buildRelationships(ownRole, await readParticipants(team), `Player, ${team.name}`),
  );
  return (await Promise.all(playersByTeam)).flat();
}

async function readChildRelationships(
  { childId, permissions }: NonNullable<User['child']>,
  target?: User,
) {
  const teams = await readActiveTeams('childIds', childId);
  return [
    ...(permissions.msgCoaches ? teams.flatMap((team) => listStaff('child', team)) : []),
    ...(permissions.msgTeammates ? await readPlayers('child', teams, target) : []),
  ];
}

/** Returns the other party's id from each client record whose `ownField` is `userId`. */
async function readClientPartyIds(ownField: 'proId' | 'parentId', userId: string, target?: User) {
  const otherField = ownField === 'proId' ? 'parentId' : 'proId';
  const getId = (otherId: string) =>
    ownField === 'proId' ? getClientId(userId, otherId) : getClientId(otherId, userId);
  const clients = target
    ? await readByIds('clients', [getId(target.id)])
    : await readAll(collection('clients').where(ownField, '==', userId));
  return clients.map((client) => client[otherField]);
}

/** A user who signed up for a program of `organizerId` is related, even if not accepted. */
async function readRegistrantRelationships(organizerId: string, target: User) {
  const query = collection('registrations')
    .where('organizerId', '==', organizerId)
    .where('parentId', '==', target.id);
  const parentIds = (await readAll(query.limit(1))).map(({ parentId }) => parentId);
  return buildRelationships('pro', buildParticipants('family', parentIds), 'Signed up');
}

async function readAdultTeams(userId: string): Promise<Team[]> {
  const isMember = Filter.or(
    Filter.where('guardianIds', 'array-contains', userId),
    Filter.where('staffIds', 'array-contains', userId),
  );
  return (await readAll(collection('teams').where(isMember))).filter((team) => !team.archivedAt);
}

/** The adults whom `userId` knows other than through a team. */
async function readRelativesAndClients(userId: string, target?: User) {
  const [children, proIds, clientIds] = await Promise.all([
    readAll(queryGuardedChildren(userId)),
    readClientPartyIds('parentId', userId, target),
    readClientPartyIds('proId', userId, target),
  ]);
  return { guardianIds: children.flatMap((child) => child.guardianIds), proIds, clientIds };
}

async function readAdultRelationships({ id, role }: User, target?: User) {
  const [teams, { guardianIds, proIds, clientIds }] = await Promise.all([
    readAdultTeams(id),
    target?.child
      ? { guardianIds: [], proIds: [], clientIds: [] }
      : readRelativesAndClients(id, target),
  ]);
  const joinedTeams = teams.filter((team) => team.guardianIds.includes(id));
  const coachedTeams = teams.filter((team) => team.staffIds.includes(id));
  const relationships = [
    ...buildRelationships('family', buildParticipants('family', guardianIds), 'Your family'),
    ...joinedTeams.flatMap((team) => [
      ...listStaff('family', team),
      ...listParents('family', team),
    ]),
    ...buildRelationships('family', buildParticipants('pro', proIds), 'Works with your family'),
    ...coachedTeams.flatMap((team) => [...listStaff('pro', team), ...listParents('pro', team)]),
    ...buildRelationships('pro', buildParticipants('family', clientIds), 'Client'),
    ...(await readPlayers('pro', coachedTeams, target)),
  ];
  const mayBeRegistrant =
    target && role === 'coach' && !relationships.some(({ userId }) => userId === target.id);
  return mayBeRegistrant ? readRegistrantRelationships(id, target) : relationships;
}

/** Merges the relationships with one user. On each side the `family` role takes precedence. */
function mergeRelationships([first, ...others]: Relationship[]): Relationship[] {
  if (!first) return [];
  const pickRole = (side: 'role' | 'ownRole') =>
    others.some((relationship) => relationship[side] === 'family') ? 'family' : first[side];
  return [{ ...first, role: pickRole('role'), ownRole: pickRole('ownRole') }];
}

/** Returns one relationship per related user. With `target`, reads only that user's. */
export async function readRelationships(user: User, target?: User): Promise<Relationship[]> {
  const relationships = user.child
    ? await readChildRelationships(user.child, target)
    : await readAdultRelationships(user, target);
  const matches = relationships.filter(
    ({ userId }) => userId !== user.id && (!target || userId === target.id),
  );
  return [...grouped(matches, ({ userId }) => userId).values()].flatMap(mergeRelationships);
}
