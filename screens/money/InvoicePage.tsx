import type { ReactNode } from 'react';
import { Banner, Card, Facts, Row, Screen, Section, Stack, Text } from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import { AmountLine } from '../../components/money/AmountLine';
import { InvoiceBadge } from '../../components/money/InvoiceBadge';
import type { Invoice } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle } from '../../domain/money/invoice';
import { formatInvoiceEvent, getInvoiceFacts, formatLatestStatus } from '../../domain/money/format';
import { dayIn } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';

export interface InvoiceViewProps {
  invoice: Invoice;
  now: Date;
  /** Rows for the menu at the bottom, such as the booking that it is for. */
  links: MenuItem[];
}

interface InvoicePageProps extends InvoiceViewProps {
  title: string;
  subtitle: string;
  /** Where things stand, when the badge alone does not say. */
  statusMessage: string | null;
  footer?: ReactNode;
  children?: ReactNode;
}

/** What the issuer's and the family's views of an invoice share. */
export function InvoicePage({
  invoice,
  now,
  links,
  statusMessage,
  children,
  ...screen
}: InvoicePageProps) {
  return (
    <Screen {...screen}>
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <InvoiceBadge invoice={invoice} now={now} />
        <Text variant="display">{formatCents(invoice.totalCents)}</Text>
        <Text color="secondary" centered>
          {formatInvoiceTitle(invoice)} · {formatLatestStatus(invoice, now)}
        </Text>
      </Stack>
      {statusMessage !== null && (
        <Banner tone={invoice.waitingOn ? 'attention' : 'info'} message={statusMessage} />
      )}
      {children}
      <Section title="Details">
        <Card>
          {invoice.items.map((item, index) => (
            <AmountLine key={index} {...item} />
          ))}
          <AmountLine total label="Total" amountCents={invoice.totalCents} />
        </Card>
        <Facts rows={getInvoiceFacts(invoice, now)} />
      </Section>
      <Section title="History">
        {invoice.history.map((event, index) => (
          <Row key={index} gap="lg">
            <Text variant="detail" style={{ flex: 1 }}>
              {formatInvoiceEvent(event)}
            </Text>
            <Text variant="detail" color="secondary">
              {formatDay(dayIn(event.at, invoice.timeZone), 'withYear')}
            </Text>
          </Row>
        ))}
      </Section>
      {links.length > 0 && <Menu title="More" items={links} />}
    </Screen>
  );
}
