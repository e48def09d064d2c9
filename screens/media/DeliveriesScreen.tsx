import Images from 'lucide-react-native/icons/images';
import { List, Screen } from '../../components';
import { DeliveryCard } from '../../components/media/DeliveryCard';
import type { Paged } from '../../data/loadable';
import type { Delivery } from '../../data/media/records';

interface DeliveriesScreenProps {
  deliveries: Paged<Delivery>;
  onOpen: (bookingId: string) => void;
  /** Undefined in a child's Media tab. */
  onDiscover?: () => void;
}

export function DeliveriesScreen({ deliveries, onOpen, onDiscover }: DeliveriesScreenProps) {
  const emptyStateHint = onDiscover
    ? {
        message: 'Book a media pro for a game, and what they shoot arrives here.',
        action: { label: 'Open Discover', onPress: onDiscover },
      }
    : { message: 'When a photographer comes to your game, you’ll find the pictures here.' };
  return (
    <Screen fixed title={onDiscover ? 'Photos and videos' : 'Media'}>
      <List
        state={deliveries}
        empty={{ icon: Images, title: 'No photos or videos yet', ...emptyStateHint }}
        renderItem={(delivery) => (
          <DeliveryCard delivery={delivery} onPress={() => onOpen(delivery.id)} />
        )}
      />
    </Screen>
  );
}
