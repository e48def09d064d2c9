import { pathTo } from '../../data/links';
import type { Invoice, InvoiceEvent } from '../../data/money/records';
import type { TaskStep } from '../../data/tasks';
import { formatCents } from '../../domain/cents';
import { chunked, sum } from '../../domain/lists';
import { formatInvoiceTitle } from '../../domain/money/invoice';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';
import { notifyPro } from '../account/notifyPro';
import type { Context } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { read, readByIds, ref } from '../core/store';
import { defineStep } from '../core/tasks';

const notifyConcurrency = 25;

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

/** `event` is copied at the commit, because the invoice may change again before the step runs. */
interface InvoiceChange {
  invoiceId: string;
  historyLength: number;
  event: InvoiceEvent;
}

async function notifyChange(
  context: Context,
  { invoiceId, historyLength, event }: InvoiceChange,
): Promise<void> {
  const invoice = await read(ref('invoices', invoiceId));
  if (!invoice) return;
  const buildNotice = ([title, body]: NoticeText): NoticeDraft => ({
    ...getNoticeSubject(invoice),
    key: `invoice/${invoiceId}/${historyLength}/${+event.at}`,
    topic: 'payments',
    title,
    body,
  });
  const { family, issuer } = getNoticeTexts(invoice, event);
  await Promise.all([
    family && notify(context, invoice.guardianIds, buildNotice(family)),
    issuer && notifyPro(context, invoice.issuerId, buildNotice(issuer)),
  ]);
}

const notifyChangesStep = defineStep(
  'notifyInvoiceChanges',
  async (context, changes: InvoiceChange[]) => {
    for (const chunk of chunked(changes, notifyConcurrency)) {
      await Promise.all(chunk.map((change) => notifyChange(context, change)));
    }
  },
);

/** One notice for `invoiceIds`, which share one issuer and one family. */
const notifyVoidedSeriesStep = defineStep(
  'notifyVoidedSeries',
  async (context, invoiceIds: string[]) => {
    const invoices = await readByIds('invoices', invoiceIds);
    const [first] = invoices;
    if (!first) return;
    const total = formatCents(sum(invoices.map(({ totalCents }) => totalCents)));
    await notify(context, first.guardianIds, {
      ...getNoticeSubject(first),
      key: `invoice/${first.id}/series-voided`,
      topic: 'payments',
      title: `${counted(invoices.length, 'invoice')} voided`,
      body: `You no longer owe ${first.issuerName} ${total} for the cancelled sessions.`,
    });
  },
);

/**
 * Returns the steps that notify of the last event of each of `invoices`. Only a cancelled weekly
 * series voids several in one commit, and those share one notice.
 */
export function listNoticeSteps(invoices: readonly Invoice[]): TaskStep[] {
  const voidedIds = invoices.filter(({ status }) => status === 'void').map(({ id }) => id);
  const seriesInvoiceIds = voidedIds.length > 1 ? voidedIds : [];
  const changes = invoices
    .filter(({ id }) => !seriesInvoiceIds.includes(id))
    .flatMap(({ id, history }) => {
      const event = history.at(-1);
      return event ? [{ invoiceId: id, historyLength: history.length, event }] : [];
    });
  return [
    ...(changes.length > 0 ? [notifyChangesStep(changes)] : []),
    ...(seriesInvoiceIds.length > 0 ? [notifyVoidedSeriesStep(seriesInvoiceIds)] : []),
  ];
}
