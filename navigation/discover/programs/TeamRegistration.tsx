import { watchTeamListing } from '../../../api/discover/listings';
import { LoadStatus, Stack } from '../../../components';
import { useTeam } from '../../../hooks/teams/useTeam';
import { useLive } from '../../../hooks/useLive';
import { space } from '../../../theme';
import { ProgramSignUps } from './ProgramSignUps';

/** The head coach's Registration tab: the terms and sign-ups of the team's own listing. */
export function TeamRegistration({ teamId }: { teamId: string }) {
  const team = useTeam(teamId);
  const listing = useLive(team.data ? watchTeamListing(team.data.listingId) : null);
  if (listing.data) return <ProgramSignUps listing={listing.data} />;
  return (
    <Stack style={{ padding: space.lg }}>
      <LoadStatus state={team.data ? listing : team} />
    </Stack>
  );
}
