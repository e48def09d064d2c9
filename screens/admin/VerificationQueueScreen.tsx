import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Avatar, Badge, List, ListRow } from '../../components';
import { QueueScreen } from '../../components/admin/QueueScreen';
import { verifyBadges } from '../../components/account/verifyBadges';
import type { ProProfile, VerifyStatus } from '../../data/account/records';
import type { Paged } from '../../data/loadable';
import { formatWhen, localZone } from '../../domain/timeLabels';

interface VerificationQueueScreenProps {
  status: VerifyStatus;
  pros: Paged<ProProfile>;
  onStatus: (status: VerifyStatus) => void;
  onOpen: (pro: ProProfile) => void;
}

const statuses = (['pending', 'clear', 'rejected'] as const).map((value) => ({
  value,
  label: verifyBadges[value].label,
}));

export function VerificationQueueScreen({
  status,
  pros,
  onStatus,
  onOpen,
}: VerificationQueueScreenProps) {
  return (
    <QueueScreen title="Verification" statuses={statuses} status={status} onStatus={onStatus}>
      <List
        state={pros}
        empty={{
          icon: ShieldCheck,
          title: 'Nobody here',
          message: 'A pro joins the queue when they authorize their background check.',
        }}
        renderItem={(pro) =>
          pro.checkConsent && (
            <ListRow
              leading={<Avatar name={pro.checkConsent.legalName} />}
              title={pro.checkConsent.legalName}
              detail={[
                pro.checkConsent.email,
                `Authorized ${formatWhen(pro.checkConsent.at, localZone())}`,
              ]}
              trailing={<Badge {...verifyBadges[pro.verifyStatus]} />}
              onPress={() => onOpen(pro)}
            />
          )
        }
      />
    </QueueScreen>
  );
}
