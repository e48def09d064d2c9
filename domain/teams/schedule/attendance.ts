import type { RosterEntry } from '../../../data/teams/records';
import type {
  AttendanceTotal,
  Mark,
  MarkCounts,
  TeamEvent,
} from '../../../data/teams/schedule/records';
import { sum } from '../../lists';
import { dayIn } from '../../time';

export type MarksByPlayer = Record<string, Mark | null>;

/** From the morning of the event's first day, since players arrive before the start. */
export const canTakeAttendance = ({ status, start, timeZone }: TeamEvent, now: Date): boolean =>
  status === 'scheduled' && dayIn(start, timeZone) <= dayIn(now, timeZone);

export const sumMarkCounts = (counts: readonly MarkCounts[]): MarkCounts => ({
  present: sum(counts.map(({ present }) => present)),
  absent: sum(counts.map(({ absent }) => absent)),
  excused: sum(counts.map(({ excused }) => excused)),
});

export function countMarks(marks: readonly { mark: Mark }[]): MarkCounts {
  const counts = { present: 0, absent: 0, excused: 0 };
  for (const { mark } of marks) counts[mark] += 1;
  return counts;
}

/** `80%`. An excused absence counts neither for nor against. */
export const formatRate = ({ present, absent }: MarkCounts): string =>
  present + absent === 0 ? '–' : `${Math.round((100 * present) / (present + absent))}%`;

export const formatCounts = ({ present, absent, excused }: MarkCounts): string =>
  `${present} present · ${absent} absent · ${excused} excused`;

/** Matches `totals` by child too, because a child who rejoins a team can get a new player id. */
export const sumPlayerCounts = (
  totals: readonly AttendanceTotal[],
  player: Pick<RosterEntry, 'id' | 'childId'>,
): MarkCounts =>
  sumMarkCounts(
    totals.filter(
      ({ playerId, childId }) =>
        playerId === player.id || (childId !== null && childId === player.childId),
    ),
  );
