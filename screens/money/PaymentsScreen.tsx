import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { List, Screen, Section, StatTiles } from '../../components';
import { InvoiceRow } from '../../components/money/InvoiceRow';
import type { Paged } from '../../data/loadable';
import type { Invoice } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { sum, unique } from '../../domain/lists';
import { getInvoiceStage, type InvoiceStage } from '../../domain/money/invoice';

/** In the order shown. */
const headings: Record<InvoiceStage, string> = {
  overdue: 'Overdue',
  due: 'Due',
  waiting: 'Waiting for confirmation',
  refundDue: 'Refunds owed to you',
  paid: 'Paid and closed',
  refunded: 'Paid and closed',
  void: 'Paid and closed',
};

interface PaymentsScreenProps {
  /** Every unsettled invoice, and a page of the rest. */
  invoices: Paged<Invoice>;
  now: Date;
  onOpen: (invoiceId: string) => void;
}

export function PaymentsScreen({ invoices, now, onOpen }: PaymentsScreenProps) {
  const all = invoices.data ?? [];
  const rows = unique(Object.values(headings)).flatMap((heading) =>
    all
      .filter((invoice) => headings[getInvoiceStage(invoice, now)] === heading)
      .map((invoice, index) => ({ id: invoice.id, invoice, heading: index === 0 && heading })),
  );
  const sumStage = (stage: InvoiceStage) =>
    sum(
      all.filter((invoice) => getInvoiceStage(invoice, now) === stage).map((one) => one.totalCents),
    );
  const overdue = sumStage('overdue');

  return (
    <Screen title="Payments" fixed>
      <List
        state={{ ...invoices, data: invoices.data && rows }}
        header={
          all.length > 0 && (
            <StatTiles
              stats={[
                { label: 'To pay', value: formatCents(sumStage('due') + overdue) },
                { label: 'Overdue', value: formatCents(overdue), highlighted: overdue > 0 },
              ]}
            />
          )
        }
        empty={{
          icon: ReceiptText,
          title: 'Nothing to pay',
          message: 'Invoices and receipts from your coaches, trainers and media pros show up here.',
        }}
        renderItem={({ invoice, heading }) => {
          const row = <InvoiceRow invoice={invoice} viewer="payer" now={now} onOpen={onOpen} />;
          return heading ? <Section title={heading}>{row}</Section> : row;
        }}
      />
    </Screen>
  );
}
