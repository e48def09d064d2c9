/** The roster changes that follow from a registration for a team or its tryout. */
import type { Registration } from '../../../data/discover/programs/records';
import { isRefusal } from '../../../data/refusal';
import type { Context } from '../../core/context';
import { read, readAll, ref } from '../../core/store';
import { joinRoster, leaveRoster } from '../../teams/membership';
import { transitionRegistration } from './enrollment';
import { queryTeamRegistrations } from './queries';

/** If the roster is full or archived, returns the registration to `submitted` and rethrows. */
export async function addToRoster(context: Context, registration: Registration): Promise<void> {
  const { id, teamId, childId } = registration;
  const team = teamId && (await read(ref('teams', teamId)));
  if (!team) return;
  if (!team.childIds.includes(childId)) {
    await ref('registrations', id).update({ joinedRoster: true });
  }
  try {
    await joinRoster(context, team.id, { id: childId });
  } catch (error) {
    if (isRefusal(error, 'roster-full') || isRefusal(error, 'team-archived')) {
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
  { id, teamId, childId, joinedRoster }: Registration,
): Promise<void> {
  if (!teamId || !joinedRoster) return;
  const [team, registrations] = await Promise.all([
    read(ref('teams', teamId)),
    readAll(queryTeamRegistrations(teamId, childId)),
  ]);
  const otherAccepted = registrations.find(
    (other) => other.id !== id && other.status === 'accepted',
  );
  if (otherAccepted) await ref('registrations', otherAccepted.id).update({ joinedRoster: true });
  else if (team) await leaveRoster(context, teamId, childId);
  await ref('registrations', id).update({ joinedRoster: false });
}
