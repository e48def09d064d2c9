import { useIsFocused } from '@react-navigation/native';
import { deleteAccount, fetchDeletionBlockers } from '../../../api/account/privacy/deletion';
import { reauthenticate } from '../../../api/account/privacy/password';
import { AwaitRecord, useFeedback } from '../../../components';
import { allLoaded } from '../../../data/loadable';
import { useDataExport } from '../../../hooks/account/privacy/useDataExport';
import { useAccount } from '../../../hooks/account/useAccount';
import { useManagedChildren } from '../../../hooks/family/useManagedChildren';
import { useLive } from '../../../hooks/useLive';
import { DeleteAccountScreen } from '../../../screens/account/privacy/DeleteAccountScreen';
import { DeletionBlockedScreen } from '../../../screens/account/privacy/DeletionBlockedScreen';
import type { RouteProps } from '../../types';

export function DeleteAccountRoute({ navigation }: RouteProps<'DeleteAccount'>) {
  const { pro } = useAccount();
  const { confirm, toast } = useFeedback();
  const exportData = useDataExport();
  const state = allLoaded({
    // Refetched on focus, since the user may have just settled an invoice.
    blockers: useLive(useIsFocused() ? fetchDeletionBlockers() : null),
    family: useManagedChildren(),
  });

  async function confirmAndDelete(password: string) {
    await reauthenticate(password);
    const confirmed = await confirm({
      title: 'Delete your account?',
      message: 'This starts right away and can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (!confirmed) return;
    await deleteAccount();
    toast(
      pro ? 'Your account was deleted. Remember to cancel your plan.' : 'Your account was deleted',
    );
  }

  return (
    <AwaitRecord title="Delete account" state={state}>
      {({ blockers, family }) =>
        blockers.length > 0 ? (
          <DeletionBlockedScreen
            blockers={blockers}
            onOpen={(invoiceId) => navigation.navigate('Invoice', { invoiceId })}
          />
        ) : (
          <DeleteAccountScreen
            family={family}
            onOpenPlan={pro ? () => navigation.navigate('Subscription') : undefined}
            onExport={() => exportData()}
            onDelete={confirmAndDelete}
          />
        )
      }
    </AwaitRecord>
  );
}
