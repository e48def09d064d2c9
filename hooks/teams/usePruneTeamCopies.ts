import { useEffect } from 'react';
import { getTeamRole } from '../../domain/teams/viewer';
import { getReadableSections, pruneTeamCopies } from '../../stores/teams/pruneTeamCopies';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';
import { useMyTeams } from './useMyTeams';

/** Deletes a team's offline data when the user loses access to it or its season is archived. */
export function usePruneTeamCopies(): void {
  const { user } = useAccount();
  const standing = useStanding();
  const teams = useMyTeams().data;
  useEffect(() => {
    if (!teams) return;
    const access = teams.map((team) => ({
      id: team.id,
      childIds: team.childIds,
      sections: getReadableSections(getTeamRole(team, user, standing), user.child?.permissions),
    }));
    pruneTeamCopies(user.id, access).catch(console.warn);
  }, [teams, user, standing]);
}
