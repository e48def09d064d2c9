import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../data/refusal';
import type { TaskStep } from '../../../data/tasks';
import type { Attendance, Mark, TeamEvent } from '../../../data/teams/schedule/records';
import { canTakeAttendance, sumMarkCounts } from '../../../domain/teams/schedule/attendance';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { handler } from '../../core/handler';
import { collection, db, notFound, read, readAll, readByIds, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { requireStaffEvent, staffRoles } from './eventAccess';

const queryEventMarks = (event: TeamEvent) =>
  collection('attendance').where('eventId', '==', event.id);

const getDenormalizedFields = (event: TeamEvent) => ({
  eventTitle: formatEventTitle(event),
  start: event.start,
});

type NewMark = Pick<Attendance, 'playerId' | 'childId'> & { mark: Mark | null };

export const getMarkId = (eventId: string, playerId: string): string => `${eventId}_${playerId}`;

/** Whether `event` has a mark once `marks` are written. */
async function hasMarksAfter(tx: Transaction, event: TeamEvent, marks: NewMark[]) {
  if (marks.some(({ mark }) => mark)) return true;
  const clearedPlayerIds = marks.map(({ playerId }) => playerId);
  const storedMarks = await readAll(queryEventMarks(event).limit(marks.length + 1), tx);
  return storedMarks.some(({ playerId }) => !clearedPlayerIds.includes(playerId));
}

/** Sets or clears `marks`, and updates each player's totals in the same transaction. */
const writeMarks = (eventId: string, marks: NewMark[]) =>
  db.runTransaction(async (tx) => {
    const event = await read(ref('events', eventId), tx);
    // A concurrent `deleteEvent` has already cleared the marks.
    if (!event && marks.every(({ mark }) => mark === null)) return;
    if (!event) throw notFound('event');
    const playerIds = marks.map(({ playerId }) => playerId);
    const markIds = playerIds.map((playerId) => getMarkId(eventId, playerId));
    const [totals, storedMarks, attendanceTaken] = await Promise.all([
      readByIds('attendanceTotals', playerIds, tx),
      readByIds('attendance', markIds, tx),
      hasMarksAfter(tx, event, marks),
    ]);

    for (const { playerId, childId, mark } of marks) {
      const previousMark = storedMarks.find((stored) => stored.playerId === playerId)?.mark;
      const counts = sumMarkCounts(totals.filter(({ id }) => id === playerId));
      if (previousMark) counts[previousMark] -= 1;
      if (mark) counts[mark] += 1;
      const player = { teamId: event.teamId, playerId, childId };
      tx.set(ref('attendanceTotals', playerId), { id: playerId, ...player, ...counts });

      const markRef = ref('attendance', getMarkId(eventId, playerId));
      const fields = { id: markRef.id, eventId, ...player, ...getDenormalizedFields(event) };
      if (mark) tx.set(markRef, { ...fields, mark });
      else tx.delete(markRef);
    }
    if (attendanceTaken !== event.attendanceTaken) {
      tx.update(ref('events', eventId), { attendanceTaken });
    }
  });

export const markAttendance = handler(
  'markAttendance',
  { roles: staffRoles },
  async (context, { eventId, marks }) => {
    const { event } = await requireStaffEvent(context, eventId);
    if (!canTakeAttendance(event, context.now)) {
      throw new Refusal('no-attendance-yet', 'Attendance opens on the day of a scheduled event.');
    }
    const marksByPlayerId = new Map(marks.map(({ playerId, mark }) => [playerId, mark]));
    // A player who was deleted while the marks were unsent is skipped, so the others are saved.
    const players = await readByIds('rosters', [...marksByPlayerId.keys()]);
    if (players.length === 0 || players.some(({ teamId }) => teamId !== event.teamId)) {
      throw notFound('player');
    }
    await writeMarks(
      event.id,
      players.map(({ id, childId }) => ({
        playerId: id,
        childId,
        mark: marksByPlayerId.get(id) ?? null,
      })),
    );
  },
);

export async function clearAttendance(event: TeamEvent): Promise<void> {
  const marks = await readAll(queryEventMarks(event));
  await writeMarks(
    event.id,
    marks.map((one) => ({ ...one, mark: null })),
  );
}

/** Copies the title and start of an event to its marks. */
const refreshAttendanceStep = defineStep('refreshAttendance', (_, eventId: string) =>
  db.runTransaction(async (tx) => {
    const event = await read(ref('events', eventId), tx);
    if (!event) return;
    for (const { id } of await readAll(queryEventMarks(event), tx)) {
      tx.update(ref('attendance', id), getDenormalizedFields(event));
    }
  }),
);

/** Returns the steps that follow editing `events`. */
export const listAttendanceSteps = (events: readonly TeamEvent[]): TaskStep[] =>
  events
    .filter(({ attendanceTaken }) => attendanceTaken)
    .map(({ id }) => refreshAttendanceStep(id));
