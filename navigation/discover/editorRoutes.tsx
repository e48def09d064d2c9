import { call } from '../../api/call';
import { watchListing } from '../../api/discover/listings';
import { AwaitRecord, useFeedback } from '../../components';
import type { ListingFormValues } from '../../data/discover/listingFields';
import { listingTypeLabels, type ListingCore } from '../../data/discover/records';
import { composeListing, getListingZip } from '../../domain/discover/compose';
import { buildEmptyListing } from '../../domain/discover/content';
import { placeOfZip } from '../../domain/zips';
import { usePro } from '../../hooks/account/useAccount';
import { useTeam } from '../../hooks/teams/useTeam';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useToday } from '../../hooks/useToday';
import { ListingEditorScreen } from '../../screens/discover/editor/ListingEditorScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { useListingCapabilities } from './listingActions';

export function NewListingRoute({ navigation, route }: RouteProps<'NewListing'>) {
  const { type, teamId } = route.params;
  const { user, pro } = usePro();
  const listingId = useDraftId();
  const team = useTeam(teamId);
  const title = `New ${listingTypeLabels[type].toLowerCase()}`;
  const listing = buildEmptyListing({
    id: listingId,
    ownerId: user.id,
    type,
    sport: pro.sports[0] ?? 'other',
    zip: user.zip,
    registrationOpen: true,
    createdAt: useNow(),
  });

  if (!teamId) {
    const openListing = () => navigation.replace('Listing', { listingId });
    return <ListingEditor title={title} listing={listing} onSaved={openListing} />;
  }
  return (
    <AwaitRecord title={title} state={team}>
      {({ name, sport }) => (
        <ListingEditor
          title={title}
          listing={{ ...listing, teamId, title: `${name} Tryout`, sport }}
          onSaved={() => navigation.goBack()}
        />
      )}
    </AwaitRecord>
  );
}

export function EditListingRoute({ navigation, route }: RouteProps<'EditListing'>) {
  const state = useLive(watchListing(route.params.listingId));
  return (
    <AwaitRecord title="Edit listing" state={state}>
      {(listing) => (
        <ListingEditor title="Edit listing" listing={listing} onSaved={() => navigation.goBack()} />
      )}
    </AwaitRecord>
  );
}

interface ListingEditorProps {
  title: string;
  listing: ListingCore;
  onSaved: () => void;
}

function ListingEditor({ title, listing, onSaved }: ListingEditorProps) {
  const { navigate } = useAppNavigation();
  const { toast } = useFeedback();
  const owner = usePro();
  const today = useToday();
  const capabilities = useListingCapabilities();
  const pickPhoto = usePhotoUpload('listings');

  async function buildPreview(values: ListingFormValues) {
    const edited = { ...listing, ...values };
    return composeListing(
      edited,
      owner,
      await placeOfZip(getListingZip(edited, owner)),
      new Date(),
    );
  }

  async function saveListing(values: ListingFormValues) {
    const teamId = listing.teamId ?? undefined;
    await call('saveListing', { ...values, listingId: listing.id, teamId });
    toast(values.publish ? 'Families can now find it in Discover' : 'Saved');
    onSaved();
  }

  return (
    <ListingEditorScreen
      title={title}
      listing={listing}
      today={today}
      capabilities={capabilities}
      onPickPhoto={pickPhoto}
      onPreview={buildPreview}
      onSave={saveListing}
      onEditProfile={() => navigate('EditProfile')}
    />
  );
}
