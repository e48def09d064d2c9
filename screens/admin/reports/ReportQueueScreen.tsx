import Flag from 'lucide-react-native/icons/flag';
import { Badge, IconTile, List, ListRow, optionsOf } from '../../../components';
import { QueueScreen } from '../../../components/admin/QueueScreen';
import {
  reportKindLabels,
  reportReasonLabels,
  reportStatusLabels,
  type Report,
} from '../../../data/admin/reports/records';
import type { Paged } from '../../../data/loadable';
import { formatWhen, localZone } from '../../../domain/timeLabels';

interface ReportQueueScreenProps {
  status: Report['status'];
  reports: Paged<Report>;
  onStatus: (status: Report['status']) => void;
  onOpen: (report: Report) => void;
}

export function ReportQueueScreen({ status, reports, onStatus, onOpen }: ReportQueueScreenProps) {
  return (
    <QueueScreen
      title="Reports"
      statuses={optionsOf(reportStatusLabels)}
      status={status}
      onStatus={onStatus}
    >
      <List
        state={reports}
        empty={{
          icon: Flag,
          title: 'No reports here',
          message: 'New reports arrive under Open, oldest first.',
        }}
        renderItem={(report) => (
          <ListRow
            leading={<IconTile icon={Flag} accent={report.status === 'open'} />}
            title={`${reportKindLabels[report.kind]}: ${report.accusedName}`}
            detail={[
              reportReasonLabels[report.reason],
              `From ${report.reporterName}, ${formatWhen(report.createdAt, localZone())}`,
            ]}
            onPress={() => onOpen(report)}
          >
            {report.fromChild && <Badge label="From a child" tone="problem" />}
          </ListRow>
        )}
      />
    </QueueScreen>
  );
}
