import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../data/refusal';
import type { TeamFields } from '../../data/teams/calls';
import { findZipPlace } from '../../domain/zips';
import { requireGoodStanding, requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { db, notFound, read, ref } from '../core/store';
import { commitWithTask, runTransactionWithTask } from '../core/tasks';
import { readTeam, requireCoach, requireRunning } from './access';
import { copyRoster } from './copyRoster';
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

/** Creates `teamId`, with its listing and conversations, unless the caller already has. */
async function insertTeam(context: CallContext, teamId: string, fields: TeamFields) {
  const { caller, now } = context;
  // The team's listing needs a known ZIP code, and the rules accept any five digits.
  if (!(await findZipPlace(caller.zip))) {
    const sentence = `We can’t find your ZIP code, ${caller.zip}. Correct it in your profile first.`;
    throw new Refusal('unknown-zip', sentence);
  }
  await runTransactionWithTask(context, async (tx) => {
    const existing = await read(ref('teams', teamId), tx);
    if (existing?.coachId === caller.id) return [];
    if (existing) throw notFound('team');
    await requireTeamQuota(tx, caller.id);
    tx.create(ref('teams', teamId), {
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
    return [syncTeamCopiesStep(teamId)];
  });
}

/** A coach may set a team up while their check is pending; inviting waits until it is clear. */
export const createTeam = handler('createTeam', coaches, async (context, { teamId, ...fields }) => {
  await requireNotBarred(context);
  await insertTeam(context, teamId, fields);
});

export const startSeason = handler(
  'startSeason',
  { roles: ['coach'], limit: { perHour: 60 } },
  async (context, { teamId, sourceTeamId, playerIds, name, season }) => {
    const { sport, timeZone } = await requireCoach(context, sourceTeamId);
    await requireGoodStanding(context);
    await insertTeam(context, teamId, { name, season, sport, timeZone });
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
