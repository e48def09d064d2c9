import { isDeepStrictEqual } from 'node:util';
import type { CallName } from '../../../data/calls';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { getInvolvedIds, type Involvement } from '../../../domain/teams/schedule/involvement';
import { digest } from '../../core/digest';
import { retryOnConflict } from '../../core/retryOnConflict';
import { collection, db, notFound, readByIds, ref } from '../../core/store';

export const queryTeamEvents = (teamId: string) =>
  collection('events').where('teamId', '==', teamId);

type EventTransition = (event: TeamEvent, index: number, currentEvents: TeamEvent[]) => TeamEvent;

/**
 * Rereads `events` in a transaction and applies `transition` to each. Writes and returns only
 * those that it changed.
 */
export const transitionEvents = (
  events: readonly TeamEvent[],
  transition: EventTransition,
): Promise<TeamEvent[]> =>
  db.runTransaction(async (tx) => {
    const eventIds = events.map(({ id }) => id);
    const currentEvents = await readByIds('events', eventIds, tx);
    const changedEvents = currentEvents
      .map(transition)
      .filter((event, index) => event !== currentEvents[index]);
    for (const event of changedEvents) tx.set(ref('events', event.id), event);
    return changedEvents;
  });

/**
 * `transitionEvents` for a call. A retry of the same `request` changes nothing, and returns the
 * events that the first attempt changed, so that the caller can finish their follow-up work.
 */
export async function reviseEvents(
  request: { name: CallName; input: object },
  events: readonly TeamEvent[],
  transition: EventTransition,
): Promise<TeamEvent[]> {
  const getRevisionKey = ({ sequence }: TeamEvent) => digest(JSON.stringify([request, sequence]));
  const changedEvents = await transitionEvents(events, (event, index, currentEvents) => {
    const revised = transition(event, index, currentEvents);
    return revised === event ? event : { ...revised, revisionKey: getRevisionKey(revised) };
  });
  if (changedEvents.length > 0) return changedEvents;
  return events.filter((event) => event.revisionKey === getRevisionKey(event));
}

/**
 * Updates answers, rides or duties with one conditional write, so that a race for the last seat
 * has one winner. Returns the event before the update, or null if `getChanges` changed nothing.
 */
export const updateInvolvement = (
  eventId: string,
  getChanges: (event: TeamEvent) => Partial<Involvement>,
): Promise<TeamEvent | null> =>
  retryOnConflict(async () => {
    const snapshot = await ref('events', eventId).get();
    const event = snapshot.data();
    if (!event) throw notFound('event');
    const changes = getChanges(event);
    const updatedEvent = { ...event, ...changes };
    if (isDeepStrictEqual(updatedEvent, event)) return null;
    await snapshot.ref.update(
      { ...changes, involvedIds: getInvolvedIds(updatedEvent) },
      { lastUpdateTime: snapshot.updateTime },
    );
    return event;
  });
