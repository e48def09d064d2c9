import { watchSettledInvoices, watchUnsettledInvoices } from '../../api/money/invoices';
import { allLoaded, mapLoadable } from '../../data/loadable';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { useNow } from '../../hooks/useNow';
import { PaymentsScreen } from '../../screens/money/PaymentsScreen';
import type { RouteProps } from '../types';

export function PaymentsRoute({ navigation }: RouteProps<'Payments'>) {
  const { user } = useAccount();
  const unsettled = useLive(watchUnsettledInvoices(user.id));
  const settled = useLivePages((count) => watchSettledInvoices(user.id, count));
  const all = mapLoadable(allLoaded({ unsettled, settled }), (both) => Object.values(both).flat());
  return (
    <PaymentsScreen
      invoices={{ ...all, loadMore: settled.loadMore }}
      now={useNow()}
      onOpen={(invoiceId) => navigation.navigate('Invoice', { invoiceId })}
    />
  );
}
