/** Puts children on a roster inside a transaction, so that a team's lists change with its entries. */
import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import { medicalNotesPath, type RosterEntry, type Team } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { getInitial, findUniqueMatch } from '../../domain/teams/roster';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { requireRunning } from './access';
import { requireRosterCapacity } from './players';
import { queryInvitations, queryChildEntries, queryPlayers } from './queries';

export interface JoiningChild {
  child: Child;
  /** The player, added by name, whom the parent says this child is. */
  claimed?: RosterEntry;
  /** Supplies the last initial and jersey. */
  previousSeasonEntry?: RosterEntry;
  /** True if the family did not ask to join this team. */
  isAddedByCoach?: boolean;
  /** When the family last signed up with the coach or accepted an invitation, if known. */
  requestedAt?: Date;
}

/** What a roster keeps of a child's profile. */
export async function buildRosterCopy(tx: Transaction, child: Child) {
  const { firstName, birthYear, parentId, guardianIds } = child;
  const guardians = await readByIds('users', guardianIds, tx);
  const guardianNames = Object.fromEntries(guardians.map(({ id, name }) => [id, name]));
  return { firstName, birthYear, parentId, guardianIds, guardianNames };
}

/** A player added by name who is plainly this child, and whom no other family was invited for. */
async function findMatchingEntry(tx: Transaction, entry: RosterEntry) {
  const match = findUniqueMatch(await readAll(queryPlayers(entry.teamId, 'invited'), tx), entry);
  if (!match) return undefined;
  const openInvitations = queryInvitations(entry.teamId)
    .where('playerIds', 'array-contains', match.id)
    .where('status', '==', 'sent');
  return (await readAll(openInvitations.limit(1), tx)).length === 0 ? match : undefined;
}

/**
 * Returns the child's note from another team, so that the parent writes it only once. A coach who
 * adds the child gets only a note that they can already read.
 */
async function findMedicalNote(tx: Transaction, team: Team, joining: JoiningChild) {
  const { child, isAddedByCoach } = joining;
  const running = collection('teams')
    .where('childIds', 'array-contains', child.id)
    .where('archivedAt', '==', null);
  for (const otherTeam of await readAll(running)) {
    if (isAddedByCoach && !otherTeam.staffIds.includes(team.coachId)) continue;
    const note = await read(ref(medicalNotesPath(otherTeam.id), child.id), tx);
    if (note) return note;
  }
  return undefined;
}

/**
 * Refuses if the family left a team of this coach after `requestedAt`. Otherwise returns the ids
 * of the `entries` on other teams whose `departure` the request supersedes.
 */
function checkDepartures(team: Team, entries: RosterEntry[], { child, requestedAt }: JoiningChild) {
  const supersededIds: string[] = [];
  for (const { id, teamId, departure } of entries) {
    if (departure?.coachId !== team.coachId) continue;
    if (!requestedAt || requestedAt < departure.leftAt) {
      const sentence = `${child.firstName}’s family left one of your teams, so only they can rejoin. Send them an invitation.`;
      throw new Refusal('family-left', sentence);
    }
    if (teamId !== team.id) supersededIds.push(id);
  }
  return supersededIds;
}

async function planActivation(tx: Transaction, team: Team, joining: JoiningChild) {
  const { child, claimed, previousSeasonEntry } = joining;
  const teamId = team.id;
  const [entries, copy, note] = await Promise.all([
    readAll(queryChildEntries(child.id), tx),
    buildRosterCopy(tx, child),
    findMedicalNote(tx, team, joining),
  ]);
  const earlier = entries.find((entry) => entry.teamId === teamId);
  const isOnTeam = earlier?.status === 'active';
  const supersededIds = isOnTeam ? [] : checkDepartures(team, entries, joining);
  // A child's profile has no last name. The parent's stands in until the coach corrects it.
  const [, ...parentLastNames] = (copy.guardianNames[child.parentId] ?? '').split(/\s+/);
  const own: RosterEntry = {
    id: `${teamId}_${child.id}`,
    lastInitial: previousSeasonEntry?.lastInitial ?? getInitial(parentLastNames.at(-1) ?? ''),
    jersey: previousSeasonEntry?.jersey ?? '',
    ...earlier,
    ...copy,
    teamId,
    childId: child.id,
    status: 'active',
    departure: null,
  };
  const named = claimed ?? (isOnTeam ? undefined : await findMatchingEntry(tx, own));
  return { own, named, note, isOnTeam, supersededIds };
}

/** Reads, then writes: the transaction's own reads must come before this. */
export async function activateChildren(
  tx: Transaction,
  team: Team,
  joiningChildren: readonly JoiningChild[],
): Promise<void> {
  requireRunning(team);
  const plans = await Promise.all(
    joiningChildren.map((joining) => planActivation(tx, team, joining)),
  );
  const addedCount = plans.filter((plan) => !plan.isOnTeam && !plan.named).length;
  await requireRosterCapacity(tx, team.id, addedCount);

  const claimedIds = new Set<string>();
  for (const { own, named, note, isOnTeam, supersededIds } of plans) {
    for (const id of supersededIds) tx.update(ref('rosters', id), { departure: null });
    if (named && !claimedIds.has(named.id)) {
      claimedIds.add(named.id);
      const [id, duplicateId] = isOnTeam ? [own.id, named.id] : [named.id, own.id];
      const lastInitial = named.lastInitial || own.lastInitial;
      tx.set(ref('rosters', id), { ...own, lastInitial, jersey: named.jersey || own.jersey });
      if (duplicateId !== id) tx.delete(ref('rosters', duplicateId));
    } else {
      tx.set(ref('rosters', own.id), own);
    }
    if (note && !isOnTeam) tx.set(ref(medicalNotesPath(team.id), note.id), note);
  }
  const children = joiningChildren.map((joining) => joining.child);
  tx.update(ref('teams', team.id), {
    childIds: unique([...team.childIds, ...children.map((child) => child.id)]),
    guardianIds: unique([...team.guardianIds, ...children.flatMap((child) => child.guardianIds)]),
    needsSync: true,
  });
}
