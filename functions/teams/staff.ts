import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import type { TaskStep } from '../../data/tasks';
import type { Team } from '../../data/teams/records';
import { listDepartingAdultIds } from '../../domain/teams/roster';
import type { Context } from '../core/context';
import { ref } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { prepareMessagingRevocation } from '../messages/teamAccess';
import { readTeam } from './access';
import { syncMembershipStep } from './syncMembership';

const maxAssistants = 10;

/** Returns the steps that must follow the commit. */
export function addToStaff(tx: Transaction, team: Team, assistant: User): TaskStep[] {
  if (team.staffIds.includes(assistant.id)) {
    throw new Refusal('already-staff', 'You already coach this team.');
  }
  if (team.staffIds.length > maxAssistants) {
    throw new Refusal('staff-full', `A team has up to ${maxAssistants} assistant coaches.`);
  }
  tx.update(ref('teams', team.id), {
    staffIds: [...team.staffIds, assistant.id],
    staffNames: { ...team.staffNames, [assistant.id]: assistant.name },
  });
  return [syncMembershipStep({ teamId: team.id })];
}

/** Reads, then writes. Returns the steps that must follow the commit. */
export async function removeFromStaff(
  tx: Transaction,
  team: Team,
  userId: string,
): Promise<TaskStep[]> {
  const staff = {
    staffIds: team.staffIds.filter((id) => id !== userId),
    staffNames: Object.fromEntries(Object.entries(team.staffNames).filter(([id]) => id !== userId)),
  };
  const revokeMessaging = await prepareMessagingRevocation(tx, team.id, { staffId: userId });
  tx.update(ref('teams', team.id), staff);
  const departedIds = listDepartingAdultIds(team, { ...team, ...staff });
  return [syncMembershipStep({ teamId: team.id, departedIds }), ...revokeMessaging(departedIds)];
}

export const leaveStaff = (context: Context, teamId: string, userId: string): Promise<void> =>
  runTransactionWithTask(context, async (tx) =>
    removeFromStaff(tx, await readTeam(teamId, tx), userId),
  );
