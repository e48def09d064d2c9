import FileCheck from 'lucide-react-native/icons/file-check';
import { Avatar, Badge, List, ListRow } from '../../components';
import { QueueScreen } from '../../components/admin/QueueScreen';
import { consentBadges } from '../../components/family/consentBadges';
import type { ConsentCheck } from '../../data/family/records';
import type { Paged } from '../../data/loadable';
import { formatWhen, localZone } from '../../domain/timeLabels';

interface ConsentQueueScreenProps {
  status: ConsentCheck['status'];
  forms: Paged<ConsentCheck>;
  onStatus: (status: ConsentCheck['status']) => void;
  onOpen: (form: ConsentCheck) => void;
}

const statuses = (['pending', 'confirmed', 'rejected'] as const).map((value) => ({
  value,
  label: consentBadges[value].label,
}));

export function ConsentQueueScreen({ status, forms, onStatus, onOpen }: ConsentQueueScreenProps) {
  return (
    <QueueScreen title="Consents" statuses={statuses} status={status} onStatus={onStatus}>
      <List
        state={forms}
        empty={{
          icon: FileCheck,
          title: 'No forms here',
          message: 'A form arrives when a parent confirms consent to messaging with a signature.',
        }}
        renderItem={(form) => (
          <ListRow
            leading={<Avatar name={form.parentName} />}
            title={form.parentName}
            detail={`Sent ${formatWhen(form.submittedAt, localZone())}`}
            trailing={<Badge {...consentBadges[form.status]} />}
            onPress={() => onOpen(form)}
          />
        )}
      />
    </QueueScreen>
  );
}
