import {
  watchAttendanceHistory,
  watchAttendanceTotals,
} from '../../../api/teams/schedule/attendance';
import { Loaded, Section, Text } from '../../../components';
import { AttendanceTiles, MarkRow } from '../../../components/teams/schedule/attendanceParts';
import { allLoaded } from '../../../data/loadable';
import type { Team } from '../../../data/teams/records';
import { sumMarkCounts } from '../../../domain/teams/schedule/attendance';
import { useLive } from '../../../hooks/useLive';
import { useAppNavigation } from '../../useAppNavigation';

interface ChildAttendanceProps {
  childId: string;
  team: Team;
  title?: string;
}

const recentMarkCount = 3;

export function ChildAttendance({ childId, team, title }: ChildAttendanceProps) {
  const { navigate } = useAppNavigation();
  const state = allLoaded({
    totals: useLive(watchAttendanceTotals(team.id, ['childId', childId])),
    latest: useLive(watchAttendanceHistory(team.id, ['childId', childId], recentMarkCount)),
  });
  const playerId = state.data?.latest[0]?.playerId;
  const link = playerId
    ? {
        label: 'Full history',
        onPress: () => navigate('AttendanceHistory', { teamId: team.id, playerId }),
      }
    : undefined;
  return (
    <Section title={title ?? `Attendance · ${team.name}`} link={link}>
      <Loaded state={state}>
        {({ totals, latest }) =>
          latest.length === 0 ? (
            <Text variant="detail" color="secondary">
              The coach hasn’t taken attendance yet.
            </Text>
          ) : (
            <>
              <AttendanceTiles counts={sumMarkCounts(totals)} />
              {latest.map((line) => (
                <MarkRow key={line.id} line={line} timeZone={team.timeZone} />
              ))}
            </>
          )
        }
      </Loaded>
    </Section>
  );
}
