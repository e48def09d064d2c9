import { useMemo } from 'react';
import { watchRoster } from '../../api/teams/roster';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { RosterEntry } from '../../data/teams/records';
import { sortPlayersByName } from '../../domain/teams/roster';
import { useLive } from '../useLive';

/** A team's active players and those added by name. Waits while the id is not known yet. */
export function useRoster(teamId: string | undefined): Loadable<RosterEntry[]> {
  const roster = useLive(teamId ? watchRoster(teamId) : null);
  return useMemo(() => mapLoadable(roster, sortPlayersByName), [roster]);
}
