import { ListRow, Stack, Text } from '..';
import type { Invoice } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle } from '../../domain/money/invoice';
import { formatChildNames } from '../../domain/family/childNames';
import { formatLatestStatus } from '../../domain/money/format';
import { InvoiceBadge } from './InvoiceBadge';

interface InvoiceRowProps {
  invoice: Invoice;
  viewer: 'issuer' | 'payer';
  now: Date;
  onOpen: (invoiceId: string) => void;
}

export function InvoiceRow({ invoice, viewer, now, onOpen }: InvoiceRowProps) {
  return (
    <ListRow
      title={viewer === 'issuer' ? invoice.payerName : invoice.issuerName}
      detail={[
        formatInvoiceTitle(invoice),
        [formatChildNames(invoice), formatLatestStatus(invoice, now)].filter(Boolean).join(' · '),
      ]}
      trailing={
        <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
          <Text variant="strong" color={invoice.status === 'void' ? 'secondary' : 'text'}>
            {formatCents(invoice.totalCents)}
          </Text>
          <InvoiceBadge invoice={invoice} now={now} />
        </Stack>
      }
      onPress={() => onOpen(invoice.id)}
    />
  );
}
