import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import {
  Badge,
  Button,
  IconButton,
  List,
  optionsOf,
  Row,
  Segmented,
  Stack,
  StatTiles,
} from '../../../components';
import { EventRow } from '../../../components/teams/schedule/EventRow';
import type { Paged } from '../../../data/loadable';
import type { Team } from '../../../data/teams/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { formatHeadcount, countReplies } from '../../../domain/teams/schedule/headcount';
import {
  getInvolvementLabels,
  isOpen,
  getUnansweredChildIds,
} from '../../../domain/teams/schedule/involvement';
import { canRecordResult } from '../../../domain/teams/schedule/results';

const periodLabels = { upcoming: 'Upcoming', past: 'Past' } as const;

export type Period = keyof typeof periodLabels;

interface ScheduleListProps {
  team: Team;
  period: Period;
  events: Paged<TeamEvent>;
  viewer: { uid: string; childIds: string[]; isStaff: boolean };
  now: Date;
  onPeriod: (period: Period) => void;
  onOpen: (event: TeamEvent) => void;
  onAdd: () => void;
  onImport: () => void;
  onExport: () => Promise<void>;
}

export function ScheduleList(props: ScheduleListProps) {
  const { team, period, events, viewer, now } = props;
  const record = Object.entries(team.seasonRecord ?? {});
  const canEditSchedule = viewer.isStaff && !team.archivedAt;

  function renderRow(event: TeamEvent) {
    const open = isOpen(event, now);
    const needsAnswer = open && getUnansweredChildIds(event, viewer.childIds).length > 0;
    const needsResult = viewer.isStaff && !open && canRecordResult(event, now) && !event.result;
    const plans = [
      viewer.isStaff ? formatHeadcount(countReplies(event, team.childIds)) : '',
      ...getInvolvementLabels(event, viewer.uid, viewer.childIds),
    ];
    return (
      <EventRow
        event={event}
        lines={[event.location, ...(open ? plans : [])]}
        badge={
          (needsAnswer || needsResult) && (
            <Badge label={needsAnswer ? 'Needs an answer' : 'Needs a result'} tone="waiting" />
          )
        }
        onPress={() => props.onOpen(event)}
      />
    );
  }

  const emptyMessage = canEditSchedule
    ? 'Add a practice or a game, or import the whole season from a spreadsheet.'
    : 'Practices and games show up here as soon as they are planned.';

  return (
    <List
      state={events}
      renderItem={renderRow}
      header={
        <Stack gap="sm">
          {record.length > 0 && (
            <StatTiles stats={record.map(([label, count]) => ({ label, value: String(count) }))} />
          )}
          {viewer.isStaff && (
            <Row style={{ justifyContent: 'flex-end' }}>
              {canEditSchedule && (
                <>
                  <Button label="Add event" icon={Plus} small grow onPress={props.onAdd} />
                  <Button
                    label="Import"
                    icon={FileUp}
                    look="tinted"
                    small
                    grow
                    onPress={props.onImport}
                  />
                </>
              )}
              <IconButton icon={Download} label="Export the schedule" onPress={props.onExport} />
            </Row>
          )}
          <Segmented
            label="Which events"
            options={optionsOf(periodLabels)}
            value={period}
            onChange={props.onPeriod}
          />
        </Stack>
      }
      empty={{
        icon: CalendarDays,
        title: period === 'past' ? 'No past events yet' : 'Nothing coming up',
        message: period === 'past' ? 'Results collect here as the season goes on.' : emptyMessage,
      }}
    />
  );
}
