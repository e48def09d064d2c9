/** Writes a planned schedule import in chunks. After an interruption, a retry writes the rest. */
import type { ImportedEvent } from '../../../data/teams/import/calls';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { chunked } from '../../../domain/lists';
import {
  applyImportedRow,
  buildImportedEvent,
  type EventChange,
} from '../../../domain/teams/import/schedule/planImport';
import { db, newId, readByIds, ref } from '../../core/store';
import { queryTeamEvents } from '../schedule/eventStore';

// A transaction is limited to 10 MiB including index entries, and a full event takes about 20 KB.
const eventsPerTransaction = 250;

/** Returns the created events. Skips a row that a concurrent import has already created. */
export async function createEvents(team: Team, rows: ImportedEvent[]): Promise<TeamEvent[]> {
  const createdEvents: TeamEvent[] = [];
  const events = rows.map((row) => buildImportedEvent(newId(), team, row));
  for (const chunk of chunked(events, eventsPerTransaction)) {
    const createdChunk = await db.runTransaction(async (tx) => {
      const { docs } = await tx.get(queryTeamEvents(team.id).select('importKey'));
      const storedKeys = new Set(docs.map((document) => document.get('importKey')));
      const newEvents = chunk.filter(({ importKey }) => !storedKeys.has(importKey));
      for (const event of newEvents) tx.create(ref('events', event.id), event);
      return newEvents;
    });
    createdEvents.push(...createdChunk);
  }
  return createdEvents;
}

/** Rereads each event, so that an answer or a ride saved since the plan is kept. */
export async function updateEvents(
  team: Team,
  rowsByEventId: Map<string, ImportedEvent>,
): Promise<EventChange[]> {
  const changes: EventChange[] = [];
  for (const eventIds of chunked([...rowsByEventId.keys()], eventsPerTransaction)) {
    const savedChanges = await db.runTransaction(async (tx) => {
      const storedEvents = await readByIds('events', eventIds, tx);
      const chunkChanges = storedEvents.flatMap((storedEvent) => {
        const row = rowsByEventId.get(storedEvent.id);
        return (row && applyImportedRow(storedEvent, row, team.timeZone)) ?? [];
      });
      for (const { event } of chunkChanges) tx.set(ref('events', event.id), event);
      return chunkChanges;
    });
    changes.push(...savedChanges);
  }
  return changes;
}
