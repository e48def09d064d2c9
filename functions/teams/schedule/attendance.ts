import { Refusal } from '../../../data/refusal';
import type { Attendance, Mark, TeamEvent } from '../../../data/teams/schedule/records';
import { sumMarkCounts, canTakeAttendance } from '../../../domain/teams/schedule/attendance';
import { eventTitle } from '../../../domain/teams/schedule/title';
import { handler } from '../../core/handler';
import { collection, db, notFound, read, readAll, readByIds, ref } from '../../core/store';
import { requireStaffEvent, staffRoles } from './eventAccess';

const queryEventMarks = (event: TeamEvent) =>
  collection('attendance').where('eventId', '==', event.id);

const getDenormalizedFields = (event: TeamEvent) => ({
  eventTitle: eventTitle(event),
  start: event.start,
});

type NewMark = Pick<Attendance, 'playerId' | 'childId'> & { mark: Mark | null };

/** Sets or clears marks, and moves each player's totals with them. */
const writeMarks = (event: TeamEvent, marks: NewMark[]) =>
  db.runTransaction(async (tx) => {
    const current = await read(ref('events', event.id), tx);
    if (!current) throw notFound('event');
    const playerIds = marks.map(({ playerId }) => playerId);
    const [totals, earlier] = await Promise.all([
      readByIds('attendanceTotals', playerIds, tx),
      readAll(queryEventMarks(event), tx),
    ]);
    const sheet = new Map<string, Mark | null>(earlier.map((one) => [one.playerId, one.mark]));

    for (const { playerId, childId, mark } of marks) {
      const was = sheet.get(playerId);
      sheet.set(playerId, mark);
      const counts = sumMarkCounts(totals.filter(({ id }) => id === playerId));
      if (was) counts[was] -= 1;
      if (mark) counts[mark] += 1;
      const player = { teamId: event.teamId, playerId, childId };
      tx.set(ref('attendanceTotals', playerId), { id: playerId, ...player, ...counts });

      const line = ref('attendance', `${event.id}_${playerId}`);
      if (!mark) tx.delete(line);
      else
        tx.set(line, {
          id: line.id,
          eventId: event.id,
          mark,
          ...player,
          ...getDenormalizedFields(event),
        });
    }
    const attendanceTaken = [...sheet.values()].some(Boolean);
    if (attendanceTaken === current.attendanceTaken) return;
    tx.update(ref('events', event.id), { attendanceTaken });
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
    const players = await readByIds('rosters', [...marksByPlayerId.keys()]);
    if (players.filter(({ teamId }) => teamId === event.teamId).length < marksByPlayerId.size) {
      throw notFound('player');
    }
    await writeMarks(
      event,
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
    event,
    marks.map((one) => ({ ...one, mark: null })),
  );
}

/** Carries edited events' titles and dates into the players' histories. */
export async function refreshAttendanceCopies(events: readonly TeamEvent[]): Promise<void> {
  for (const event of events.filter(({ attendanceTaken }) => attendanceTaken)) {
    await db.runTransaction(async (tx) => {
      for (const { id } of await readAll(queryEventMarks(event), tx)) {
        tx.update(ref('attendance', id), getDenormalizedFields(event));
      }
    });
  }
}
