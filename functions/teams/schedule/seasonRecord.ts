/** Stores the season's record on the team, so that the Schedule tab need not read every game. */
import type { TaskStep } from '../../../data/tasks';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { getSeasonRecord } from '../../../domain/teams/schedule/results';
import { db, readAll, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { queryTeamEvents } from './eventStore';

/** Recounts the stored games of `teamId`. Idempotent. */
function recountSeasonRecord(teamId: string): Promise<void> {
  return db.runTransaction(async (tx) => {
    const scoredEvents = await readAll(queryTeamEvents(teamId).where('result', '!=', null), tx);
    tx.update(ref('teams', teamId), { seasonRecord: getSeasonRecord(scoredEvents) });
  });
}

export const recountSeasonRecordStep = defineStep('recountSeasonRecord', (_, teamId: string) =>
  recountSeasonRecord(teamId),
);

/** Returns the steps that follow editing, cancelling, restoring or deleting `events`. */
export const listSeasonRecordSteps = (teamId: string, events: readonly TeamEvent[]): TaskStep[] =>
  events.some(({ result }) => result !== null) ? [recountSeasonRecordStep(teamId)] : [];
