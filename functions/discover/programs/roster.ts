/** The roster changes that follow from a registration for a team or its tryout. */
import type { Registration } from '../../../data/discover/programs/records';
import { Refusal } from '../../../data/refusal';
import type { Context } from '../../core/context';
import { read, readAll, ref } from '../../core/store';
import { runTransactionWithTask } from '../../core/tasks';
import { readTeamAndChild } from '../../teams/access';
import { activateChildren, planActivations } from '../../teams/activation';
import { leaveRoster, readChildEntry } from '../../teams/membership';
import { transitionRegistration } from './enrollment';
import { notifyAcceptanceFailed } from './notices';
import { queryTeamRegistrations } from './queries';

const rosterRefusalReasons = ['roster-full', 'team-archived', 'family-left'];

/** Refuses an acceptance that the roster would refuse. `tryAddToRoster` has the final say. */
export async function requireRosterSpot({ teamId, childId, submittedAt }: Registration) {
  if (!teamId) return;
  const { team, child } = await readTeamAndChild(teamId, childId);
  if (child) await planActivations(team, [{ child, requestedAt: submittedAt }]);
}

async function revertToSubmitted(context: Context, registration: Registration, reason: string) {
  await notifyAcceptanceFailed(context, registration, reason);
  await transitionRegistration(context, registration.id, ({ status }) =>
    status === 'accepted'
      ? { status: 'submitted', cause: 'roster', invoiceId: null, joinedRoster: false }
      : null,
  );
}

/** If the roster refuses the child, returns the registration to `submitted` and resolves to false. */
export async function tryAddToRoster(context: Context, registration: Registration) {
  const { id, teamId, childId, submittedAt, acceptedAt } = registration;
  if (!teamId) return true;
  try {
    await runTransactionWithTask(context, async (tx) => {
      const { team, child } = await readTeamAndChild(teamId, childId, tx);
      if (!child || team.childIds.includes(childId)) return [];
      const removedAt = (await readChildEntry(tx, teamId, childId))?.removedAt;
      const isRemovedSinceAcceptance = removedAt && acceptedAt && removedAt >= acceptedAt;
      if (isRemovedSinceAcceptance) return [];
      const steps = await activateChildren(tx, team, [{ child, requestedAt: submittedAt }]);
      tx.update(ref('registrations', id), { joinedRoster: true });
      return steps;
    });
    return true;
  } catch (error) {
    if (!(error instanceof Refusal && rosterRefusalReasons.includes(error.reason))) throw error;
    await revertToSubmitted(context, registration, error.message);
    return false;
  }
}

/** Undoes `tryAddToRoster`, unless another accepted registration keeps the child on the same team. */
export async function removeFromRoster(
  context: Context,
  { id, teamId, childId, joinedRoster, status, cause }: Registration,
): Promise<void> {
  if (!teamId || !joinedRoster) return;
  const [team, registrations] = await Promise.all([
    read(ref('teams', teamId)),
    readAll(queryTeamRegistrations(teamId, childId)),
  ]);
  const otherAccepted = registrations.find(
    (other) => other.id !== id && other.status === 'accepted',
  );
  const isRequestedByFamily = status === 'withdrawn' && cause === 'family';
  if (otherAccepted) await ref('registrations', otherAccepted.id).update({ joinedRoster: true });
  else if (team) await leaveRoster(context, teamId, childId, { isRequestedByFamily });
  await ref('registrations', id).update({ joinedRoster: false });
}
