import { watchListing } from '../../../api/discover/listings';
import { AwaitRecord, Screen } from '../../../components';
import { mapLoadable } from '../../../data/loadable';
import { useAccount } from '../../../hooks/account/useAccount';
import { useLive } from '../../../hooks/useLive';
import type { RouteProps } from '../../types';
import { ProgramSignUps } from './ProgramSignUps';

export function SignUpsRoute({ route }: RouteProps<'SignUps'>) {
  const { user } = useAccount();
  const state = useLive(watchListing(route.params.listingId));
  const ownListing = mapLoadable(state, (listing) =>
    listing?.ownerId === user.id ? listing : null,
  );
  return (
    <AwaitRecord title="Sign-ups" state={ownListing}>
      {(listing) => (
        <Screen fixed title="Sign-ups" subtitle={listing.title}>
          <ProgramSignUps listing={listing} />
        </Screen>
      )}
    </AwaitRecord>
  );
}
