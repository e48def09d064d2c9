import { ScrollView } from 'react-native';
import { watchAttendanceTotals } from '../../../api/teams/schedule/attendance';
import { watchPastEvents } from '../../../api/teams/schedule/events';
import { Loaded } from '../../../components';
import type { Team } from '../../../data/teams/records';
import { getOwnPlayers } from '../../../domain/teams/schedule/eventView';
import { dayIn } from '../../../domain/time';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAttendanceExport } from '../../../hooks/teams/import/useSeasonExports';
import { useIsStaff } from '../../../hooks/teams/schedule/useIsStaff';
import { useRoster } from '../../../hooks/teams/useRoster';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { useNow } from '../../../hooks/useNow';
import { AttendanceOverview } from '../../../screens/teams/schedule/AttendanceOverview';
import { space } from '../../../theme';
import { useAppNavigation } from '../../useAppNavigation';
import { ChildAttendance } from './ChildAttendance';

export function TeamAttendance({ team }: { team: Team }) {
  return useIsStaff(team) ? <WholeTeam team={team} /> : <OwnChildren team={team} />;
}

function WholeTeam({ team }: { team: Team }) {
  const { navigate } = useAppNavigation();
  const today = dayIn(useNow(), team.timeZone);
  return (
    <AttendanceOverview
      events={useLivePages((count) => watchPastEvents(team, today, count), 20)}
      roster={useRoster(team.id)}
      totals={useLive(watchAttendanceTotals(team.id))}
      onEvent={({ id }) => navigate('TakeAttendance', { eventId: id })}
      onPlayer={({ id }) => navigate('AttendanceHistory', { teamId: team.id, playerId: id })}
      onExport={useAttendanceExport(team)}
    />
  );
}

function OwnChildren({ team }: { team: Team }) {
  const uid = useAccount().user.id;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg, gap: space.lg }}>
      <Loaded state={useRoster(team.id)}>
        {(roster) =>
          getOwnPlayers({ roster, uid }).map(({ childId, firstName }) => (
            <ChildAttendance key={childId} childId={childId} team={team} title={firstName} />
          ))
        }
      </Loaded>
    </ScrollView>
  );
}
