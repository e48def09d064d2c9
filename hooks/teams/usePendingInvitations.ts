import { watchPendingInvitations } from '../../api/teams/invitations';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Invitation } from '../../data/teams/records';
import { useLive } from '../useLive';
import type { TeamMembership } from './useTeamMembership';

/** Sorted by address. The data stays undefined unless `canManage` is true. */
export function usePendingInvitations({ team, canManage }: TeamMembership): Loadable<Invitation[]> {
  const invitations = useLive(canManage ? watchPendingInvitations(team.id) : null);
  return mapLoadable(invitations, (all) => [...all].sort((a, b) => a.email.localeCompare(b.email)));
}
