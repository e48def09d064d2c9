/**
 * Every way that a child changes on a team or leaves it. A function that takes `tx`
 * reads and then writes, and returns the steps that must follow the commit.
 */
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import type { TaskStep } from '../../data/tasks';
import { medicalNotesPath, type RosterEntry } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { listDepartingAdultIds } from '../../domain/teams/roster';
import { folded } from '../../domain/words';
import type { Context } from '../core/context';
import { read, readAll, ref } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { prepareMessagingRevocation } from '../messages/teamAccess';
import { readTeam, readTeamAndChild } from './access';
import { buildRosterCopy } from './activation';
import { emptyFamilyFields } from './players';
import { queryChildEntries, queryPlayers } from './queries';
import { syncMembershipStep } from './syncMembership';

/** The team's guardians without this player's, except those who have a sibling on it. */
async function getRemainingGuardianIds(tx: Transaction, entry: RosterEntry) {
  const familyQuery = queryPlayers(entry.teamId, 'active').where(
    'guardianIds',
    'array-contains-any',
    entry.guardianIds,
  );
  const [team, family] = await waitForAll([readTeam(entry.teamId, tx), readAll(familyQuery, tx)]);
  const siblings = family.filter((other) => other.id !== entry.id);
  const retainedIds = siblings.flatMap((sibling) => sibling.guardianIds);
  return team.guardianIds.filter(
    (id) => !entry.guardianIds.includes(id) || retainedIds.includes(id),
  );
}

/** Returns the entry of `childId` on `teamId`, whether active or removed. */
export async function readChildEntry(tx: Transaction, teamId: string, childId: string) {
  const [entry] = await readAll(queryChildEntries(childId).where('teamId', '==', teamId), tx);
  return entry;
}

/** Ends the family's access to the team and its conversations. Does nothing unless `entry` is active. */
export async function deactivateEntry(
  tx: Transaction,
  entry: RosterEntry,
  familyLeftAt: Date | null,
): Promise<TaskStep[]> {
  const { teamId, childId } = entry;
  if (entry.status !== 'active' || !childId) return [];
  const [team, guardianIds, revokeMessaging] = await waitForAll([
    readTeam(teamId, tx),
    getRemainingGuardianIds(tx, entry),
    prepareMessagingRevocation(tx, teamId, { childId }),
  ]);
  const members = { guardianIds, childIds: team.childIds.filter((id) => id !== childId) };
  const departure = familyLeftAt && { coachId: team.coachId, leftAt: familyLeftAt };
  tx.update(ref('teams', team.id), members);
  tx.update(ref('rosters', entry.id), { ...emptyFamilyFields, status: 'removed', departure });
  tx.delete(ref(medicalNotesPath(team.id), childId));
  const departedIds = listDepartingAdultIds(team, { ...team, ...members });
  return [
    syncMembershipStep({ teamId: team.id, childIds: [childId], departedIds }),
    ...revokeMessaging(departedIds),
  ];
}

export function leaveRoster(
  context: Context,
  teamId: string,
  childId: string,
  { isRequestedByFamily = false } = {},
): Promise<void> {
  return runTransactionWithTask(context, async (tx) => {
    const entry = await readChildEntry(tx, teamId, childId);
    return entry ? deactivateEntry(tx, entry, isRequestedByFamily ? context.now : null) : [];
  });
}

/** True if the owning parent changed, or `contactName` contains a removed guardian's name. */
const isContactRemoved = (contactName: string, before: RosterEntry, after: Child) =>
  before.parentId !== after.parentId ||
  Object.entries(before.guardianNames).some(
    ([id, name]) => !after.guardianIds.includes(id) && folded(contactName).includes(folded(name)),
  );

/** Copies a child's current name and guardians to one team. */
export function refreshRosterEntry(
  context: Context,
  teamId: string,
  childId: string,
): Promise<void> {
  const noteRef = ref(medicalNotesPath(teamId), childId);
  return runTransactionWithTask(context, async (tx) => {
    const [{ team, child }, note] = await Promise.all([
      readTeamAndChild(teamId, childId, tx),
      read(noteRef, tx),
    ]);
    const entry = await readChildEntry(tx, teamId, childId);
    if (entry?.status !== 'active' || !child) return [];
    const copy = await buildRosterCopy(child, tx);
    if (isDeepStrictEqual(entry, { ...entry, ...copy })) return [];
    const others = await getRemainingGuardianIds(tx, entry);
    const guardianIds = unique([...others, ...child.guardianIds]);
    const revokeMessaging = await prepareMessagingRevocation(tx, teamId);
    tx.update(ref('teams', teamId), { guardianIds });
    tx.update(ref('rosters', entry.id), copy);
    if (note && isContactRemoved(note.contactName, entry, child)) {
      tx.update(noteRef, { contactName: '', contactPhone: '' });
    }
    const departedIds = listDepartingAdultIds(team, { ...team, guardianIds });
    return [
      syncMembershipStep({ teamId, childIds: [childId], departedIds }),
      ...revokeMessaging(departedIds),
    ];
  });
}
