import type { Memberships } from '../../api/teams/teams';
import { canChildSeeTeams } from '../../domain/teams/access';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';

/**
 * The team fields that the signed-in user may query by, or null for a child with no team
 * permission. The rules reject a whole query if any one of its filters is not allowed.
 */
export function useMemberships(): Memberships | null {
  const { id, role, child } = useAccount().user;
  const standing = useStanding();
  if (child) return canChildSeeTeams(child.permissions) ? { childIds: child.childId } : null;
  const canBeStaff = role === 'coach' && standing !== 'barred';
  return canBeStaff ? { staffIds: id, guardianIds: id } : { guardianIds: id };
}
