import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { InvitationActions } from '../../components/teams/InvitationCard';
import { useDevice } from '../../hooks/handedIn';

export function useInvitationActions(): InvitationActions {
  const { confirm, toast } = useFeedback();
  const { randomToken } = useDevice();
  return {
    async onResend({ id, teamId, email }) {
      await call('resendInvitation', { teamId, invitationId: id, token: randomToken() });
      toast(`A new link was sent to ${email}`);
    },
    async onRevoke({ id, teamId, email }) {
      const isConfirmed = await confirm({
        title: 'Revoke this invitation?',
        message: `The link that was sent to ${email} will stop working.`,
        confirmLabel: 'Revoke invitation',
        danger: true,
      });
      if (!isConfirmed) return;
      await call('revokeInvitation', { teamId, invitationId: id });
      toast('Invitation revoked');
    },
  };
}
