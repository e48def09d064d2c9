import { useMemo } from 'react';
import type { CalendarViewer } from '../../api/calendar/sources';
import { childrenOf } from '../../api/family/children';
import { known } from '../../api/source';
import type { Child } from '../../data/family/records';
import { allLoaded, type Loadable } from '../../data/loadable';
import type { ChildNames } from '../../domain/calendar/clashes';
import type { Viewpoint } from '../../domain/calendar/items';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';
import { useMyTeams } from '../teams/useMyTeams';
import { useLive } from '../useLive';

export interface Household extends CalendarViewer, Viewpoint {
  names: ChildNames;
}

/** Whose things belong on the signed-in person's calendar. */
export function useHousehold(): Loadable<Household> {
  const { id: uid, name, role, child } = useAccount().user;
  const childId = child?.childId ?? null;
  const isBarred = useStanding() === 'barred';
  const takesBookings = !isBarred && (role === 'trainer' || role === 'media');
  const organizesPrograms = !isBarred && role === 'coach';
  const family = useLive(childId ? known<Child[]>('children/none', []) : childrenOf(uid));
  const myTeams = useMyTeams();
  const [children, teams] = [family.data, myTeams.data];

  const data = useMemo(() => {
    if (!children || !teams) return undefined;
    const names = childId
      ? { [childId]: name }
      : Object.fromEntries(children.map((one) => [one.id, one.firstName]));
    const teamIds = teams.map((team) => team.id).sort();
    return {
      uid,
      childId,
      takesBookings,
      organizesPrograms,
      teams,
      teamIds,
      names,
      childIds: Object.keys(names),
    };
  }, [uid, name, childId, takesBookings, organizesPrograms, children, teams]);

  return { ...allLoaded({ family, myTeams }), data };
}
