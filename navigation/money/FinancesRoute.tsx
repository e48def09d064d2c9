import { useFinances } from '../../hooks/money/useFinances';
import { FinancesScreen } from '../../screens/money/FinancesScreen';
import type { RouteProps } from '../types';

export function FinancesRoute({ navigation: { navigate } }: RouteProps<'Finances'>) {
  return (
    <FinancesScreen
      {...useFinances()}
      actions={[{ label: 'New invoice', onPress: () => navigate('NewInvoice') }]}
      onOpenPlan={() => navigate('Subscription')}
      onOpen={(invoiceId) => navigate('Invoice', { invoiceId })}
    />
  );
}
