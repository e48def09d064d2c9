/**
 * Everything that can happen to an invoice. A move gives the next invoice, gives the same one
 * when it has already happened, or refuses.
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

export type Move = (invoice: Invoice, now: Date) => Invoice;

const eventsKept = 40;

const statusSentences: Record<InvoiceStatus, string> = {
  open: 'This invoice hasn’t been paid.',
  payer_reported: 'A payment for this invoice is waiting to be confirmed.',
  paid: 'This invoice is already paid.',
  void: 'This invoice is void, so nothing is owed.',
};

const refusalFor = ({ status }: Invoice) =>
  new Refusal(`invoice-${status.replace('_', '-')}`, statusSentences[status]);

function requireAllowed({ methods }: Invoice, method: PaidMethod): void {
  if (method === 'other' || methods.includes(method)) return;
  const sentence = `${paidMethodLabels[method]} isn’t a way to pay this invoice.`;
  throw new Refusal('method-not-allowed', sentence);
}

const logged = (
  invoice: Invoice,
  kind: InvoiceEvent['kind'],
  at: Date,
  method: PaidMethod | null = null,
): Invoice => ({
  ...invoice,
  history: [...invoice.history, { kind, at, method }].slice(-eventsKept),
});

function paid(invoice: Invoice, paidMethod: PaidMethod, now: Date): Invoice {
  const paidOn = dayIn(now, invoice.timeZone);
  return logged({ ...invoice, status: 'paid', paidMethod, paidOn }, 'paid', now, paidMethod);
}

const voided = (invoice: Invoice, kind: 'voided' | 'refunded', now: Date) =>
  logged({ ...invoice, status: 'void', refundDue: false }, kind, now);

export const report =
  (method: ManualMethod): Move =>
  (invoice, now) => {
    requireAllowed(invoice, method);
    if (invoice.status === 'payer_reported' && invoice.reportedMethod === method) return invoice;
    if (invoice.status !== 'open') throw refusalFor(invoice);
    const reported: Invoice = { ...invoice, status: 'payer_reported', reportedMethod: method };
    return logged(reported, 'reported', now, method);
  };

export const receive =
  (method: Exclude<PaidMethod, 'card'>): Move =>
  (invoice, now) => {
    if (invoice.status === 'paid' && invoice.paidMethod === method) return invoice;
    if (invoice.status === 'paid' || invoice.status === 'void') throw refusalFor(invoice);
    // The issuer may have stopped offering a method since the family used it.
    if (method !== invoice.reportedMethod) requireAllowed(invoice, method);
    return paid(invoice, method, now);
  };

export const denyReceipt: Move = (invoice, now) => {
  if (invoice.status === 'paid') throw refusalFor(invoice);
  if (invoice.status !== 'payer_reported') return invoice;
  const reopened: Invoice = { ...invoice, status: 'open', reportedMethod: null };
  const denied = logged(reopened, 'notReceived', now, invoice.reportedMethod);
  return invoice.refundDue ? voided(denied, 'voided', now) : denied;
};

export const voidOpen: Move = (invoice, now) => {
  if (invoice.status === 'void') return invoice;
  if (invoice.status !== 'open') throw refusalFor(invoice);
  return voided(invoice, 'voided', now);
};

/** What the invoice was for has been cancelled. */
export const withdraw: Move = (invoice, now) => {
  if (invoice.status === 'open' || invoice.status === 'void') return voidOpen(invoice, now);
  return invoice.refundDue ? invoice : logged({ ...invoice, refundDue: true }, 'refundDue', now);
};

/** Pinnie's own withdrawal, which does not wait for the issuer to confirm a reported payment. */
export const forceWithdraw: Move = (invoice, now) =>
  invoice.status === 'payer_reported' && !invoice.refundDue
    ? voided(invoice, 'voided', now)
    : withdraw(invoice, now);

export const refund: Move = (invoice, now) => {
  if (invoice.status === 'open') throw refusalFor(invoice);
  return invoice.status === 'void' ? invoice : voided(invoice, 'refunded', now);
};

export const refundExtra: Move = (invoice, now) =>
  invoice.paidTwice ? logged({ ...invoice, paidTwice: false }, 'extraRefunded', now) : invoice;

export const startCard: Move = (invoice, now) => {
  if (invoice.status === 'paid') return invoice;
  requireAllowed(invoice, 'card');
  if (invoice.status !== 'open') throw refusalFor(invoice);
  return { ...invoice, cardStartedAt: now };
};

/** Money that was taken is always recorded, even if the invoice was settled in the meantime. */
export const recordCard =
  (cardPaymentId: string): Move =>
  (invoice, now) => {
    if (invoice.cardPaymentId === cardPaymentId) return invoice;
    if (invoice.cardPaymentId) throw refusalFor(invoice);
    if (!invoice.cardStartedAt) requireAllowed(invoice, 'card');
    const charged = { ...invoice, cardPaymentId, cardStartedAt: null };
    if (invoice.status === 'paid') {
      return logged({ ...charged, paidTwice: true }, 'paidTwice', now, 'card');
    }
    const settled = paid(charged, 'card', now);
    return invoice.status === 'void' ? withdraw(settled, now) : settled;
  };
