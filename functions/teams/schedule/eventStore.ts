import { isDeepStrictEqual } from 'node:util';
import type { TaskStep } from '../../../data/tasks';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { getInvolvedIds, type Involvement } from '../../../domain/teams/schedule/involvement';
import type { Context } from '../../core/context';
import { retryOnConflict } from '../../core/retryOnConflict';
import { collection, db, notFound, readByIds, ref } from '../../core/store';
import { runTransactionWithTask, stageTask, startTask } from '../../core/tasks';

export const queryTeamEvents = (teamId: string) =>
  collection('events').where('teamId', '==', teamId);

export type EventTransition = (
  event: TeamEvent,
  index: number,
  currentEvents: TeamEvent[],
) => TeamEvent;

/**
 * Rereads `events` in a transaction, applies `transition` to each, and writes those that it changed.
 * The steps that `listSteps` returns for them follow the commit.
 */
export const transitionEvents = (
  context: Context,
  events: readonly TeamEvent[],
  transition: EventTransition,
  listSteps: (changedEvents: TeamEvent[]) => TaskStep[] = () => [],
): Promise<void> =>
  runTransactionWithTask(context, async (tx) => {
    const eventIds = events.map(({ id }) => id);
    const currentEvents = await readByIds('events', eventIds, tx);
    const changedEvents = currentEvents
      .map(transition)
      .filter((event, index) => event !== currentEvents[index]);
    for (const event of changedEvents) tx.set(ref('events', event.id), event);
    return changedEvents.length > 0 ? listSteps(changedEvents) : [];
  });

/**
 * Updates answers, rides or duties with one conditional write, so that a race for the last seat
 * has one winner. If `getChanges` changes the event, the steps from `listSteps` follow the commit.
 */
export async function updateInvolvement(
  context: Context,
  eventId: string,
  getChanges: (event: TeamEvent) => Partial<Involvement>,
  listSteps: (before: TeamEvent) => TaskStep[],
): Promise<void> {
  const task = await retryOnConflict(async () => {
    const snapshot = await ref('events', eventId).get();
    const event = snapshot.data();
    if (!event) throw notFound('event');
    const changes = getChanges(event);
    const updatedEvent = { ...event, ...changes };
    if (isDeepStrictEqual(updatedEvent, event)) return null;
    const batch = db.batch();
    const fields = { ...changes, involvedIds: getInvolvedIds(updatedEvent) };
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    const stagedTask = stageTask(context, batch, listSteps(event));
    await batch.commit();
    return stagedTask;
  });
  await startTask(context, task);
}
