import { FamilyTeams } from '../../../components/family/FamilyTeams';
import { useMyTeams } from '../../../hooks/teams/useMyTeams';
import { useAppNavigation } from '../../useAppNavigation';

/** Renders nothing for a child with no team, or with no team permission. */
export function ChildTeams() {
  const { navigate } = useAppNavigation();
  const teams = useMyTeams();
  if (!teams.data?.length && !teams.error) return null;
  return <FamilyTeams teams={teams} onOpen={({ id }) => navigate('Team', { teamId: id })} />;
}
