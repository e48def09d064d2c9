import { useMemo } from 'react';
import { watchTeamsArchivedSince } from '../../api/teams/teams';
import type { Loadable } from '../../data/loadable';
import { useMemberships } from '../teams/useMemberships';
import { useLive } from '../useLive';
import type { Household } from './useHousehold';

/** Adds the teams that were archived after `since` to `household`. Adds none if `since` is null. */
export function useArchivedTeams(
  household: Loadable<Household>,
  since: Date | null,
): Loadable<Household> {
  const memberships = useMemberships();
  const archived = useLive(
    memberships && since && watchTeamsArchivedSince(memberships, since),
  ).data;
  const current = household.data;
  const data = useMemo(() => {
    if (!current || !archived?.length) return current;
    const teams = [...current.teams, ...archived];
    return { ...current, teams, teamIds: teams.map(({ id }) => id).sort() };
  }, [current, archived]);
  return { ...household, data };
}
