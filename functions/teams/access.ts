import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../data/refusal';
import type { Team } from '../../data/teams/records';
import { requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { notFound, read, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';

export async function readTeam(teamId: string, tx?: Transaction): Promise<Team> {
  const team = await read(ref('teams', teamId), tx);
  if (!team) throw notFound('team');
  return team;
}

export async function readTeamAndChild(teamId: string, childId: string, tx?: Transaction) {
  const [team, child] = await waitForAll([
    readTeam(teamId, tx),
    read(ref('children', childId), tx),
  ]);
  return { team, child };
}

/** The coach or an assistant, unless barred. Reaching out to families also needs good standing. */
export async function requireStaff(
  context: CallContext,
  teamId: string,
  tx?: Transaction,
): Promise<Team> {
  const team = await readTeam(teamId, tx);
  if (!team.staffIds.includes(context.caller.id)) throw notFound('team');
  await requireNotBarred(context);
  return team;
}

/** For the roster, sign-ups and money, which assistants do not manage. */
export async function requireCoach(
  context: CallContext,
  teamId: string,
  tx?: Transaction,
): Promise<Team> {
  const team = await requireStaff(context, teamId, tx);
  if (team.coachId !== context.caller.id) {
    throw new Refusal('not-allowed', 'Only the head coach can do that.');
  }
  return team;
}

/** An archived season can be read, but nothing is added to it. */
export function requireRunning(team: Team): Team {
  if (team.archivedAt) throw new Refusal('team-archived', 'This team’s season is archived.');
  return team;
}
