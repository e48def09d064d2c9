import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { Banner, Button, Stack, Text } from '../../components';
import { deliveryFileLimit } from '../../data/media/limits';
import type { Delivery, GigSummary } from '../../data/media/records';
import { formatMediaCounts, formatGigTitle } from '../../domain/media/labels';
import { AlbumScreen, type AlbumProps } from './AlbumScreen';

interface DeliveryScreenProps extends AlbumProps {
  gig: GigSummary;
  /** Undefined until the first file is delivered. */
  counts?: Delivery['counts'];
  /** Undefined for a child, who has view-only access. */
  onDownloadAll?: () => Promise<void>;
}

export function DeliveryScreen({ gig, counts, onDownloadAll, ...album }: DeliveryScreenProps) {
  const privacyMessage = album.isOwner
    ? 'Only you and this family can see these. They get each file just as you add it.'
    : `Only your family and ${gig.proName} can see these.`;
  return (
    <AlbumScreen
      {...album}
      title={formatGigTitle(gig)}
      subtitle={gig.place}
      fileLimit={deliveryFileLimit}
      empty={{
        title: 'No files yet',
        message: album.isOwner
          ? 'Add the photos and videos from this gig, and we’ll tell the family.'
          : `We’ll tell you as soon as ${gig.proName} delivers them.`,
      }}
      intro={
        <Stack>
          <Banner icon={Lock} message={privacyMessage} />
          {counts && (
            <Text variant="overline" color="secondary">
              {formatMediaCounts(counts)}
            </Text>
          )}
        </Stack>
      }
      footer={
        counts &&
        onDownloadAll && <Button icon={Download} label="Download all" onPress={onDownloadAll} />
      }
    />
  );
}
