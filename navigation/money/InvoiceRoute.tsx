import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { call } from '../../api/call';
import { watchInvoice } from '../../api/money/invoices';
import { AwaitRecord } from '../../components';
import type { MenuItem } from '../../components/Menu';
import type { Invoice } from '../../data/money/records';
import { formatReceipt } from '../../domain/money/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useDevice } from '../../hooks/handedIn';
import { useCardPayment } from '../../hooks/money/useCardPayment';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { InvoiceViewProps } from '../../screens/money/InvoicePage';
import { IssuedInvoiceScreen } from '../../screens/money/IssuedInvoiceScreen';
import { PayInvoiceScreen } from '../../screens/money/PayInvoiceScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

export function InvoiceRoute({ route }: RouteProps<'Invoice'>) {
  const { user } = useAccount();
  return (
    <AwaitRecord title="Invoice" state={useLive(watchInvoice(route.params.invoiceId))}>
      {(invoice) =>
        invoice.issuerId === user.id ? (
          <IssuerView invoice={invoice} />
        ) : (
          <PayerView invoice={invoice} />
        )
      }
    </AwaitRecord>
  );
}

function useInvoiceView(invoice: Invoice): InvoiceViewProps {
  const { navigate } = useAppNavigation();
  const { files } = useDevice();
  const now = useNow();
  const { bookingId } = invoice;
  const links: MenuItem[] = [];
  if (invoice.status === 'paid') {
    const file = { name: `pinnie-receipt-${invoice.paidOn}.txt`, mimeType: 'text/plain' };
    const onPress = () => files.shareText(file, formatReceipt(invoice, now));
    links.push({ icon: Share, title: 'Share receipt', onPress });
  }
  if (bookingId) {
    const onPress = () => navigate('Booking', { bookingId });
    links.push({ icon: CalendarDays, title: 'View booking', onPress });
  }
  return { invoice, now, links };
}

function IssuerView({ invoice }: { invoice: Invoice }) {
  const invoiceId = invoice.id;
  return (
    <IssuedInvoiceScreen
      {...useInvoiceView(invoice)}
      onReceived={(method) => call('markInvoicePaid', { invoiceId, method })}
      onNotReceived={() => call('markInvoiceNotReceived', { invoiceId })}
      onVoid={() => call('voidInvoice', { invoiceId })}
      onRefund={() => call('recordRefund', { invoiceId, extraPayment: invoice.paidTwice })}
    />
  );
}

function PayerView({ invoice }: { invoice: Invoice }) {
  const { navigate } = useAppNavigation();
  const { clipboard, otherApps } = useDevice();
  const view = useInvoiceView(invoice);
  const openReport = () => navigate('Report', { kind: 'invoice', targetId: invoice.id });
  const { registrationId } = invoice;
  const links = [...view.links];
  if (registrationId) {
    const onPress = () => navigate('Registration', { registrationId });
    links.push({ icon: CalendarDays, title: 'View registration', onPress });
  }
  return (
    <PayInvoiceScreen
      {...view}
      links={[...links, { icon: Flag, title: 'Report this invoice', onPress: openReport }]}
      onPayByCard={useCardPayment(invoice)}
      onReportPaid={(method) => call('reportInvoicePaid', { invoiceId: invoice.id, method })}
      onCopy={clipboard.copy}
      onOpenLink={otherApps.open}
    />
  );
}
