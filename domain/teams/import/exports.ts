/** A team's records as CSV. The schedule and the roster can be imported again. */
import type { RosterEntry } from '../../../data/teams/records';
import {
  eventKindLabels,
  markLabels,
  sideLabels,
  type Attendance,
  type TeamEvent,
} from '../../../data/teams/schedule/records';
import { toCsv } from '../../csv';
import { grouped } from '../../lists';
import { dayIn } from '../../time';
import { formatDay, formatTimeOfDay } from '../../timeLabels';
import { sortPlayersByName, formatPlayerName } from '../roster';
import { countMarks, formatRate } from '../schedule/attendance';
import { formatResult, getResult } from '../schedule/results';
import { toEventFieldsInZone } from '../schedule/wallClock';

const scheduleHeader = [
  'Type',
  'Name',
  'Date',
  'Start time',
  'End date',
  'End time',
  'Opponent',
  'Home or away',
  'Location',
  'Arrive early (minutes)',
  'Uniform',
  'Notes',
  'Status',
  'Result',
];

function toScheduleRow(event: TeamEvent, timeZone: string) {
  const result = getResult(event);
  const { day, lastDay, startTime, endTime } = toEventFieldsInZone(event, timeZone);
  return [
    eventKindLabels[event.kind],
    event.name,
    day,
    event.allDay ? 'All day' : formatTimeOfDay(startTime),
    lastDay,
    event.allDay ? '' : formatTimeOfDay(endTime),
    event.opponent,
    event.homeOrAway ? sideLabels[event.homeOrAway] : '',
    event.location,
    event.arriveMinutesEarly,
    event.uniform,
    event.notes,
    event.status === 'cancelled' ? 'Cancelled' : 'Scheduled',
    result ? formatResult(result) : '',
  ];
}

export const buildScheduleCsv = (events: readonly TeamEvent[], timeZone: string): string =>
  toCsv(
    scheduleHeader,
    events.map((event) => toScheduleRow(event, timeZone)),
  );

export const buildRosterCsv = (players: readonly RosterEntry[]): string =>
  toCsv(
    ['First name', 'Last initial', 'Jersey', 'Birth year', 'Guardians', 'Family has joined'],
    sortPlayersByName(players.filter(({ status }) => status !== 'removed')).map((player) => [
      player.firstName,
      player.lastInitial,
      player.jersey,
      player.birthYear ?? '',
      Object.values(player.guardianNames).join(', '),
      player.status === 'active' ? 'Yes' : 'No',
    ]),
  );

/** A row for each player and a column for each event. A removed player stays if they have marks. */
export function buildAttendanceCsv(
  players: readonly RosterEntry[],
  marks: readonly Attendance[],
  zone: string,
): string {
  const events = [...new Map(marks.map((line) => [line.eventId, line])).values()].sort(
    (a, b) => +a.start - +b.start,
  );
  const headings = events.map(
    ({ start, eventTitle }) => `${formatDay(dayIn(start, zone), 'withYear')}: ${eventTitle}`,
  );
  const byPlayer = grouped(marks, ({ playerId }) => playerId);
  const rows = sortPlayersByName(players)
    .filter(({ id, status }) => status !== 'removed' || byPlayer.has(id))
    .map((player) => {
      const own = byPlayer.get(player.id) ?? [];
      const counts = countMarks(own);
      const labels = new Map(own.map(({ eventId, mark }) => [eventId, markLabels[mark]]));
      return [
        formatPlayerName(player),
        player.jersey,
        formatRate(counts),
        counts.present,
        counts.absent,
        counts.excused,
        ...events.map(({ eventId }) => labels.get(eventId) ?? ''),
      ];
    });
  return toCsv(['Player', 'Jersey', 'Rate', 'Present', 'Absent', 'Excused', ...headings], rows);
}
