import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import type { Team } from '../../data/teams/records';
import type { Context } from '../core/context';
import { db, ref } from '../core/store';
import { readTeam } from './access';
import { syncMembership } from './membership';
import { deleteTeamNotices } from './teamNotices';

const maxAssistants = 10;

export function joinStaff(tx: Transaction, team: Team, assistant: User): void {
  if (team.staffIds.includes(assistant.id)) {
    throw new Refusal('already-staff', 'You already coach this team.');
  }
  if (team.staffIds.length > maxAssistants) {
    throw new Refusal('staff-full', `A team has up to ${maxAssistants} assistant coaches.`);
  }
  tx.update(ref('teams', team.id), {
    staffIds: [...team.staffIds, assistant.id],
    staffNames: { ...team.staffNames, [assistant.id]: assistant.name },
    needsSync: true,
  });
}

export async function leaveStaff(context: Context, teamId: string, userId: string): Promise<void> {
  const departedIds = await db.runTransaction(async (tx) => {
    const { staffIds, staffNames, guardianIds } = await readTeam(teamId, tx);
    tx.update(ref('teams', teamId), {
      staffIds: staffIds.filter((id) => id !== userId),
      staffNames: Object.fromEntries(Object.entries(staffNames).filter(([id]) => id !== userId)),
      needsSync: true,
    });
    return guardianIds.includes(userId) ? [] : [userId];
  });
  await Promise.all([syncMembership(context, teamId), deleteTeamNotices(teamId, departedIds)]);
}
