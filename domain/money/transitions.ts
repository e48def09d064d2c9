/**
 * The invoice state machine. A transition returns the next invoice, returns the same invoice when
 * it has already been applied, or throws a Refusal.
 */
import {
  paidMethodLabels,
  type Invoice,
  type InvoiceEvent,
  type InvoiceStatus,
  type ManualMethod,
  type PaidMethod,
} from '../../data/money/records';
import { Refusal } from '../../data/refusal';
import { dayIn } from '../time';
import { hasUnconfirmedExtraPayment } from './invoice';

export type Transition = (invoice: Invoice, now: Date) => Invoice;

const maxHistoryLength = 40;

const statusMessages: Record<InvoiceStatus, string> = {
  open: 'This invoice hasn’t been paid.',
  payer_reported: 'A payment for this invoice is waiting to be confirmed.',
  paid: 'This invoice is already paid.',
  void: 'This invoice is void, so nothing is owed.',
};

const createStatusRefusal = ({ status }: Invoice) =>
  new Refusal(`invoice-${status.replace('_', '-')}`, statusMessages[status]);

function requireAllowedMethod({ methods }: Invoice, method: PaidMethod): void {
  if (method === 'other' || methods.includes(method)) return;
  const message = `${paidMethodLabels[method]} isn’t a way to pay this invoice.`;
  throw new Refusal('method-not-allowed', message);
}

const appendEvent = (
  invoice: Invoice,
  kind: InvoiceEvent['kind'],
  at: Date,
  method: PaidMethod | null = null,
): Invoice => ({
  ...invoice,
  history: [...invoice.history, { kind, at, method }].slice(-maxHistoryLength),
});

function markPaid(invoice: Invoice, paidMethod: PaidMethod, now: Date): Invoice {
  const paidOn = dayIn(now, invoice.timeZone);
  return appendEvent({ ...invoice, status: 'paid', paidMethod, paidOn }, 'paid', now, paidMethod);
}

const markVoid = (invoice: Invoice, kind: 'voided' | 'refunded', now: Date) =>
  appendEvent({ ...invoice, status: 'void', refundDue: false }, kind, now);

const markPaidTwice = (invoice: Invoice, extraMethod: PaidMethod | null, now: Date) =>
  appendEvent({ ...invoice, paidTwice: true }, 'paidTwice', now, extraMethod);

export const reportPayment =
  (method: ManualMethod): Transition =>
  (invoice, now) => {
    requireAllowedMethod(invoice, method);
    if (invoice.status === 'payer_reported' && invoice.reportedMethod === method) return invoice;
    if (invoice.status !== 'open') throw createStatusRefusal(invoice);
    const reported: Invoice = { ...invoice, status: 'payer_reported', reportedMethod: method };
    return appendEvent(reported, 'reported', now, method);
  };

export const confirmReceipt =
  (method: Exclude<PaidMethod, 'card'>): Transition =>
  (invoice, now) => {
    if (invoice.status === 'paid' && invoice.paidMethod === method) return invoice;
    if (invoice.status === 'paid' || invoice.status === 'void') throw createStatusRefusal(invoice);
    // The issuer may have removed `reportedMethod` from their profile since the payer used it.
    if (method !== invoice.reportedMethod) requireAllowedMethod(invoice, method);
    return markPaid(invoice, method, now);
  };

export const denyReceipt: Transition = (invoice, now) => {
  if (hasUnconfirmedExtraPayment(invoice)) {
    const paidOnce = { ...invoice, paidTwice: false, reportedMethod: null };
    return appendEvent(paidOnce, 'extraNotReceived', now, invoice.reportedMethod);
  }
  if (invoice.history.at(-1)?.kind === 'extraNotReceived') return invoice;
  if (invoice.status === 'paid') throw createStatusRefusal(invoice);
  if (invoice.status !== 'payer_reported') return invoice;
  const reopened: Invoice = { ...invoice, status: 'open', reportedMethod: null };
  const denied = appendEvent(reopened, 'notReceived', now, invoice.reportedMethod);
  return invoice.refundDue ? markVoid(denied, 'voided', now) : denied;
};

export const voidOpenInvoice: Transition = (invoice, now) => {
  if (invoice.status === 'void') return invoice;
  if (invoice.status !== 'open') throw createStatusRefusal(invoice);
  return markVoid(invoice, 'voided', now);
};

/** For a cancelled booking or registration: voids an open invoice, otherwise sets `refundDue`. */
export const cancelInvoice: Transition = (invoice, now) => {
  if (invoice.status === 'open' || invoice.status === 'void') return voidOpenInvoice(invoice, now);
  if (invoice.refundDue) return invoice;
  return appendEvent({ ...invoice, refundDue: true }, 'refundDue', now);
};

/** Like `cancelInvoice`, but also voids a `payer_reported` invoice that nobody will confirm. */
export const forceCancelInvoice: Transition = (invoice, now) =>
  invoice.status === 'payer_reported' && !invoice.refundDue
    ? markVoid(invoice, 'voided', now)
    : cancelInvoice(invoice, now);

export const refundPayment: Transition = (invoice, now) => {
  if (invoice.status === 'open') throw createStatusRefusal(invoice);
  return invoice.status === 'void' ? invoice : markVoid(invoice, 'refunded', now);
};

export const refundExtraPayment: Transition = (invoice, now) =>
  invoice.paidTwice ? appendEvent({ ...invoice, paidTwice: false }, 'extraRefunded', now) : invoice;

export const markCardStarted: Transition = (invoice, now) => {
  if (invoice.status === 'paid') return invoice;
  requireAllowedMethod(invoice, 'card');
  if (invoice.status !== 'open') throw createStatusRefusal(invoice);
  return { ...invoice, cardStartedAt: now };
};

/** A captured charge is always recorded, even if `status` changed after the charge started. */
export const recordCardPayment =
  (cardPaymentId: string): Transition =>
  (invoice, now) => {
    if (invoice.cardPaymentId === cardPaymentId) return invoice;
    if (invoice.cardPaymentId) throw createStatusRefusal(invoice);
    if (!invoice.cardStartedAt) requireAllowedMethod(invoice, 'card');
    const charged = { ...invoice, cardPaymentId, cardStartedAt: null };
    switch (invoice.status) {
      case 'open':
        return markPaid(charged, 'card', now);
      case 'payer_reported':
        return markPaidTwice(markPaid(charged, 'card', now), invoice.reportedMethod, now);
      case 'paid':
        return markPaidTwice(charged, 'card', now);
      case 'void':
        return cancelInvoice(markPaid(charged, 'card', now), now);
    }
  };
