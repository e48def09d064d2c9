import { pathTo } from '../../data/links';
import type { Invoice, InvoiceEvent } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle } from '../../domain/money/invoice';
import { formatDay } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { notify } from '../core/notify';

type NoticeText = [title: string, body: string];

function getNoticeTexts(
  invoice: Invoice,
  event: InvoiceEvent,
): { family?: NoticeText; issuer?: NoticeText } {
  const { issuerName: pro, payerName: payer } = invoice;
  const summary = `${formatCents(invoice.totalCents)} for ${formatInvoiceTitle(invoice)}`;
  switch (event.kind) {
    case 'issued':
      return {
        family: [`New invoice from ${pro}`, `${summary}, due ${formatDay(invoice.dueDate)}.`],
      };
    case 'reported':
      return { issuer: [`${payer} says they’ve paid`, `Did you receive ${summary}?`] };
    case 'notReceived':
      return { family: ['Payment not received', `${pro} hasn’t received ${summary}.`] };
    case 'extraNotReceived':
      return {
        family: ['No refund is due', `${pro} received only your card payment of ${summary}.`],
      };
    case 'paid':
      return {
        family: ['Payment received', `${pro} received ${summary}. Your receipt is ready.`],
        issuer: event.method === 'card' ? [`${payer} paid by card`, `${summary}.`] : undefined,
      };
    case 'voided':
      return { family: ['Invoice voided', `You no longer owe ${pro} ${summary}.`] };
    case 'paidTwice':
    case 'refundDue': {
      const title = event.kind === 'paidTwice' ? 'An invoice was paid twice' : 'Refund due';
      return {
        family: [title, `${pro} owes you a refund of ${summary}.`],
        issuer: [title, `You owe ${payer} a refund of ${summary}.`],
      };
    }
    case 'refunded':
    case 'extraRefunded':
      return { family: ['Refund sent', `${pro} refunded ${summary}.`] };
  }
}

export const getNoticeSubject = ({ id, issuerId, payerId, childIds }: Invoice) => ({
  path: pathTo('Invoice', id),
  // An item's label can name a child.
  aboutIds: [issuerId, payerId, ...childIds],
});

/** Notifies the payers or the issuer of the last event in `invoice.history`. Idempotent. */
export async function notifyLatestEvent(context: Context, invoice: Invoice): Promise<void> {
  const event = invoice.history.at(-1);
  if (!event) return;
  const key = `invoice/${invoice.id}/${invoice.history.length}/${+event.at}`;
  const sendNotice = (userIds: string[], [title, body]: NoticeText) =>
    notify(context, userIds, { ...getNoticeSubject(invoice), key, topic: 'payments', title, body });
  const { family, issuer } = getNoticeTexts(invoice, event);
  await Promise.all([
    family && sendNotice(invoice.guardianIds, family),
    issuer && sendNotice([invoice.issuerId], issuer),
  ]);
}
