import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, ChipChoice, Row, Sheet, Text, useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { paidMethodLabels, type Invoice, type PaidMethod } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { hasUnconfirmedExtraPayment } from '../../domain/money/invoice';
import { isManual } from '../../domain/money/methods';
import { InvoicePage, type InvoiceViewProps } from './InvoicePage';

function getStatusMessage(invoice: Invoice) {
  const { payerName, status, reportedMethod, refundDue, paidTwice } = invoice;
  if (reportedMethod && hasUnconfirmedExtraPayment(invoice)) {
    return `This was paid by card, and ${payerName} says they also paid by ${paidMethodLabels[reportedMethod]}. Refund that payment if it arrived.`;
  }
  if (paidTwice) return `${payerName} also paid by card, so you owe them one payment back.`;
  if (status !== 'payer_reported' || !reportedMethod) {
    return refundDue ? `This was cancelled after ${payerName} paid, so you owe a refund.` : null;
  }
  const next = refundDue ? 'It was then cancelled, so refund it if it arrived.' : 'Has it arrived?';
  return `${payerName} says they paid by ${paidMethodLabels[reportedMethod]}. ${next}`;
}

interface IssuedInvoiceScreenProps extends InvoiceViewProps {
  onReceived: (method: PaidMethod) => Promise<void>;
  onNotReceived: () => Promise<void>;
  onVoid: () => Promise<void>;
  onRefund: () => Promise<void>;
}

/** The issuer's view: confirm or record a payment, void the invoice, or record a refund. */
export function IssuedInvoiceScreen(props: IssuedInvoiceScreenProps) {
  const { invoice, now, links, onReceived, onNotReceived, onVoid, onRefund } = props;
  const { status, payerName, reportedMethod } = invoice;
  const { confirm } = useFeedback();
  const [recording, setRecording] = useState(false);
  const amount = formatCents(invoice.totalCents);
  const owesRefund = invoice.refundDue || invoice.paidTwice;

  async function confirmVoid() {
    const message = `${payerName} will be told that they no longer owe ${amount}. This can’t be undone.`;
    const question = { title: 'Void this invoice?', message, confirmLabel: 'Void it' };
    if (await confirm({ ...question, danger: true })) await onVoid();
  }

  async function confirmRefund() {
    const message = `Pinnie doesn’t move the money. Record this once you have returned ${amount} to ${payerName}.`;
    const question = { title: 'Record a refund?', message, confirmLabel: 'I’ve refunded it' };
    if (await confirm(question)) await onRefund();
  }

  const corrections: Partial<Record<Invoice['status'], MenuItem>> = {
    open: { icon: Ban, title: 'Void invoice', danger: true, onPress: confirmVoid },
    paid: { icon: Undo2, title: 'Record a refund', onPress: confirmRefund },
  };
  const correction = !owesRefund && corrections[status];

  return (
    <InvoicePage
      invoice={invoice}
      now={now}
      title="Invoice"
      subtitle={`To ${payerName}`}
      statusMessage={getStatusMessage(invoice)}
      links={correction ? [...links, correction] : links}
      footer={
        invoice.waitingOn && (
          <>
            {status === 'open' && (
              <Button label="Record a payment" onPress={() => setRecording(true)} />
            )}
            {owesRefund && <Button label="Record a refund" onPress={confirmRefund} />}
            {hasUnconfirmedExtraPayment(invoice) && (
              <Button look="outline" label="Not received" onPress={onNotReceived} />
            )}
            {status === 'payer_reported' && reportedMethod && (
              <Row>
                <Button grow look="outline" label="Not received" onPress={onNotReceived} />
                <Button
                  grow
                  look={owesRefund ? 'outline' : 'primary'}
                  label="Received"
                  onPress={() => onReceived(reportedMethod)}
                />
              </Row>
            )}
          </>
        )
      }
    >
      {recording && status === 'open' && (
        <RecordPaymentSheet
          invoice={invoice}
          onReceived={onReceived}
          onClose={() => setRecording(false)}
        />
      )}
    </InvoicePage>
  );
}

function RecordPaymentSheet({
  invoice,
  onReceived,
  onClose,
}: Pick<IssuedInvoiceScreenProps, 'invoice' | 'onReceived'> & { onClose: () => void }) {
  const [method, setMethod] = useState<PaidMethod>();
  const methods: PaidMethod[] = [...invoice.methods.filter(isManual), 'other'];
  return (
    <Sheet title="Record a payment" onClose={onClose}>
      <Text color="secondary">
        How did {invoice.payerName} pay the {formatCents(invoice.totalCents)}?
      </Text>
      <ChipChoice
        label="Paid by"
        options={methods.map((value) => ({ value, label: paidMethodLabels[value] }))}
        value={method}
        onChange={setMethod}
      />
      <Button
        label="Mark as paid"
        disabled={!method}
        onPress={() => method && onReceived(method).then(onClose)}
      />
    </Sheet>
  );
}
