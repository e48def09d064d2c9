import { Badge, ListRow, StatTiles, type BadgeProps } from '../..';
import {
  markLabels,
  type Attendance,
  type Mark,
  type MarkCounts,
} from '../../../data/teams/schedule/records';
import { formatRate } from '../../../domain/teams/schedule/attendance';
import { dayIn } from '../../../domain/time';
import { formatDay } from '../../../domain/timeLabels';

const markTones: Record<Mark, BadgeProps['tone']> = {
  present: 'live',
  absent: 'problem',
  excused: 'finished',
};

export function AttendanceTiles({ counts }: { counts: MarkCounts }) {
  return (
    <StatTiles
      stats={[
        { label: 'Attendance', value: formatRate(counts), highlighted: true },
        { label: markLabels.present, value: String(counts.present) },
        {
          label: markLabels.absent,
          value: String(counts.absent),
          note: counts.excused > 0 ? `+${counts.excused} excused` : undefined,
        },
      ]}
    />
  );
}

export function MarkRow({ line, timeZone }: { line: Attendance; timeZone: string }) {
  return (
    <ListRow
      title={line.eventTitle}
      detail={formatDay(dayIn(line.start, timeZone))}
      trailing={<Badge label={markLabels[line.mark]} tone={markTones[line.mark]} />}
    />
  );
}
