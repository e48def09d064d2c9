/** Stores the season's record on the team, so that the Schedule tab need not read every game. */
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

/** Call after `writtenEvents` were edited, cancelled, restored or deleted. */
export async function syncSeasonRecord(
  teamId: string,
  writtenEvents: readonly TeamEvent[],
): Promise<void> {
  if (writtenEvents.some(({ result }) => result !== null)) await recountSeasonRecord(teamId);
}
