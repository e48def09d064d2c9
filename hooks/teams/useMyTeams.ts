import { useMemo } from 'react';
import { known } from '../../api/source';
import { watchActiveTeams } from '../../api/teams/teams';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import { useLive } from '../useLive';
import { useMemberships } from './useMemberships';

const noTeams = known<Team[]>('teams/none', []);

const sortByName = (teams: Team[]) => [...teams].sort((a, b) => a.name.localeCompare(b.name));

/** The unarchived teams that the signed-in user is on, as staff, guardian or player. */
export function useMyTeams(): Loadable<Team[]> {
  const memberships = useMemberships();
  const teams = useLive(memberships ? watchActiveTeams(memberships) : noTeams);
  return useMemo(() => mapLoadable(teams, sortByName), [teams]);
}
