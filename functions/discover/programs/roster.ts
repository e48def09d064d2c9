/** The roster changes that follow from a registration for a team or its tryout. */
import type { Registration } from '../../../data/discover/programs/records';
import { isRefusal } from '../../../data/refusal';
import type { Context } from '../../core/context';
import { read, readAll, ref } from '../../core/store';
import { joinRoster, leaveRoster } from '../../teams/membership';
import { transitionRegistration } from './enrollment';
import { queryTeamRegistrations } from './queries';

const rosterRefusalReasons = ['roster-full', 'team-archived', 'family-left'];

/** If the roster refuses the child, returns the registration to `submitted` and rethrows. */
export async function addToRoster(context: Context, registration: Registration): Promise<void> {
  const { id, teamId, childId, submittedAt } = registration;
  const team = teamId && (await read(ref('teams', teamId)));
  if (!team) return;
  if (!team.childIds.includes(childId)) {
    await ref('registrations', id).update({ joinedRoster: true });
  }
  try {
    await joinRoster(context, team.id, { id: childId }, { requestedAt: submittedAt });
  } catch (error) {
    if (rosterRefusalReasons.some((reason) => isRefusal(error, reason))) {
      await transitionRegistration(context, id, ({ status }) =>
        status === 'accepted'
          ? { status: 'submitted', cause: 'organizer', invoiceId: null, joinedRoster: false }
          : null,
      );
    }
    throw error;
  }
}

/** Undoes `addToRoster`, unless another accepted registration keeps the child on the same team. */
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
