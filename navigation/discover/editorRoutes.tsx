import { watchListing } from '../../api/discover/listings';
import { AwaitRecord, useFeedback } from '../../components';
import type { ListingFormValues } from '../../data/discover/listingFields';
import { listingTypeLabels, type Listing } from '../../data/discover/records';
import { Refusal } from '../../data/refusal';
import { buildEmptyListing, buildListingCopy } from '../../domain/discover/content';
import { countSignUps } from '../../domain/discover/programs/enrollment';
import { isPostponement } from '../../domain/discover/programs/signUp';
import { counted } from '../../domain/words';
import { usePro } from '../../hooks/account/useAccount';
import { useTeam } from '../../hooks/teams/useTeam';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { RouteProps } from '../types';
import { ListingEditor } from './ListingEditor';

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

export function CopyListingRoute({ navigation, route }: RouteProps<'CopyListing'>) {
  const title = 'Run it again';
  const listingId = useDraftId();
  const now = useNow();
  const state = useLive(watchListing(route.params.listingId));
  return (
    <AwaitRecord title={title} state={state}>
      {(source) => (
        <ListingEditor
          title={title}
          listing={buildListingCopy(source, listingId, now)}
          onSaved={() => navigation.replace('Listing', { listingId })}
        />
      )}
    </AwaitRecord>
  );
}

export function EditListingRoute({ navigation, route }: RouteProps<'EditListing'>) {
  const { confirm } = useFeedback();
  const state = useLive(watchListing(route.params.listingId));

  async function confirmPostponement(listing: Listing, values: ListingFormValues) {
    if (!isPostponement(listing, values, new Date())) return;
    const isConfirmed = await confirm({
      title: 'Was it postponed?',
      message: `Its dates have passed. Saving moves its ${counted(countSignUps(listing), 'sign-up')} to the new dates, with no new invoices.`,
      confirmLabel: 'Yes, move the sign-ups',
      cancelLabel: 'No',
    });
    if (!isConfirmed) {
      const sentence = 'To start with no sign-ups, go back and choose “Run it again”.';
      throw new Refusal('not-postponed', sentence);
    }
  }

  return (
    <AwaitRecord title="Edit listing" state={state}>
      {(listing) => (
        <ListingEditor
          title="Edit listing"
          listing={listing}
          onBeforeSave={(values) => confirmPostponement(listing, values)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </AwaitRecord>
  );
}
