/** Who may do what to a team's events. */
import { Refusal } from '../../../data/refusal';
import type { TaskStep } from '../../../data/tasks';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { isOpen, type Involvement } from '../../../domain/teams/schedule/involvement';
import { requireGoodStanding } from '../../account/standing';
import type { CallContext, Context } from '../../core/context';
import { notFound, read, ref } from '../../core/store';
import { requireRunning, requireStaff } from '../access';
import { updateInvolvement } from './eventStore';

export const staffRoles = ['coach'] as const;

export async function readEvent(eventId: string): Promise<TeamEvent> {
  const event = await read(ref('events', eventId));
  if (!event) throw notFound('event');
  return event;
}

/** A coach can plan a season while their check is pending. Reaching families takes good standing. */
export async function requireCanEditSchedule(context: CallContext, team: Team): Promise<void> {
  requireRunning(team);
  if (team.guardianIds.length > 0) await requireGoodStanding(context);
}

export async function requireStaffEvent(context: CallContext, eventId: string) {
  const event = await readEvent(eventId);
  return { event, team: await requireStaff(context, event.teamId) };
}

/** For any of the team's adults. */
export async function requireMemberEvent(context: CallContext, eventId: string) {
  const event = await readEvent(eventId);
  const team = await read(ref('teams', event.teamId));
  const isGuardian = team?.guardianIds.includes(context.caller.id);
  return { event, team: team && isGuardian ? team : await requireStaff(context, event.teamId) };
}

/** For a player's guardians and, where `allowStaff`, for the staff on a family's behalf. */
export async function requirePlayerEvent(
  context: CallContext,
  { eventId, childId }: { eventId: string; childId: string },
  { allowStaff = false } = {},
) {
  const [{ event, team }, child] = await Promise.all([
    requireMemberEvent(context, eventId),
    read(ref('children', childId)),
  ]);
  if (!child || !team.childIds.includes(childId)) throw notFound('player');
  if (!child.guardianIds.includes(context.caller.id)) {
    if (!allowStaff) throw notFound('player');
    await requireStaff(context, team.id);
  }
  return { event, team, child };
}

/** Like `updateInvolvement`, but refuses if the event is over or cancelled. */
export function updateOpenEvent(
  context: Context,
  eventId: string,
  getChanges: (event: TeamEvent) => Partial<Involvement>,
  listSteps: (before: TeamEvent) => TaskStep[] = () => [],
): Promise<void> {
  const getChangesIfOpen = (event: TeamEvent) => {
    if (isOpen(event, context.now)) return getChanges(event);
    const state = event.status === 'cancelled' ? 'was cancelled' : 'is over';
    throw new Refusal('event-closed', `This event ${state}.`);
  };
  return updateInvolvement(context, eventId, getChangesIfOpen, listSteps);
}
