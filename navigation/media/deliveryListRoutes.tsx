import { watchDeliveries } from '../../api/media/deliveries';
import { AskYourParent } from '../../components/family/AskYourParent';
import { useAccount } from '../../hooks/account/useAccount';
import { useCompletedGigs } from '../../hooks/media/useCompletedGigs';
import { useLivePages } from '../../hooks/useLivePages';
import { CompletedGigsScreen } from '../../screens/media/CompletedGigsScreen';
import { DeliveriesScreen } from '../../screens/media/DeliveriesScreen';
import { useAppNavigation } from '../useAppNavigation';

function useOpenDelivery() {
  const { navigate } = useAppNavigation();
  return (bookingId: string) => navigate('Delivery', { bookingId });
}

export function CompletedGigsRoute() {
  return <CompletedGigsScreen gigs={useCompletedGigs()} onOpen={useOpenDelivery()} />;
}

export function DeliveriesRoute() {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  return (
    <DeliveriesScreen
      deliveries={useLivePages((count) => watchDeliveries('guardian', user.id, count))}
      onOpen={useOpenDelivery()}
      onDiscover={() =>
        user.role === 'parent'
          ? navigate('Tabs', { screen: 'Discover' }, { pop: true })
          : navigate('Explore')
      }
    />
  );
}

export function ChildMediaRoute() {
  const { child } = useAccount().user;
  const canViewMedia = child?.permissions.media;
  const onOpen = useOpenDelivery();
  const deliveries = useLivePages(
    canViewMedia ? (count) => watchDeliveries('child', child.childId, count) : null,
  );
  if (!canViewMedia) return <AskYourParent area="Media" />;
  return <DeliveriesScreen deliveries={deliveries} onOpen={onOpen} />;
}
