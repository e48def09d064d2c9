import { FinancesList } from '../../components/money/FinancesList';
import type { Team } from '../../data/teams/records';
import { useFinances } from '../../hooks/money/useFinances';
import { useAppNavigation } from '../useAppNavigation';

/** The head coach's Finances tab. */
export function TeamFinances({ team }: { team: Team }) {
  const { navigate } = useAppNavigation();
  const teamId = team.id;
  const finances = useFinances(teamId);
  const archived = 'This season is archived. You can still settle its invoices.';
  return (
    <FinancesList
      {...finances}
      blockedReason={team.archivedAt ? archived : finances.blockedReason}
      actions={[
        { label: 'Bill the roster', onPress: () => navigate('BillRoster', { teamId }) },
        { label: 'New invoice', onPress: () => navigate('NewInvoice', { teamId }) },
      ]}
      onOpen={(invoiceId) => navigate('Invoice', { invoiceId })}
    />
  );
}
