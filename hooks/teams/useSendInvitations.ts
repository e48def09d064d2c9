import { call } from '../../api/call';
import type { InvitedRole } from '../../data/teams/records';
import { useDevice } from '../handedIn';

interface InvitationTarget {
  teamId: string;
  role: InvitedRole;
  playerId?: string;
}

/** Returns a function that invites each of `emails` with a new random token. */
export function useSendInvitations({ teamId, role, playerId }: InvitationTarget) {
  const { randomToken } = useDevice();
  const playerIds = playerId ? [playerId] : [];
  return (emails: readonly string[]) => {
    const invitees = emails.map((email) => ({ email, token: randomToken(), playerIds }));
    return call('sendInvitation', { teamId, role, invitees });
  };
}
