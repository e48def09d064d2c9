import { fetchAllPlayers } from '../../../api/teams/import/players';
import type { Team } from '../../../data/teams/records';
import { buildRosterCsv } from '../../../domain/teams/import/exports';
import { useCsvSharing } from './useCsvSharing';

export const useRosterExport = (team: Team) =>
  useCsvSharing(team, 'roster', async () => buildRosterCsv(await fetchAllPlayers(team.id)));
