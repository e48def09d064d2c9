import { limit, orderBy, query, where } from 'firebase/firestore';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { liveList } from '../../source';
import { fetchAll, records } from '../../store';
import { getTeamKey } from '../cacheKeys';

/** One player. Staff may ask about a whole team; the rules make a guardian name their child. */
export type PlayerFilter = [field: 'childId' | 'playerId', id: string];

const buildConstraints = (teamId: string, playerFilter?: PlayerFilter) => [
  where('teamId', '==', teamId),
  ...(playerFilter ? [where(playerFilter[0], '==', playerFilter[1])] : []),
];

export const watchAttendanceTotals = (teamId: string, playerFilter?: PlayerFilter) =>
  liveList(
    `attendanceTotals/${teamId}/${playerFilter ?? 'all'}`,
    query(records('attendanceTotals'), ...buildConstraints(teamId, playerFilter)),
    playerFilter ? {} : { stored: true, storedAs: getTeamKey(teamId, 'staff', 'attendance') },
  );

export const watchAttendanceHistory = (teamId: string, playerFilter: PlayerFilter, count: number) =>
  liveList(
    `attendance/${teamId}/${playerFilter}/${count}`,
    query(
      records('attendance'),
      ...buildConstraints(teamId, playerFilter),
      orderBy('start', 'desc'),
      limit(count),
    ),
  );

export const watchEventMarks = ({ id, teamId }: TeamEvent) =>
  liveList(
    getTeamKey(teamId, 'staff', `marks/${id}`),
    query(records('attendance'), ...buildConstraints(teamId), where('eventId', '==', id)),
    { stored: true },
  );

export const watchAnswerNotes = ({ id, teamId }: TeamEvent, playerFilter?: PlayerFilter) =>
  liveList(
    `answerNotes/${id}/${playerFilter ?? 'all'}`,
    query(
      records('answerNotes'),
      ...buildConstraints(teamId, playerFilter),
      where('eventId', '==', id),
    ),
  );

export const fetchAttendance = (teamId: string) =>
  fetchAll(query(records('attendance'), ...buildConstraints(teamId)));
