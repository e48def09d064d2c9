import { watchSettledInvoices, watchUnsettledInvoices } from '../../api/money/invoices';
import { allLoaded, mapLoadable } from '../../data/loadable';
import type { Invoice } from '../../data/money/records';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { useNow } from '../../hooks/useNow';
import { PaymentsScreen } from '../../screens/money/PaymentsScreen';
import type { RouteProps } from '../types';

/** The two listeners update separately, so an invoice whose status changes is briefly in both lists. */
function mergeInvoiceLists({ unsettled, settled }: Record<'unsettled' | 'settled', Invoice[]>) {
  const unsettledIds = new Set(unsettled.map(({ id }) => id));
  return [...unsettled, ...settled.filter(({ id }) => !unsettledIds.has(id))];
}

export function PaymentsRoute({ navigation }: RouteProps<'Payments'>) {
  const { user } = useAccount();
  const unsettled = useLive(watchUnsettledInvoices(user.id));
  const settled = useLivePages((count) => watchSettledInvoices(user.id, count));
  const all = mapLoadable(allLoaded({ unsettled, settled }), mergeInvoiceLists);
  return (
    <PaymentsScreen
      invoices={{ ...settled, ...all }}
      now={useNow()}
      onOpen={(invoiceId) => navigation.navigate('Invoice', { invoiceId })}
    />
  );
}
