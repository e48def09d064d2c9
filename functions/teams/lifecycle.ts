import { FieldPath } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import { medicalNotesPath, type RosterEntry, type Team } from '../../data/teams/records';
import { standingOf } from '../../domain/account/standing';
import { formatPlayerName } from '../../domain/teams/roster';
import { readAuthEmail } from '../account/privacy/authAccounts';
import { attemptEach } from '../core/attemptEach';
import type { Context } from '../core/context';
import type { Lifecycle } from '../core/lifecycle';
import { collection, db, deleteByQuery, read, readAll, ref } from '../core/store';
import { readTeam } from './access';
import { leaveRoster, refreshRosterEntry } from './membership';
import { queryInvitations, queryChildEntries, queryPlayers, queryStaffedTeams } from './queries';
import { archiveSeason } from './seasons';
import { leaveStaff } from './staff';

function syncStaffName({ id, name }: User): Promise<void> {
  return db.runTransaction(async (tx) => {
    const teams = await readAll(queryStaffedTeams(id), tx);
    for (const team of teams.filter(({ staffNames }) => staffNames[id] !== name)) {
      tx.update(ref('teams', team.id), new FieldPath('staffNames', id), name);
    }
  });
}

/** Refreshes every roster entry that lists `guardianId` as a guardian. */
async function syncGuardianEntries(context: Context, guardianId: string): Promise<void> {
  const entries = collection('rosters').where('guardianIds', 'array-contains', guardianId);
  for (const { teamId, childId } of await readAll(entries)) {
    if (childId) await refreshRosterEntry(context, teamId, childId);
  }
}

/** Archives `team` and deletes the records that only its head coach could manage. */
async function closeOrphanedTeam(context: Context, team: Team): Promise<void> {
  await archiveSeason(context, team);
  await deleteByQuery(queryInvitations(team.id));
  await deleteByQuery(queryPlayers(team.id, 'invited'));
}

async function exportRosterEntry(entry: RosterEntry, childId: string) {
  const [team, note] = await Promise.all([
    readTeam(entry.teamId),
    read(ref(medicalNotesPath(entry.teamId), childId)),
  ]);
  return {
    team: team.name,
    season: team.season,
    listedAs: formatPlayerName(entry),
    jersey: entry.jersey,
    status: entry.status,
    emergencyContact: note?.contactName ?? '',
    emergencyPhone: note?.contactPhone ?? '',
    allergies: note?.allergies ?? '',
  };
}

export const teamsLifecycle: Lifecycle = {
  async userChanged(context, user) {
    if (user.role === 'coach') await syncStaffName(user);
    await syncGuardianEntries(context, user.id);
  },

  /** Archives the teams of a barred head coach, and removes a barred assistant from the staff. */
  async proChanged(context, pro) {
    if (standingOf(pro, context.now) !== 'barred') return;
    await attemptEach(await readAll(queryStaffedTeams(pro.id)), (team) =>
      team.coachId === pro.id ? archiveSeason(context, team) : leaveStaff(context, team.id, pro.id),
    );
  },

  async childChanged(context, child) {
    const entries = await readAll(queryChildEntries(child.id).where('status', '==', 'active'));
    await attemptEach(entries, ({ teamId }) => refreshRosterEntry(context, teamId, child.id));
  },

  async eraseChild(context, child) {
    for (const entry of await readAll(queryChildEntries(child.id))) {
      await leaveRoster(context, entry.teamId, child.id);
      await ref('rosters', entry.id).delete();
    }
  },

  async eraseUser(context, { id }) {
    await syncGuardianEntries(context, id);
    for (const team of await readAll(queryStaffedTeams(id))) {
      if (team.coachId === id) await closeOrphanedTeam(context, team);
      // Runs last, because a retry finds the team through `staffIds`.
      await leaveStaff(context, team.id, id);
    }
    const email = await readAuthEmail(id);
    if (email) await deleteByQuery(collection('invitations').where('email', '==', email));
    await deleteByQuery(collection('invitations').where('acceptedBy', '==', id));
  },

  async exportChild({ id }) {
    const entries = await readAll(queryChildEntries(id));
    return { teams: await Promise.all(entries.map((entry) => exportRosterEntry(entry, id))) };
  },

  async exportUser({ id }) {
    const teams = await readAll(queryStaffedTeams(id));
    return {
      teamsCoached: teams.map(({ name, season, sport, coachId, createdAt, archivedAt }) => ({
        name,
        season,
        sport,
        role: coachId === id ? 'Head coach' : 'Assistant coach',
        createdAt,
        archivedAt,
      })),
    };
  },
};
