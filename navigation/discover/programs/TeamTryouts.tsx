import Plus from 'lucide-react-native/icons/plus';
import { watchTeamTryouts } from '../../../api/discover/listings';
import { Button, List } from '../../../components';
import { listingIcons } from '../../../components/discover/listingIcons';
import { OwnListingRow } from '../../../components/discover/OwnListingRow';
import { useAccount } from '../../../hooks/account/useAccount';
import { useTeam } from '../../../hooks/teams/useTeam';
import { useLivePages } from '../../../hooks/useLivePages';
import { useAppNavigation } from '../../useAppNavigation';

/** The head coach's Tryouts tab. */
export function TeamTryouts({ teamId }: { teamId: string }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const isArchived = Boolean(useTeam(teamId).data?.archivedAt);
  const tryouts = useLivePages((count) => watchTeamTryouts(user.id, teamId, count));
  const createTryout = () => navigate('NewListing', { type: 'tryout', teamId });
  return (
    <List
      state={tryouts}
      header={!isArchived && <Button small icon={Plus} label="New tryout" onPress={createTryout} />}
      empty={{
        icon: listingIcons.tryout,
        title: 'No tryouts yet',
        message: 'Families find a tryout in Discover, and players you accept join the roster.',
      }}
      renderItem={(listing) => (
        <OwnListingRow
          listing={listing}
          onPress={() => navigate('SignUps', { listingId: listing.id })}
        />
      )}
    />
  );
}
