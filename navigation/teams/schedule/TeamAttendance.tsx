import { useState } from 'react';
import { ScrollView } from 'react-native';
import { watchAttendanceTotals } from '../../../api/teams/schedule/attendance';
import { watchPastEvents } from '../../../api/teams/schedule/events';
import { Loaded } from '../../../components';
import type { Team } from '../../../data/teams/records';
import { dayIn } from '../../../domain/time';
import { useAttendanceExport } from '../../../hooks/teams/import/useSeasonExports';
import { useIsStaff } from '../../../hooks/teams/schedule/useIsStaff';
import { useOwnChildrenOnTeam } from '../../../hooks/teams/useOwnChildrenOnTeam';
import { useRoster } from '../../../hooks/teams/useRoster';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { useNow } from '../../../hooks/useNow';
import {
  AttendanceOverview,
  type AttendanceGrouping,
} from '../../../screens/teams/schedule/AttendanceOverview';
import { space } from '../../../theme';
import { useAppNavigation } from '../../useAppNavigation';
import { ChildAttendance } from './ChildAttendance';

export function TeamAttendance({ team }: { team: Team }) {
  return useIsStaff(team) ? <WholeTeam team={team} /> : <OwnChildren team={team} />;
}

function WholeTeam({ team }: { team: Team }) {
  const { navigate } = useAppNavigation();
  const today = dayIn(useNow(), team.timeZone);
  const [grouping, setGrouping] = useState<AttendanceGrouping>('event');
  const isByPlayer = grouping === 'player';
  return (
    <AttendanceOverview
      events={useLivePages((count) => watchPastEvents(team, today, count), 20)}
      roster={useRoster(isByPlayer ? team.id : undefined)}
      totals={useLive(isByPlayer ? watchAttendanceTotals(team.id) : null)}
      grouping={grouping}
      onGrouping={setGrouping}
      onEvent={({ id }) => navigate('TakeAttendance', { eventId: id })}
      onPlayer={({ id }) => navigate('AttendanceHistory', { teamId: team.id, playerId: id })}
      onExport={useAttendanceExport(team)}
    />
  );
}

function OwnChildren({ team }: { team: Team }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg, gap: space.lg }}>
      <Loaded state={useOwnChildrenOnTeam(team)}>
        {(children) =>
          children.map(({ id, firstName }) => (
            <ChildAttendance key={id} childId={id} team={team} title={firstName} />
          ))
        }
      </Loaded>
    </ScrollView>
  );
}
