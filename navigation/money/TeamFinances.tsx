import { FinancesList } from '../../components/money/FinancesList';
import { useFinances } from '../../hooks/money/useFinances';
import { useTeam } from '../../hooks/teams/useTeam';
import { useAppNavigation } from '../useAppNavigation';

const archivedMessage = 'This season is archived. You can still settle its invoices.';

/** The head coach's Finances tab. */
export function TeamFinances({ teamId }: { teamId: string }) {
  const { navigate } = useAppNavigation();
  const team = useTeam(teamId).data;
  const finances = useFinances(teamId);
  return (
    <FinancesList
      {...finances}
      blockedReason={finances.blockedReason ?? (team?.archivedAt ? archivedMessage : null)}
      actions={[
        { label: 'Bill the roster', onPress: () => navigate('BillRoster', { teamId }) },
        { label: 'New invoice', onPress: () => navigate('NewInvoice', { teamId }) },
      ]}
      onOpenPlan={() => navigate('Subscription')}
      onOpen={(invoiceId) => navigate('Invoice', { invoiceId })}
    />
  );
}
