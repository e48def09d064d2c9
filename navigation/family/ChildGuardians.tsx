import { call } from '../../api/call';
import { watchPendingInvitations } from '../../api/family/guardians';
import { useFeedback } from '../../components';
import { GuardianList } from '../../components/family/GuardianList';
import type { Child, GuardianInvitation } from '../../data/family/records';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../useAppNavigation';

export function ChildGuardians({ child }: { child: Child }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const { confirm, toast } = useFeedback();

  async function removeGuardian(guardianId: string) {
    const name = child.guardianNames[guardianId];
    const confirmed = await confirm({
      title: `Remove ${name}?`,
      message: `They lose ${child.firstName}’s calendar, conversations, bookings and invoices right away. Their booking requests that are still waiting are cancelled.`,
      confirmLabel: 'Remove guardian',
      danger: true,
    });
    if (!confirmed) return;
    await call('removeGuardian', { childId: child.id, guardianId });
    toast(`${name} was removed`);
  }

  async function revokeInvitation({ id, email }: GuardianInvitation) {
    const confirmed = await confirm({
      title: 'Cancel this invitation?',
      message: `The link sent to ${email} will stop working.`,
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (confirmed) await call('revokeGuardianInvitation', { invitationId: id });
  }

  return (
    <GuardianList
      child={child}
      viewerId={user.id}
      invitations={useLive(
        child.parentId === user.id ? watchPendingInvitations(user.id, child.id) : null,
      )}
      now={useNow()}
      onInvite={() => navigate('InviteGuardian', { childId: child.id })}
      onRemove={removeGuardian}
      onRevoke={revokeInvitation}
    />
  );
}
