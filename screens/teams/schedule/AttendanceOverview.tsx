import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import {
  Badge,
  IconButton,
  List,
  ListRow,
  optionsOf,
  Row,
  Segmented,
  Stack,
  Text,
} from '../../../components';
import { AttendanceTiles } from '../../../components/teams/schedule/attendanceParts';
import { EventRow } from '../../../components/teams/schedule/EventRow';
import { allLoaded, mapLoadable, type Loadable, type Paged } from '../../../data/loadable';
import type { RosterEntry } from '../../../data/teams/records';
import type { AttendanceTotal, TeamEvent } from '../../../data/teams/schedule/records';
import { formatPlayerName } from '../../../domain/teams/roster';
import {
  sumMarkCounts,
  sumPlayerCounts,
  formatCounts,
  formatRate,
} from '../../../domain/teams/schedule/attendance';

interface AttendanceOverviewProps {
  events: Paged<TeamEvent>;
  roster: Loadable<RosterEntry[]>;
  totals: Loadable<AttendanceTotal[]>;
  grouping: AttendanceGrouping;
  onGrouping: (grouping: AttendanceGrouping) => void;
  onEvent: (event: TeamEvent) => void;
  onPlayer: (player: RosterEntry) => void;
  onExport: () => Promise<void>;
}

const groupings = { event: 'By event', player: 'By player' } as const;

export type AttendanceGrouping = keyof typeof groupings;

export function AttendanceOverview({
  events,
  roster,
  totals,
  grouping,
  ...actions
}: AttendanceOverviewProps) {
  const listProps = {
    header: (
      <Stack gap="sm">
        <Row>
          <Stack grow>
            <Segmented
              label="View"
              options={optionsOf(groupings)}
              value={grouping}
              onChange={actions.onGrouping}
            />
          </Stack>
          <IconButton icon={Download} label="Export attendance" onPress={actions.onExport} />
        </Row>
        {totals.data && <AttendanceTiles counts={sumMarkCounts(totals.data)} />}
      </Stack>
    ),
    empty: {
      icon: ClipboardCheck,
      title: 'Nothing to mark yet',
      message: 'Add players and events. Attendance opens on the day of each event.',
    },
  };

  function renderEventRow(event: TeamEvent) {
    if (event.status === 'cancelled') return null;
    const badge = event.attendanceTaken ? (
      <Badge label="Taken" tone="finished" />
    ) : (
      <Badge label="Take attendance" tone="live" />
    );
    return <EventRow event={event} badge={badge} onPress={() => actions.onEvent(event)} />;
  }

  function renderPlayerRow(player: RosterEntry) {
    const counts = sumPlayerCounts(totals.data ?? [], player);
    return (
      <ListRow
        title={formatPlayerName(player)}
        detail={formatCounts(counts)}
        trailing={<Text variant="heading">{formatRate(counts)}</Text>}
        onPress={() => actions.onPlayer(player)}
      />
    );
  }

  const players = mapLoadable(allLoaded({ roster, totals }), (all) => all.roster);
  return grouping === 'event' ? (
    <List {...listProps} state={events} renderItem={renderEventRow} />
  ) : (
    <List {...listProps} state={players} renderItem={renderPlayerRow} />
  );
}
