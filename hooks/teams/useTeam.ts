import { watchTeam } from '../../api/teams/teams';
import { useLive } from '../useLive';

/** Waits while the id is not known yet. */
export const useTeam = (teamId: string | undefined) => useLive(teamId ? watchTeam(teamId) : null);
