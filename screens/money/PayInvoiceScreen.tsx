import { useState } from 'react';
import { Banner, Button, ChipChoice, Section, Text } from '../../components';
import { CardSheet } from '../../components/money/CardSheet';
import { PayInstructions, type OtherAppHandlers } from '../../components/money/PayInstructions';
import type { Card } from '../../data/money/card';
import {
  payMethodLabels,
  type Invoice,
  type ManualMethod,
  type PayMethod,
} from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { isManual, getUsableMethods } from '../../domain/money/methods';
import { InvoicePage, type InvoiceViewProps } from './InvoicePage';

function getStatusMessage({
  issuerName,
  status,
  refundDue,
  paidTwice,
  history,
}: Invoice): string | null {
  if (paidTwice) return `This was paid twice, so ${issuerName} owes you one payment back.`;
  if (refundDue) return `This was cancelled, so ${issuerName} owes you a refund.`;
  if (status === 'payer_reported') return `Waiting for ${issuerName} to confirm your payment.`;
  if (status === 'void') return 'You owe nothing on this invoice.';
  return history.at(-1)?.kind === 'notReceived'
    ? `${issuerName} hasn’t received your payment. Check that it went through before paying again.`
    : null;
}

interface PayInvoiceScreenProps extends InvoiceViewProps, OtherAppHandlers {
  /** Absent where there is no card service. */
  onPayByCard?: (card: Card) => Promise<void>;
  onReportPaid: (method: ManualMethod) => Promise<void>;
}

/** The family's view: how to pay while it is open, and the receipt afterwards. */
export function PayInvoiceScreen(props: PayInvoiceScreenProps) {
  const { onPayByCard, onReportPaid, onCopy, onOpenLink, ...view } = props;
  const { invoice } = view;
  const [picked, setPicked] = useState<PayMethod>();
  const [enteringCard, setEnteringCard] = useState(false);
  const open = invoice.status === 'open';
  const methods = open ? getUsableMethods(invoice.methods, Boolean(onPayByCard)) : [];
  const method = methods.find((one) => one === picked) ?? methods[0];
  const amount = formatCents(invoice.totalCents);

  return (
    <InvoicePage
      {...view}
      title={invoice.status === 'paid' ? 'Receipt' : 'Invoice'}
      subtitle={`From ${invoice.issuerName}`}
      statusMessage={getStatusMessage(invoice)}
      footer={
        method &&
        (isManual(method) ? (
          <Button label="I've paid" onPress={() => onReportPaid(method)} />
        ) : (
          <Button label="Pay by card" onPress={() => setEnteringCard(true)} />
        ))
      }
    >
      {open && !method && (
        <Banner
          message={`Paying by card is not available yet. Ask ${invoice.issuerName} for another way to pay.`}
        />
      )}
      {method && (
        <Section title="How to pay">
          {methods.length > 1 && (
            <ChipChoice
              label="How to pay"
              options={methods.map((value) => ({ value, label: payMethodLabels[value] }))}
              value={method}
              onChange={setPicked}
            />
          )}
          {isManual(method) ? (
            <PayInstructions
              invoice={invoice}
              method={method}
              onCopy={onCopy}
              onOpenLink={onOpenLink}
            />
          ) : (
            <Text variant="detail" color="secondary">
              No card fee. You get your receipt right away.
            </Text>
          )}
        </Section>
      )}
      {enteringCard && open && onPayByCard && (
        <CardSheet
          title="Pay by card"
          note={`${invoice.issuerName} is paid ${amount}, with no fee added.`}
          submitLabel={`Pay ${amount}`}
          onSubmit={(card) => onPayByCard(card).then(() => setEnteringCard(false))}
          onClose={() => setEnteringCard(false)}
        />
      )}
    </InvoicePage>
  );
}
