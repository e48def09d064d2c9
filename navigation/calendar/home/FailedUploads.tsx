import CloudOff from 'lucide-react-native/icons/cloud-off';
import { IconTile, ListRow } from '../../../components';
import { counted } from '../../../domain/words';
import { useUploadQueue } from '../../../stores/media/uploads';
import { useAppNavigation } from '../../useAppNavigation';

/** Counts the failed uploads, and opens the album of the oldest. */
export function FailedUploads() {
  const { navigate } = useAppNavigation();
  const queue = useUploadQueue((state) => state.queue);
  const failedUploads = queue.filter(({ status }) => status === 'failed');
  const [oldestUpload] = failedUploads;
  if (!oldestUpload) return null;
  const { bookingId } = oldestUpload;
  return (
    <ListRow
      leading={<IconTile icon={CloudOff} accent />}
      title={`${counted(failedUploads.length, 'upload')} didn’t finish`}
      detail={bookingId ? 'Open the delivery to try again.' : 'Open your portfolio to try again.'}
      onPress={() => (bookingId ? navigate('Delivery', { bookingId }) : navigate('Portfolio'))}
    />
  );
}
