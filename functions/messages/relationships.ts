/** The users whom a user already deals with. There is no directory: nobody else is discoverable. */
import type { User } from '../../data/account/records';
import type { MemberRole } from '../../data/messages/records';
import type { Team } from '../../data/teams/records';
import { grouped } from '../../domain/lists';
import { collection, readAll, readByIds } from '../core/store';
import { buildChildParticipants, readActiveTeams } from './childConversations';
import { buildParticipants, type Participant } from './saveConversation';

const maxClientCount = 1000;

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
  const playersByTeam = teams.map(async (team) => {
    const childIds = team.childIds.filter((id) => !target || id === target.child?.childId);
    const participants = buildChildParticipants(await readByIds('children', childIds), permission);
    return buildRelationships(ownRole, participants, `Player, ${team.name}`);
  });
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
  const query = collection('clients').where(ownField, '==', userId).limit(maxClientCount);
  const clients = await readAll(target ? query.where(otherField, '==', target.id) : query);
  return clients.map((client) => client[otherField]);
}

/** Returns `[target.id]` if they signed up for a program of `organizerId`, even if not accepted. */
async function readRegistrantIds(organizerId: string, target?: User) {
  if (!target) return [];
  const query = collection('registrations')
    .where('organizerId', '==', organizerId)
    .where('parentId', '==', target.id);
  return (await readAll(query.limit(1))).map(({ parentId }) => parentId);
}

async function readAdultRelationships(userId: string, target?: User) {
  const [joinedTeams, coachedTeams, children, proIds, clientIds, registrantIds] = await Promise.all(
    [
      readActiveTeams('guardianIds', userId),
      readActiveTeams('staffIds', userId),
      readAll(collection('children').where('guardianIds', 'array-contains', userId)),
      readClientPartyIds('parentId', userId, target),
      readClientPartyIds('proId', userId, target),
      readRegistrantIds(userId, target),
    ],
  );
  const guardianIds = children.flatMap((child) => child.guardianIds);
  return [
    ...buildRelationships('family', buildParticipants('family', guardianIds), 'Your family'),
    ...joinedTeams.flatMap((team) => [
      ...listStaff('family', team),
      ...listParents('family', team),
    ]),
    ...buildRelationships('family', buildParticipants('pro', proIds), 'Works with your family'),
    ...coachedTeams.flatMap((team) => [...listStaff('pro', team), ...listParents('pro', team)]),
    ...buildRelationships('pro', buildParticipants('family', clientIds), 'Client'),
    ...buildRelationships('pro', buildParticipants('family', registrantIds), 'Signed up'),
    ...(await readPlayers('pro', coachedTeams, target)),
  ];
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
    : await readAdultRelationships(user.id, target);
  const matches = relationships.filter(
    ({ userId }) => userId !== user.id && (!target || userId === target.id),
  );
  return [...grouped(matches, ({ userId }) => userId).values()].flatMap(mergeRelationships);
}
