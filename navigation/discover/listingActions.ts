import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { ListingCapabilities } from '../../components/discover/ListingDetails';
import type { Listing } from '../../data/discover/records';
import { linkTo } from '../../data/links';
import { useDevice, useServices } from '../../hooks/handedIn';
import { useAppNavigation } from '../useAppNavigation';

export function useListingCapabilities(): ListingCapabilities {
  const { MapView, otherApps } = useDevice();
  const { cardPayments } = useServices();
  return { MapView, cardsAvailable: Boolean(cardPayments), onDirections: otherApps.directionsTo };
}

export function useShareListing({ id, title }: Listing): () => Promise<void> {
  const { shareLink } = useDevice();
  const { toast } = useFeedback();
  return async () => {
    const outcome = await shareLink(`${title} on Pinnie`, linkTo('Listing', id));
    if (outcome === 'copied') toast('Link copied');
  };
}

/** The owner's actions that the listing screen and the sign-up list have in common. */
export function useOwnerActions(listing: Listing) {
  const { navigate } = useAppNavigation();
  const { toast } = useFeedback();
  const listingId = listing.id;
  return {
    onShare: useShareListing(listing),
    onEdit: () => navigate('EditListing', { listingId }),
    onCopy: () => navigate('CopyListing', { listingId }),
    onSubscribe: () => navigate('Subscription'),
    async onPublish() {
      await call('setListingStatus', { listingId, status: 'published' });
      toast('Families can now find it in Discover');
    },
  };
}
