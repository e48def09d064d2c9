import { call } from '../../api/call';
import { watchListing } from '../../api/discover/listings';
import { watchFamilyRegistrationsInProgram } from '../../api/discover/registrations';
import { AwaitRecord, useFeedback } from '../../components';
import type { Listing } from '../../data/discover/records';
import { isProgramType } from '../../domain/discover/content';
import { acceptsSignUps } from '../../domain/discover/programs/signUp';
import { useAccount } from '../../hooks/account/useAccount';
import { useChildren } from '../../hooks/family/useChildren';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { ListingScreen } from '../../screens/discover/ListingScreen';
import { OwnListingScreen } from '../../screens/discover/OwnListingScreen';
import { useStartConversation } from '../messages/useStartConversation';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { useOwnerActions, useShareListing } from './listingActions';
import { ListingSections } from './ListingSections';

export function ListingRoute({ route }: RouteProps<'Listing'>) {
  const { user } = useAccount();
  const state = useLive(watchListing(route.params.listingId));
  return (
    <AwaitRecord title="Listing" state={state}>
      {(listing) =>
        listing.ownerId === user.id ? (
          <OwnListing listing={listing} />
        ) : (
          <PublicListing listing={listing} />
        )
      }
    </AwaitRecord>
  );
}

function PublicListing({ listing }: { listing: Listing }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const now = useNow();
  const startConversation = useStartConversation();
  const shareListing = useShareListing(listing);
  const { id: listingId, ownerId: proId, type } = listing;
  const registrations = useLive(
    isProgramType(type) ? watchFamilyRegistrationsInProgram(user.id, listingId) : null,
  );
  return (
    <ListingScreen
      listing={listing}
      registrations={registrations.data ?? []}
      now={now}
      onBook={() => navigate(type === 'media' ? 'ProposeGig' : 'Book', { proId })}
      onRegister={() => navigate('Register', { listingId })}
      onMessage={() => startConversation(proId)}
      onShare={shareListing}
      onReport={() => navigate('Report', { kind: 'listing', targetId: listingId })}
      onOpenRegistration={(registrationId) => navigate('Registration', { registrationId })}
    >
      <ListingSections listing={listing} />
    </ListingScreen>
  );
}

function OwnListing({ listing }: { listing: Listing }) {
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const ownerActions = useOwnerActions(listing);
  const now = useNow();
  const hasChildren = Boolean(useChildren().data?.length);
  const listingId = listing.id;
  const openSignUpForm = () => navigation.navigate('Register', { listingId });

  async function deleteListing() {
    await call('deleteListing', { listingId });
    toast('Listing deleted');
    navigation.goBack();
  }

  return (
    <OwnListingScreen
      listing={listing}
      {...ownerActions}
      onHide={() => call('setListingStatus', { listingId, status: 'hidden' })}
      onOpenSignUps={() => navigation.navigate('SignUps', { listingId })}
      onRegister={hasChildren && acceptsSignUps(listing, now) ? openSignUpForm : undefined}
      onDelete={deleteListing}
    >
      <ListingSections listing={listing} />
    </OwnListingScreen>
  );
}
