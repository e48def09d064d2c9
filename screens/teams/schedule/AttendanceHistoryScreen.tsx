import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { List, Screen, Stack, Text } from '../../../components';
import { AttendanceTiles, MarkRow } from '../../../components/teams/schedule/attendanceParts';
import type { Paged } from '../../../data/loadable';
import type { Team } from '../../../data/teams/records';
import type { Attendance, MarkCounts } from '../../../data/teams/schedule/records';

interface AttendanceHistoryScreenProps {
  firstName: string;
  team: Team;
  counts: MarkCounts | undefined;
  history: Paged<Attendance>;
}

export function AttendanceHistoryScreen(props: AttendanceHistoryScreenProps) {
  const { firstName, team, counts, history } = props;
  return (
    <Screen fixed title={`${firstName}’s attendance`} subtitle={team.name}>
      <List
        state={history}
        header={
          counts && (
            <Stack gap="sm">
              <AttendanceTiles counts={counts} />
              <Text variant="detail" color="secondary">
                Excused absences don’t lower the rate.
              </Text>
            </Stack>
          )
        }
        renderItem={(line) => <MarkRow line={line} timeZone={team.timeZone} />}
        empty={{
          icon: ClipboardCheck,
          title: 'No attendance yet',
          message: 'Each practice and game shows up here once a coach has marked it.',
        }}
      />
    </Screen>
  );
}
