import { watchOwnerListings } from '../../api/discover/listings';
import type { ProgramType } from '../../data/discover/records';
import { useAccount } from '../../hooks/account/useAccount';
import { useLivePages } from '../../hooks/useLivePages';
import { MyListingsScreen } from '../../screens/discover/MyListingsScreen';
import type { RouteProps } from '../types';

export function MyListingsRoute({ navigation }: RouteProps<'MyListings'>) {
  const { user } = useAccount();
  const listings = useLivePages((count) => watchOwnerListings(user.id, count));

  // Creating a team also creates its listing.
  const createListing = (type: ProgramType) =>
    type === 'team' ? navigation.navigate('NewTeam') : navigation.navigate('NewListing', { type });

  return (
    <MyListingsScreen
      listings={listings}
      onOpen={(listingId) => navigation.navigate('Listing', { listingId })}
      onCreate={user.role === 'coach' ? createListing : undefined}
    />
  );
}
