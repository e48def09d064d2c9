import { watchBooking } from '../../api/booking/bookings';
import {
  getDeliveredFilesSource,
  getDeliverySource,
  fetchDeliveredFiles,
} from '../../api/media/deliveries';
import { known } from '../../api/source';
import { AwaitRecord, useFeedback } from '../../components';
import { AskYourParent } from '../../components/family/AskYourParent';
import type { ItemActions } from '../../components/media/ItemButtons';
import type { Delivery, GigSummary, MediaItem } from '../../data/media/records';
import { counted } from '../../domain/words';
import { useAccount } from '../../hooks/account/useAccount';
import { useDevice } from '../../hooks/handedIn';
import { useUploader } from '../../hooks/media/useUploader';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { DeliveryScreen } from '../../screens/media/DeliveryScreen';
import type { RouteProps } from '../types';
import { useItemActions } from './useItemActions';

export function DeliveryRoute({ route }: RouteProps<'Delivery'>) {
  const { bookingId } = route.params;
  const { child } = useAccount().user;
  const canViewMedia = !child || child.permissions.media;
  const delivery = useLive(canViewMedia ? getDeliverySource(bookingId) : null);
  const booking = useLive(child ? null : watchBooking(bookingId));
  if (!canViewMedia) return <AskYourParent area="Media" />;
  // The delivery document does not exist before the first file, so adults fall back to the booking.
  const gig = delivery.data === null && !child ? booking : delivery;
  return (
    <AwaitRecord<GigSummary> title="Photos and videos" state={gig}>
      {(summary) => <DeliveryAlbum gig={summary} counts={delivery.data?.counts} />}
    </AwaitRecord>
  );
}

function DeliveryAlbum({ gig, counts }: { gig: GigSummary; counts?: Delivery['counts'] }) {
  const { user } = useAccount();
  const { files } = useDevice();
  const { toast } = useFeedback();
  const actions = useItemActions(gig.proId);

  const exportActions: ItemActions = {
    onDownload: (item) => files.downloadFiles([item]),
    onShare: files.hasShareSheet ? (item) => files.shareUrl(item, item.url) : undefined,
  };
  async function downloadAll() {
    const items = await fetchDeliveredFiles(gig);
    if (await files.downloadFiles(items)) toast(`Downloaded ${counted(items.length, 'file')}`);
  }

  return (
    <DeliveryScreen
      gig={gig}
      counts={counts}
      isOwner={gig.proId === user.id}
      items={useLivePages((count) =>
        counts ? getDeliveredFilesSource(gig, count) : known<MediaItem[]>('no-files', []),
      )}
      uploader={useUploader(gig.id)}
      actions={user.child ? actions : { ...actions, ...exportActions }}
      onDownloadAll={user.child ? undefined : downloadAll}
    />
  );
}
