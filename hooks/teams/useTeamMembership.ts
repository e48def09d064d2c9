import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import { getTeamRole, type TeamRole } from '../../domain/teams/viewer';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';
import { useTeam } from './useTeam';

export interface TeamMembership {
  team: Team;
  role: TeamRole;
  /** True for the head coach of an unarchived team. */
  canManage: boolean;
}

/** A team with the signed-in user's role on it. The data is null if they have none. */
export function useTeamMembership(teamId: string): Loadable<TeamMembership | null> {
  const { user } = useAccount();
  const standing = useStanding();
  return mapLoadable(useTeam(teamId), (team) => {
    const role = team && getTeamRole(team, user, standing);
    if (!team || !role) return null;
    return { team, role, canManage: role === 'coach' && team.archivedAt === null };
  });
}
