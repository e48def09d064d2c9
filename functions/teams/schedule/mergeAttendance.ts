import { countMarks } from '../../../domain/teams/schedule/attendance';
import { collection, db, readAll, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { queryChildEntries } from '../queries';
import { getMarkId } from './attendance';

interface EntryMerge {
  teamId: string;
  childId: string;
  /** A deleted roster entry that stood for the same child. */
  duplicateId: string;
}

const queryPlayerMarks = (teamId: string, playerId: string) =>
  collection('attendance').where('teamId', '==', teamId).where('playerId', '==', playerId);

/** Moves the marks of `duplicateId` to the child's entry, whose own mark for an event takes precedence. */
export const mergeAttendanceStep = defineStep(
  'mergeAttendance',
  (_, { teamId, childId, duplicateId }: EntryMerge) =>
    db.runTransaction(async (tx) => {
      const [entry] = await readAll(queryChildEntries(childId).where('teamId', '==', teamId), tx);
      const [duplicateMarks, entryMarks] = await Promise.all([
        readAll(queryPlayerMarks(teamId, duplicateId), tx),
        entry ? readAll(queryPlayerMarks(teamId, entry.id), tx) : [],
      ]);
      for (const { id } of duplicateMarks) tx.delete(ref('attendance', id));
      tx.delete(ref('attendanceTotals', duplicateId));
      // `entry` is undefined if the child was erased before this step ran.
      if (!entry || duplicateMarks.length === 0) return;

      const player = { teamId, playerId: entry.id, childId };
      const markedEventIds = entryMarks.map(({ eventId }) => eventId);
      const movedMarks = duplicateMarks.filter(({ eventId }) => !markedEventIds.includes(eventId));
      const marks = [...entryMarks, ...movedMarks];
      for (const mark of marks) {
        const id = getMarkId(mark.eventId, entry.id);
        tx.set(ref('attendance', id), { ...mark, ...player, id });
      }
      tx.set(ref('attendanceTotals', entry.id), { id: entry.id, ...player, ...countMarks(marks) });
    }),
);
