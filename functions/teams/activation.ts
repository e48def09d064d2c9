/** Puts children on a roster inside a transaction, so that a team's lists change with its entries. */
import type { Transaction } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import type { TaskStep } from '../../data/tasks';
import { medicalNotesPath, type RosterEntry, type Team } from '../../data/teams/records';
import { unique } from '../../domain/lists';
import { findUniqueMatch, getInitial } from '../../domain/teams/roster';
import { read, readAll, readByIds, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import { readTeam, requireRunning } from './access';
import { requireRosterCapacity } from './players';
import { queryChildEntries, queryInvitations, queryPlayers } from './queries';
import { mergeAttendanceStep } from './schedule/mergeAttendance';
import { syncMembershipStep } from './syncMembership';

export interface JoiningChild {
  child: Child;
  /** The player, added by name, whom the parent says this child is. */
  claimed?: RosterEntry;
  /** Supplies the details that the coach entered. */
  previousSeasonEntry?: RosterEntry;
  /** True if the family did not ask to join this team. */
  isAddedByCoach?: boolean;
  /** When the family last signed up with the coach or accepted an invitation, if known. */
  requestedAt?: Date;
}

/** What a roster keeps of a child's profile. */
export async function buildRosterCopy(child: Child, tx?: Transaction) {
  const { firstName, birthYear, parentId, guardianIds } = child;
  const guardians = await readByIds('users', guardianIds, tx);
  const guardianNames = Object.fromEntries(guardians.map(({ id, name }) => [id, name]));
  return { firstName, birthYear, parentId, guardianIds, guardianNames };
}

/** A player added by name who is plainly this child, and whom no other family was invited for. */
async function findMatchingEntry(
  namedPlayers: RosterEntry[],
  entry: RosterEntry,
  tx?: Transaction,
) {
  const match = findUniqueMatch(namedPlayers, entry);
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
async function findMedicalNote(
  team: Team,
  { child, isAddedByCoach }: JoiningChild,
  entries: RosterEntry[],
  tx?: Transaction,
) {
  const readNote = async ({ teamId }: RosterEntry) => {
    const note = await read(ref(medicalNotesPath(teamId), child.id), tx);
    if (!note || !isAddedByCoach) return note;
    return (await readTeam(teamId)).staffIds.includes(team.coachId) ? note : undefined;
  };
  const notes = await Promise.all(
    entries.filter(({ status }) => status === 'active').map(readNote),
  );
  return notes.find((note) => note !== undefined);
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

/** `entries` are the child's on every team. */
async function readChildRecords(team: Team, joining: JoiningChild, tx?: Transaction) {
  const [entries, copy] = await Promise.all([
    readAll(queryChildEntries(joining.child.id), tx),
    buildRosterCopy(joining.child, tx),
  ]);
  return { joining, entries, copy, note: await findMedicalNote(team, joining, entries, tx) };
}

/** `namedPlayers` are the team's players whom no family has claimed. */
async function planActivation(
  team: Team,
  { joining, entries, copy, note }: Awaited<ReturnType<typeof readChildRecords>>,
  namedPlayers: RosterEntry[],
  tx?: Transaction,
) {
  const { child, claimed, previousSeasonEntry } = joining;
  const teamId = team.id;
  const earlier = entries.find((entry) => entry.teamId === teamId);
  const isOnTeam = earlier?.status === 'active';
  const supersededIds = isOnTeam ? [] : checkDepartures(team, entries, joining);
  // A child's profile has no last name. The parent's stands in until the coach corrects it.
  const [, ...parentLastNames] = (copy.guardianNames[child.parentId] ?? '').split(/\s+/);
  const own: RosterEntry = {
    id: `${teamId}_${child.id}`,
    lastInitial: previousSeasonEntry?.lastInitial ?? getInitial(parentLastNames.at(-1) ?? ''),
    jersey: previousSeasonEntry?.jersey ?? '',
    enteredFirstName: previousSeasonEntry?.enteredFirstName ?? '',
    ...earlier,
    ...copy,
    teamId,
    childId: child.id,
    status: 'active',
    departure: null,
  };
  const named = claimed ?? (isOnTeam ? undefined : await findMatchingEntry(namedPlayers, own, tx));
  return { child, own, earlier, named, note, isOnTeam, supersededIds };
}

/** Refuses unless the roster can take all of `joiningChildren`. Writes nothing. */
export async function planActivations(
  team: Team,
  joiningChildren: readonly JoiningChild[],
  tx?: Transaction,
) {
  requireRunning(team);
  const [namedPlayers, ...recordsByChild] = await Promise.all([
    readAll(queryPlayers(team.id, 'invited'), tx),
    ...joiningChildren.map((joining) => readChildRecords(team, joining, tx)),
  ]);
  const plans = await waitForAll(
    recordsByChild.map((records) => planActivation(team, records, namedPlayers, tx)),
  );
  const addedCount = plans.filter((plan) => !plan.isOnTeam && !plan.named).length;
  requireRosterCapacity(team.childIds.length + namedPlayers.length, addedCount);
  return plans;
}

/**
 * Returns the steps that must follow the commit.
 * Reads, then writes: the transaction's own reads must come before this.
 */
export async function activateChildren(
  tx: Transaction,
  team: Team,
  joiningChildren: readonly JoiningChild[],
): Promise<TaskStep[]> {
  const plans = await planActivations(team, joiningChildren, tx);
  const claimedIds = new Set<string>();
  const mergeSteps: TaskStep[] = [];
  for (const { child, own, earlier, named, note, isOnTeam, supersededIds } of plans) {
    for (const id of supersededIds) tx.update(ref('rosters', id), { departure: null });
    if (named && !claimedIds.has(named.id)) {
      claimedIds.add(named.id);
      const [id, duplicateId] = isOnTeam ? [own.id, named.id] : [named.id, own.id];
      const lastInitial = named.lastInitial || own.lastInitial;
      const jersey = named.jersey || own.jersey;
      tx.set(ref('rosters', id), {
        ...own,
        lastInitial,
        jersey,
        enteredFirstName: named.firstName,
      });
      if (earlier) {
        tx.delete(ref('rosters', duplicateId));
        mergeSteps.push(mergeAttendanceStep({ teamId: team.id, childId: child.id, duplicateId }));
      }
    } else {
      tx.set(ref('rosters', own.id), own);
    }
    if (note && !isOnTeam) tx.set(ref(medicalNotesPath(team.id), note.id), note);
  }
  const children = joiningChildren.map((joining) => joining.child);
  const childIds = children.map((child) => child.id);
  tx.update(ref('teams', team.id), {
    childIds: unique([...team.childIds, ...childIds]),
    guardianIds: unique([...team.guardianIds, ...children.flatMap((child) => child.guardianIds)]),
  });
  return [...mergeSteps, syncMembershipStep({ teamId: team.id, childIds })];
}
