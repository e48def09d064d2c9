import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import type { RosterEntry } from '../../data/teams/records';
import { useRoster } from './useRoster';
import { useTeamMembership, type TeamMembership } from './useTeamMembership';

export interface TeamPlayer extends TeamMembership {
  player: RosterEntry;
}

/** Selects `playerId` from the whole roster, so that the roster's offline copy serves it. */
export function usePlayer(teamId: string, playerId: string): Loadable<TeamPlayer | null> {
  const state = allLoaded({ membership: useTeamMembership(teamId), roster: useRoster(teamId) });
  return mapLoadable(state, ({ membership, roster }) => {
    const player = roster.find(({ id }) => id === playerId);
    return membership && player ? { ...membership, player } : null;
  });
}
