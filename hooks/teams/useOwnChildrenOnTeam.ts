import { childrenOf } from '../../api/family/children';
import { known } from '../../api/source';
import type { Child } from '../../data/family/records';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

const noChildren = known<Child[]>('children/none', []);

/** The signed-in user's children on `team`, found without reading its roster. */
export function useOwnChildrenOnTeam(team: Team): Loadable<Child[]> {
  const { user } = useAccount();
  const children = useLive(team.guardianIds.includes(user.id) ? childrenOf(user.id) : noChildren);
  return mapLoadable(children, (all) => all.filter(({ id }) => team.childIds.includes(id)));
}
