import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../data/refusal';
import { teamFields, type TeamFields } from '../../data/teams/calls';
import type { Team } from '../../data/teams/records';
import { findZipPlace } from '../../domain/zips';
import { requireGoodStanding, requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { db, notFound, read, ref } from '../core/store';
import { commitWithTask, runTransactionWithTask } from '../core/tasks';
import { readTeam, requireCoach, requireRunning } from './access';
import { copyRoster, requireCanCopyRoster } from './copyRoster';
import { queryStaffedTeams } from './queries';
import { archiveSeason, syncTeamCopiesStep } from './seasons';

const maxRunningTeams = 30;
const coaches = { roles: ['coach'], limit: { perHour: 120 } } as const;

async function requireTeamQuota(tx: Transaction, coachId: string): Promise<void> {
  const running = queryStaffedTeams(coachId).where('archivedAt', '==', null);
  if ((await tx.get(running.count())).data().count >= maxRunningTeams) {
    const sentence = `You can run up to ${maxRunningTeams} teams. Archive a finished season first.`;
    throw new Refusal('too-many-teams', sentence);
  }
}

const buildTeam = ({ caller, now }: CallContext, teamId: string, fields: TeamFields): Team => ({
  ...fields,
  id: teamId,
  listingId: `team-${teamId}`,
  coachId: caller.id,
  staffIds: [caller.id],
  staffNames: { [caller.id]: caller.name },
  guardianIds: [],
  childIds: [],
  seasonRecord: null,
  createdAt: now,
  archivedAt: null,
});

/** A form that was edited after a lost reply reuses its id; succeeding would drop the edits. */
function requireSameTeam(stored: Team, requested: Team): void {
  if (stored.coachId !== requested.coachId) throw notFound('team');
  if (teamFields.keyof().options.every((field) => stored[field] === requested[field])) return;
  const sentence = `${stored.name} was created before your last edits. Open the team to change it.`;
  throw new Refusal('already-created', sentence);
}

/** Creates `team`, with its listing and conversations, unless the caller already has. */
async function insertTeam(context: CallContext, team: Team): Promise<void> {
  const { caller } = context;
  // The team's listing needs a known ZIP code, and the rules accept any five digits.
  if (!(await findZipPlace(caller.zip))) {
    const sentence = `We can’t find your ZIP code, ${caller.zip}. Correct it in your profile first.`;
    throw new Refusal('unknown-zip', sentence);
  }
  await runTransactionWithTask(context, async (tx) => {
    const storedTeam = await read(ref('teams', team.id), tx);
    if (storedTeam) {
      requireSameTeam(storedTeam, team);
      return [];
    }
    await requireTeamQuota(tx, caller.id);
    tx.create(ref('teams', team.id), team);
    return [syncTeamCopiesStep(team.id)];
  });
}

/** A coach may set a team up while their check is pending; inviting waits until it is clear. */
export const createTeam = handler('createTeam', coaches, async (context, { teamId, ...fields }) => {
  await requireNotBarred(context);
  await insertTeam(context, buildTeam(context, teamId, fields));
});

export const startSeason = handler(
  'startSeason',
  { roles: ['coach'], limit: { perHour: 60 } },
  async (context, { teamId, sourceTeamId, playerIds, name, season }) => {
    const { sport, timeZone } = await requireCoach(context, sourceTeamId);
    await requireGoodStanding(context);
    const team = buildTeam(context, teamId, { name, season, sport, timeZone });
    // Checked before `insertTeam`, so that a refusal leaves no empty team.
    const isNewTeam = !(await read(ref('teams', teamId)));
    if (isNewTeam) await requireCanCopyRoster(team, sourceTeamId, playerIds);
    await insertTeam(context, team);
    await copyRoster(context, await readTeam(teamId), sourceTeamId, playerIds);
  },
);

export const updateTeam = handler('updateTeam', coaches, async (context, { teamId, ...fields }) => {
  requireRunning(await requireCoach(context, teamId));
  const batch = db.batch().update(ref('teams', teamId), fields);
  await commitWithTask(context, batch, [syncTeamCopiesStep(teamId)]);
});

export const archiveTeam = handler('archiveTeam', coaches, async (context, { teamId }) =>
  archiveSeason(context, await requireCoach(context, teamId)),
);

export const reopenTeam = handler('reopenTeam', coaches, (context, { teamId }) =>
  runTransactionWithTask(context, async (tx) => {
    const team = await requireCoach(context, teamId, tx);
    if (!team.archivedAt) return [];
    await requireTeamQuota(tx, team.coachId);
    tx.update(ref('teams', teamId), { archivedAt: null });
    return [syncTeamCopiesStep(teamId)];
  }),
);
