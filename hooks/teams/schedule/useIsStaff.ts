import type { Team } from '../../../data/teams/records';
import { useAccount } from '../../account/useAccount';
import { useStanding } from '../../account/useStanding';

export function useIsStaff(team: Team | null | undefined): boolean {
  const { user } = useAccount();
  return useStanding() !== 'barred' && Boolean(team?.staffIds.includes(user.id));
}
