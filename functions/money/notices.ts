import { pathTo } from '../../data/links';
import type { Invoice, InvoiceEvent } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle } from '../../domain/money/invoice';
import { formatDay } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { notify } from '../core/notify';

type Wording = [title: string, body: string];

function wordingOf(invoice: Invoice, event: InvoiceEvent): { family?: Wording; issuer?: Wording } {
  const { issuerName: pro, payerName: payer } = invoice;
  const bill = `${formatCents(invoice.totalCents)} for ${formatInvoiceTitle(invoice)}`;
  switch (event.kind) {
    case 'issued':
      return { family: [`New invoice from ${pro}`, `${bill}, due ${formatDay(invoice.dueDate)}.`] };
    case 'reported':
      return { issuer: [`${payer} says they’ve paid`, `Did you receive ${bill}?`] };
    case 'notReceived':
      return { family: ['Payment not received', `${pro} hasn’t received ${bill}.`] };
    case 'paid':
      return {
        family: ['Payment received', `${pro} received ${bill}. Your receipt is ready.`],
        issuer: event.method === 'card' ? [`${payer} paid by card`, `${bill}.`] : undefined,
      };
    case 'voided':
      return { family: ['Invoice voided', `You no longer owe ${pro} ${bill}.`] };
    case 'paidTwice':
    case 'refundDue': {
      const title = event.kind === 'paidTwice' ? 'An invoice was paid twice' : 'Refund due';
      return {
        family: [title, `${pro} owes you a refund of ${bill}.`],
        issuer: [title, `You owe ${payer} a refund of ${bill}.`],
      };
    }
    case 'refunded':
    case 'extraRefunded':
      return { family: ['Refund sent', `${pro} refunded ${bill}.`] };
  }
}

export const getNoticeSubject = ({ id, issuerId, payerId, childIds }: Invoice) => ({
  path: pathTo('Invoice', id),
  // An item's label can name a child.
  aboutIds: [issuerId, payerId, ...childIds],
});

/** Tells each side of the latest thing that happened to an invoice, once. */
export async function announce(context: Context, invoice: Invoice): Promise<void> {
  const event = invoice.history.at(-1);
  if (!event) return;
  const key = `invoice/${invoice.id}/${invoice.history.length}/${+event.at}`;
  const tell = (userIds: string[], [title, body]: Wording) =>
    notify(context, userIds, { ...getNoticeSubject(invoice), key, topic: 'payments', title, body });
  const { family, issuer } = wordingOf(invoice, event);
  await Promise.all([
    family && tell(invoice.guardianIds, family),
    issuer && tell([invoice.issuerId], issuer),
  ]);
}
