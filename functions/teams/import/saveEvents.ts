/** Writes a planned schedule import in chunks. After an interruption, a retry writes the rest. */
import type { Transaction } from 'firebase-admin/firestore';
import type { TaskStep } from '../../../data/tasks';
import type { ImportResult } from '../../../data/teams/import/calls';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { chunked } from '../../../domain/lists';
import {
  applyImportedRow,
  buildImportedEvent,
  type EventChange,
  type PlannedEvent,
} from '../../../domain/teams/import/schedule/planImport';
import type { Context } from '../../core/context';
import { newId, readByIds, ref } from '../../core/store';
import { runTransactionWithResult } from '../../core/tasks';
import { queryTeamEvents } from '../schedule/eventStore';

// A transaction is limited to 10 MiB including index entries, and a full event takes about 20 KB.
const eventsPerTransaction = 250;

/** Omits a row that a concurrent import has already created. */
async function buildNewEvents(tx: Transaction, team: Team, chunk: PlannedEvent[]) {
  const additions = chunk.filter(({ action }) => action === 'add');
  if (additions.length === 0) return [];
  const { docs } = await tx.get(queryTeamEvents(team.id).select('importKey'));
  const storedKeys = new Set(docs.map((document) => document.get('importKey')));
  return additions
    .map(({ values }) => buildImportedEvent(newId(), team, values))
    .filter(({ importKey }) => !storedKeys.has(importKey));
}

/** Rereads each event, so that an answer or a ride saved since the plan is kept. */
async function buildChanges(tx: Transaction, team: Team, chunk: PlannedEvent[]) {
  const eventIds = chunk.flatMap(({ changedEventId }) => changedEventId ?? []);
  return (await readByIds('events', eventIds, tx)).flatMap((storedEvent) => {
    const row = chunk.find(({ changedEventId }) => changedEventId === storedEvent.id)?.values;
    return (row && applyImportedRow(storedEvent, row, team.timeZone)) ?? [];
  });
}

/** Commits each chunk with the steps that `listSteps` returns for it. */
export async function saveEvents(
  context: Context,
  team: Team,
  plannedEvents: PlannedEvent[],
  listSteps: (addedEvents: TeamEvent[], changes: EventChange[]) => TaskStep[],
): Promise<ImportResult> {
  const result = { addedCount: 0, changedCount: 0 };
  const eventsToSave = plannedEvents.filter(({ action }) => action !== 'unchanged');
  for (const chunk of chunked(eventsToSave, eventsPerTransaction)) {
    const saved = await runTransactionWithResult(context, async (tx) => {
      const addedEvents = await buildNewEvents(tx, team, chunk);
      const changes = await buildChanges(tx, team, chunk);
      for (const event of addedEvents) tx.create(ref('events', event.id), event);
      for (const { event } of changes) tx.set(ref('events', event.id), event);
      return { result: { addedEvents, changes }, steps: listSteps(addedEvents, changes) };
    });
    result.addedCount += saved.addedEvents.length;
    result.changedCount += saved.changes.length;
  }
  return result;
}
