import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '../../../data/refusal';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { getInvolvedIds, type Involvement } from '../../../domain/teams/schedule/involvement';
import { collection, failedWith, notFound, ref } from '../../core/store';

const maxAttempts = 25;

export const queryTeamEvents = (teamId: string) =>
  collection('events').where('teamId', '==', teamId);

/**
 * Changes answers, rides or duties by one conditional write, so that a race for the last seat has
 * one winner. Gives the event as it was before the change, or null if there was nothing to change.
 */
export async function updateInvolvement(
  eventId: string,
  change: (event: TeamEvent) => Partial<Involvement>,
): Promise<TeamEvent | null> {
  for (let attempt = 1; attempt <= maxAttempts; attempt += 1) {
    const snapshot = await ref('events', eventId).get();
    const event = snapshot.data();
    if (!event) throw notFound('event');
    const changes = change(event);
    const next = { ...event, ...changes };
    if (isDeepStrictEqual(next, event)) return null;
    try {
      const unchanged = { lastUpdateTime: snapshot.updateTime };
      await snapshot.ref.update({ ...changes, involvedIds: getInvolvedIds(next) }, unchanged);
      return event;
    } catch (error) {
      if (!failedWith(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED)) throw error;
      await sleep(Math.random() * 20 * attempt);
    }
  }
  throw new Refusal('busy', 'Many people are answering at once. Please try again.');
}
