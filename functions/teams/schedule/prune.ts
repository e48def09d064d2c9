/** Updates a team's events after its membership changes or its season ends. */
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { isOpen, filterInvolvement } from '../../../domain/teams/schedule/involvement';
import { getResult } from '../../../domain/teams/schedule/results';
import { applyCancellation } from '../../../domain/teams/schedule/revisions';
import type { Context } from '../../core/context';
import { collection, db, read, readAll, readByIds, ref } from '../../core/store';
import { queryTeamEvents, transitionEvents, updateInvolvement } from './eventStore';
import { notifyRideWithdrawnStep } from './involvementNotices';

const queryUpcomingEvents = (teamId: string, now: Date) =>
  queryTeamEvents(teamId).where('end', '>', now);

/** Removes the answers, rides and duties of ids that fail `shouldKeep`, and notifies their riders. */
export async function removeParticipants(
  context: Context,
  event: TeamEvent,
  shouldKeep: (id: string) => boolean,
): Promise<void> {
  if (event.involvedIds.every(shouldKeep)) return;
  await updateInvolvement(
    context,
    event.id,
    (current) => filterInvolvement(current, shouldKeep),
    (before) => {
      if (!isOpen(before, context.now)) return [];
      return before.rides
        .flatMap((ride) => (shouldKeep(ride.driverId) ? [] : ride.childIds.filter(shouldKeep)))
        .map((childId) => notifyRideWithdrawnStep({ eventId: event.id, childId, actorId: null }));
    },
  );
}

/** Attendance taken before a parent joined becomes part of their child's history. */
async function linkJoinedPlayers(teamId: string): Promise<void> {
  const unlinked = await readAll(
    collection('attendanceTotals').where('teamId', '==', teamId).where('childId', '==', null),
  );
  const playerIds = unlinked.map(({ playerId }) => playerId);
  for (const { id, childId } of await readByIds('rosters', playerIds)) {
    if (!childId) continue;
    const batch = db.batch().update(ref('attendanceTotals', id), { childId });
    for (const mark of await readAll(collection('attendance').where('playerId', '==', id))) {
      batch.update(ref('attendance', mark.id), { childId });
    }
    await batch.commit();
  }
}

export async function pruneSchedule(context: Context, teamId: string): Promise<void> {
  // Events are read before the team, so that a member who joins in between is not removed.
  const events = await readAll(queryUpcomingEvents(teamId, context.now));
  const team = await read(ref('teams', teamId));
  if (!team) return;
  const members = new Set([...team.staffIds, ...team.guardianIds, ...team.childIds]);
  await Promise.all(
    events.map((event) => removeParticipants(context, event, (id) => members.has(id))),
  );
  await linkJoinedPlayers(teamId);
}

/**
 * Cancels the events that have not ended, and returns their count. A game with a result is over,
 * even before its scheduled `end`.
 */
export async function cancelFutureEvents(context: Context, teamId: string): Promise<number> {
  const events = await readAll(queryUpcomingEvents(teamId, context.now));
  await transitionEvents(context, events, (event) =>
    getResult(event) ? event : applyCancellation(event, ''),
  );
  // Events that were already cancelled count too, so that a repeat returns the same number.
  return events.filter((event) => !getResult(event)).length;
}
