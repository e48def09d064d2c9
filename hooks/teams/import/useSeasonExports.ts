import { fetchAllPlayers } from '../../../api/teams/import/players';
import { fetchAttendance } from '../../../api/teams/schedule/attendance';
import { fetchSchedule } from '../../../api/teams/schedule/events';
import type { Team } from '../../../data/teams/records';
import { buildAttendanceCsv, buildScheduleCsv } from '../../../domain/teams/import/exports';
import { useCsvSharing } from './useCsvSharing';

export const useScheduleExport = (team: Team) =>
  useCsvSharing(team, 'schedule', async () =>
    buildScheduleCsv(await fetchSchedule(team.id), team.timeZone),
  );

export const useAttendanceExport = (team: Team) =>
  useCsvSharing(team, 'attendance', async () => {
    const [players, marks] = await Promise.all([
      fetchAllPlayers(team.id),
      fetchAttendance(team.id),
    ]);
    return buildAttendanceCsv(players, marks, team.timeZone);
  });
