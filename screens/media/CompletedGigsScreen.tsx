import Images from 'lucide-react-native/icons/images';
import { Badge, List, ListRow, Screen } from '../../components';
import { Thumbnail } from '../../components/media/Thumbnail';
import type { Booking } from '../../data/booking/records';
import type { Paged } from '../../data/loadable';
import type { Delivery } from '../../data/media/records';
import { formatMediaCounts, formatGigTitle } from '../../domain/media/labels';

interface CompletedGigsScreenProps {
  gigs: Paged<Booking & { delivery?: Delivery }>;
  onOpen: (bookingId: string) => void;
}

/** A media pro's completed gigs, each with its delivery status. */
export function CompletedGigsScreen({ gigs, onOpen }: CompletedGigsScreenProps) {
  return (
    <Screen fixed title="Deliveries">
      <List
        state={gigs}
        empty={{
          icon: Images,
          title: 'No completed gigs yet',
          message: 'When a gig ends, come here to send the family their photos and videos.',
        }}
        renderItem={({ delivery, ...gig }) => (
          <ListRow
            leading={<Thumbnail url={delivery?.coverUrl} style={{ width: 72, height: 72 }} />}
            title={formatGigTitle(gig)}
            detail={[`For ${gig.parentName}`, delivery && formatMediaCounts(delivery.counts)]}
            onPress={() => onOpen(gig.id)}
          >
            {!delivery && <Badge label="To deliver" tone="live" />}
          </ListRow>
        )}
      />
    </Screen>
  );
}
