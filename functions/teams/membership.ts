/** Every way that a child comes onto a team, changes on it or leaves it. */
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import { medicalNotesPath, type RosterEntry, type Team } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { folded } from '../../domain/words';
import type { Context } from '../core/context';
import { db, notFound, read, readAll, ref } from '../core/store';
import { syncTeamConversations } from '../messages/teamConversations';
import { recordClient } from '../money/clients';
import { readTeam } from './access';
import { activateChildren, buildRosterCopy, type JoiningChild } from './activation';
import { emptyFamilyFields } from './players';
import { queryChildEntries, queryPlayers } from './queries';
import { pruneSchedule } from './schedule/prune';
import { deleteTeamNotices } from './teamNotices';

/**
 * Updates the conversations and future events of `teamId` to its current members. Idempotent.
 * Omit `changedChildIds` after a staff change, which affects every player's conversations.
 */
export async function syncMembership(
  context: Context,
  teamId: string,
  changedChildIds?: string[],
): Promise<void> {
  await Promise.all([
    syncTeamConversations(context, teamId, changedChildIds),
    pruneSchedule(context, teamId),
  ]);
}

/** Records the families of `children` as the head coach's clients, who can be invoiced. */
export async function recordFamilies(
  context: Context,
  team: Team,
  children: readonly Child[],
): Promise<void> {
  const recordFamily = ({ id, parentId }: Child) =>
    recordClient(context, { proId: team.coachId, parentId, childIds: [id] });
  if (!team.archivedAt) await Promise.all(children.map(recordFamily));
}

export async function syncJoinedChildren(
  context: Context,
  team: Team,
  children: readonly Child[],
): Promise<void> {
  await recordFamilies(context, team, children);
  const childIds = children.map(({ id }) => id);
  await syncMembership(context, team.id, childIds);
}

export async function joinRoster(
  context: Context,
  teamId: string,
  { id: childId }: Pick<Child, 'id'>,
  request: Pick<JoiningChild, 'isAddedByCoach' | 'requestedAt'>,
): Promise<void> {
  const joined = await db.runTransaction(async (tx) => {
    const team = await readTeam(teamId, tx);
    // Read again, so that a guardian who was just removed is not let in.
    const child = await read(ref('children', childId), tx);
    if (!child) throw notFound('child');
    await activateChildren(tx, team, [{ ...request, child }]);
    return { team, child };
  });
  await syncJoinedChildren(context, joined.team, [joined.child]);
}

/** The team's guardians without this player's, except those who have a sibling on it. */
async function getRemainingGuardianIds(tx: Transaction, team: Team, entry: RosterEntry) {
  const family = queryPlayers(team.id, 'active').where(
    'guardianIds',
    'array-contains-any',
    entry.guardianIds,
  );
  const siblings = (await readAll(family, tx)).filter((other) => other.id !== entry.id);
  const retainedIds = siblings.flatMap((sibling) => sibling.guardianIds);
  return team.guardianIds.filter(
    (id) => !entry.guardianIds.includes(id) || retainedIds.includes(id),
  );
}

/** Returns the users who lose access to `team` when its guardians become `guardianIds`. */
const getDepartingIds = (team: Team, guardianIds: string[]): string[] =>
  team.guardianIds.filter((id) => !guardianIds.includes(id) && !team.staffIds.includes(id));

async function readActiveEntry(tx: Transaction, teamId: string, childId: string) {
  const [entry] = await readAll(queryChildEntries(childId).where('teamId', '==', teamId), tx);
  return entry?.status === 'active' ? entry : undefined;
}

export async function leaveRoster(
  context: Context,
  teamId: string,
  childId: string,
  { isRequestedByFamily = false } = {},
): Promise<void> {
  const departedIds = await db.runTransaction(async (tx) => {
    const team = await readTeam(teamId, tx);
    const entry = await readActiveEntry(tx, teamId, childId);
    if (!entry) return [];
    const guardianIds = await getRemainingGuardianIds(tx, team, entry);
    const childIds = team.childIds.filter((id) => id !== childId);
    tx.update(ref('teams', teamId), { guardianIds, childIds, needsSync: true });
    const departure = isRequestedByFamily ? { coachId: team.coachId, leftAt: context.now } : null;
    tx.update(ref('rosters', entry.id), { ...emptyFamilyFields, status: 'removed', departure });
    tx.delete(ref(medicalNotesPath(teamId), childId));
    return getDepartingIds(team, guardianIds);
  });
  await Promise.all([
    syncMembership(context, teamId, [childId]),
    deleteTeamNotices(teamId, departedIds),
  ]);
}

/** True if the owning parent changed, or `contactName` contains a removed guardian's name. */
const isContactRemoved = (contactName: string, before: RosterEntry, after: Child) =>
  before.parentId !== after.parentId ||
  Object.entries(before.guardianNames).some(
    ([id, name]) => !after.guardianIds.includes(id) && folded(contactName).includes(folded(name)),
  );

/** Copies a child's current name and guardians to one team. */
export async function refreshRosterEntry(
  context: Context,
  teamId: string,
  childId: string,
): Promise<void> {
  const noteRef = ref(medicalNotesPath(teamId), childId);
  const current = await db.runTransaction(async (tx) => {
    const team = await readTeam(teamId, tx);
    const [entry, child, note] = await Promise.all([
      readActiveEntry(tx, teamId, childId),
      read(ref('children', childId), tx),
      read(noteRef, tx),
    ]);
    if (!entry || !child) return undefined;
    const copy = await buildRosterCopy(tx, child);
    if (isDeepStrictEqual(entry, { ...entry, ...copy })) return { team, child, departedIds: [] };
    const others = await getRemainingGuardianIds(tx, team, entry);
    const guardianIds = unique([...others, ...child.guardianIds]);
    tx.update(ref('teams', teamId), { guardianIds, needsSync: true });
    tx.update(ref('rosters', entry.id), copy);
    if (note && isContactRemoved(note.contactName, entry, child)) {
      tx.update(noteRef, { contactName: '', contactPhone: '' });
    }
    return { team, child, departedIds: getDepartingIds(team, guardianIds) };
  });
  if (!current) return;
  await deleteTeamNotices(teamId, current.departedIds);
  await syncJoinedChildren(context, current.team, [current.child]);
}
