import { watchDeliveries } from '../../api/media/deliveries';
import { LoadStatus, Section, Text } from '../../components';
import { DeliveryCard } from '../../components/media/DeliveryCard';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useAppNavigation } from '../useAppNavigation';

// A query allows one array-contains and the rules require it on `guardianIds`, so `childId` is
// filtered on the client.
const queryLimit = 30;
const previewCount = 2;

/** The latest deliveries of `childId`, for the child's page. */
export function ChildDeliveries({ childId }: { childId: string }) {
  const { navigate } = useAppNavigation();
  const familyDeliveries = useLive(watchDeliveries('guardian', useAccount().user.id, queryLimit));
  const childDeliveries = familyDeliveries.data?.filter(({ childIds }) =>
    childIds.includes(childId),
  );
  const link = { label: 'All photos', onPress: () => navigate('Deliveries') };
  return (
    <Section title="Photos and videos" link={familyDeliveries.data?.length ? link : undefined}>
      <LoadStatus state={familyDeliveries} />
      {childDeliveries?.length === 0 && (
        <Text variant="detail" color="secondary">
          Book a media pro for a game, and what they shoot arrives here.
        </Text>
      )}
      {childDeliveries?.slice(0, previewCount).map((delivery) => (
        <DeliveryCard
          key={delivery.id}
          delivery={delivery}
          onPress={() => navigate('Delivery', { bookingId: delivery.id })}
        />
      ))}
    </Section>
  );
}
