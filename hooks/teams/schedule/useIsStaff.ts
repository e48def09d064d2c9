import type { Team } from '../../../data/teams/records';
import { getTeamRole, isStaffRole } from '../../../domain/teams/viewer';
import { useAccount } from '../../account/useAccount';
import { useStanding } from '../../account/useStanding';

export function useIsStaff(team: Team | null | undefined): boolean {
  const { user } = useAccount();
  const standing = useStanding();
  const role = team && getTeamRole(team, user, standing);
  return role ? isStaffRole(role) : false;
}
