import type { Invoice, InvoiceItem } from '../../data/money/records';
import { sum } from '../lists';
import { dayIn, instantAt, shiftDay } from '../time';

const reminderDaysAhead = 3;
const reminderTime = '09:00';

export const sumItems = (items: readonly InvoiceItem[]): number =>
  sum(items.map((item) => item.amountCents));

/** `Spring dues`, or `Spring dues and 2 more`. */
export const formatInvoiceTitle = ({ items }: Pick<Invoice, 'items'>): string =>
  (items[0]?.label ?? '') + (items.length > 1 ? ` and ${items.length - 1} more` : '');

export const isUnpaid = ({ status }: Invoice): boolean =>
  status === 'open' || status === 'payer_reported';

/** Paid by card while the `reportedMethod` payment awaited confirmation, so it may not have arrived. */
export const hasUnconfirmedExtraPayment = ({ paidTwice, paidMethod }: Invoice): boolean =>
  paidTwice && paidMethod === 'card';

export const isPastDue = (dueDate: string, issuerZone: string, now: Date): boolean =>
  dayIn(now, issuerZone) > dueDate;

export const stageLabels = {
  due: 'Due',
  overdue: 'Overdue',
  waiting: 'Waiting',
  paid: 'Paid',
  refundDue: 'Refund due',
  refunded: 'Refunded',
  void: 'Void',
} as const;

export type InvoiceStage = keyof typeof stageLabels;

/** The status as people see it. */
export function getInvoiceStage(invoice: Invoice, now: Date): InvoiceStage {
  if (invoice.refundDue || invoice.paidTwice) return 'refundDue';
  switch (invoice.status) {
    case 'open':
      return isPastDue(invoice.dueDate, invoice.timeZone, now) ? 'overdue' : 'due';
    case 'payer_reported':
      return 'waiting';
    case 'paid':
      return 'paid';
    case 'void':
      return invoice.history.some(({ kind }) => kind === 'refunded') ? 'refunded' : 'void';
  }
}

function getNextReminderAt({ status, dueDate, timeZone, lastReminder, issuedAt }: Invoice) {
  if (status !== 'open' || lastReminder === 'overdue') return null;
  const getReminderTime = (days: number) =>
    instantAt(shiftDay(dueDate, days), reminderTime, timeZone);
  const dueSoon = getReminderTime(-reminderDaysAhead);
  // An invoice issued after the `dueSoon` time gets only the overdue reminder.
  return lastReminder === null && dueSoon > issuedAt ? dueSoon : getReminderTime(1);
}

function getWaitingOn({ status, refundDue, paidTwice }: Invoice): Invoice['waitingOn'] {
  if (status === 'open') return 'payer';
  return status === 'payer_reported' || refundDue || paidTwice ? 'issuer' : null;
}

function listUnsettledPartyIds(invoice: Invoice): string[] {
  const { issuerId, payerId, refundDue, paidTwice } = invoice;
  if (getWaitingOn(invoice) === null) return [];
  return refundDue || paidTwice ? [issuerId] : [issuerId, payerId];
}

/** Sets the derived fields that queries filter on. */
export const addQueryFields = (invoice: Invoice): Invoice => ({
  ...invoice,
  waitingOn: getWaitingOn(invoice),
  unsettledPartyIds: listUnsettledPartyIds(invoice),
  remindAt: getNextReminderAt(invoice),
});

const initialState = {
  status: 'open',
  reportedMethod: null,
  paidMethod: null,
  paidOn: null,
  cardPaymentId: null,
  cardStartedAt: null,
  refundDue: false,
  paidTwice: false,
  waitingOn: null,
  unsettledPartyIds: [],
  lastReminder: null,
  remindAt: null,
} satisfies Partial<Invoice>;

type InvoiceFields = Omit<Invoice, keyof typeof initialState | 'totalCents' | 'history'>;

export const buildInvoice = (facts: InvoiceFields): Invoice =>
  addQueryFields({
    ...facts,
    ...initialState,
    totalCents: sumItems(facts.items),
    history: [{ kind: 'issued', at: facts.issuedAt, method: null }],
  });
