import { watchBooking } from '../../api/booking/bookings';
import {
  watchDeliveredFiles,
  watchGigDeliveries,
  fetchDeliveredFiles,
} from '../../api/media/deliveries';
import { known } from '../../api/source';
import { AwaitRecord, useFeedback } from '../../components';
import { AskYourParent } from '../../components/family/AskYourParent';
import type { ItemActions } from '../../components/media/ItemButtons';
import { mapLoadable } from '../../data/loadable';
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

const title = 'Photos and videos';

export function DeliveryRoute({ route }: RouteProps<'Delivery'>) {
  const { bookingId } = route.params;
  const { child } = useAccount().user;
  if (!child) return <AdultDelivery bookingId={bookingId} />;
  if (!child.permissions.media) return <AskYourParent area="Media" />;
  return <ChildDelivery bookingId={bookingId} childId={child.childId} />;
}

/** Describes the gig from the booking, because no delivery exists before the first file. */
function AdultDelivery({ bookingId }: { bookingId: string }) {
  const { user } = useAccount();
  const booking = useLive(watchBooking(bookingId));
  const participant = booking.data?.proId === user.id ? 'pro' : 'guardian';
  const deliveries = useLive(
    booking.data ? watchGigDeliveries(participant, user.id, bookingId) : null,
  );
  return (
    <AwaitRecord title={title} state={booking}>
      {(gig) => (
        <AwaitRecord title={title} state={deliveries}>
          {([delivery]) => <DeliveryAlbum gig={gig} counts={delivery?.counts} />}
        </AwaitRecord>
      )}
    </AwaitRecord>
  );
}

/** Describes the gig from the delivery, because the media permission does not cover bookings. */
function ChildDelivery({ bookingId, childId }: { bookingId: string; childId: string }) {
  const deliveries = useLive(watchGigDeliveries('child', childId, bookingId));
  return (
    <AwaitRecord title={title} state={mapLoadable(deliveries, ([delivery]) => delivery ?? null)}>
      {(delivery) => <DeliveryAlbum gig={delivery} counts={delivery.counts} />}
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
        counts ? watchDeliveredFiles(gig, count) : known<MediaItem[]>('no-files', []),
      )}
      uploader={useUploader(gig.id)}
      actions={user.child ? actions : { ...actions, ...exportActions }}
      onDownloadAll={user.child ? undefined : downloadAll}
    />
  );
}
