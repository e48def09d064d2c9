/** Invoices in words: on screen, in a shared receipt and in a spreadsheet. */
import { paidMethodLabels, type Invoice, type InvoiceEvent } from '../../data/money/records';
import { formatCents } from '../cents';
import { toCsv } from '../csv';
import { dayIn } from '../time';
import { formatDay } from '../timeLabels';
import { getInvoiceStage, stageLabels } from './invoice';
import { formatDecimalDollars } from './methods';
import { formatChildNames } from '../family/childNames';

const eventLabels: Record<InvoiceEvent['kind'], string> = {
  issued: 'Sent',
  reported: 'Reported paid',
  notReceived: 'Not received',
  paid: 'Paid',
  paidTwice: 'Paid a second time',
  voided: 'Voided',
  refundDue: 'Cancelled',
  refunded: 'Refunded',
  extraRefunded: 'Second payment refunded',
  extraNotReceived: 'Second payment not received',
};

export const formatInvoiceEvent = ({ kind, method }: InvoiceEvent): string =>
  eventLabels[kind] + (method ? ` · ${paidMethodLabels[method]}` : '');

/** `Due Mar 1`, or what last happened and when. */
export function formatLatestStatus(invoice: Invoice, now: Date): string {
  const { status, history, dueDate, timeZone } = invoice;
  const event = status === 'open' ? undefined : history.at(-1);
  const day = event ? dayIn(event.at, timeZone) : dueDate;
  const thisYear = day.slice(0, 4) === dayIn(now, timeZone).slice(0, 4);
  return `${event ? eventLabels[event.kind] : 'Due'} ${formatDay(day, thisYear ? 'date' : 'withYear')}`;
}

export function getInvoiceFacts(invoice: Invoice, now: Date): Record<string, string | null> {
  const { dueDate, paidOn, paidMethod } = invoice;
  const dueThisYear = dueDate.slice(0, 4) === dayIn(now, invoice.timeZone).slice(0, 4);
  return {
    From: invoice.issuerName,
    'Billed to': invoice.payerName,
    For: formatChildNames(invoice),
    'Due date': paidOn ? null : formatDay(dueDate, dueThisYear ? 'long' : 'withYear'),
    'Paid on': paidOn && formatDay(paidOn, 'withYear'),
    'Paid by': paidMethod && paidMethodLabels[paidMethod],
  };
}

export const formatReceipt = (invoice: Invoice, now: Date): string =>
  [
    'Pinnie receipt',
    '',
    ...Object.entries(getInvoiceFacts(invoice, now))
      .filter(([, value]) => value)
      .map((fact) => fact.join(': ')),
    '',
    ...invoice.items.map(({ label, amountCents }) => `${label}: ${formatCents(amountCents)}`),
    `Total paid: ${formatCents(invoice.totalCents)}`,
  ].join('\n');

const csvColumns: Record<string, (invoice: Invoice, now: Date) => string> = {
  Issued: ({ issuedAt, timeZone }) => dayIn(issuedAt, timeZone),
  Family: ({ payerName }) => payerName,
  Children: formatChildNames,
  Items: ({ items }) => items.map(({ label }) => label).join('; '),
  Total: ({ totalCents }) => formatDecimalDollars(totalCents),
  Due: ({ dueDate }) => dueDate,
  Status: (invoice, now) => stageLabels[getInvoiceStage(invoice, now)],
  Collected: ({ status, totalCents }) => formatDecimalDollars(status === 'paid' ? totalCents : 0),
  'Paid on': ({ paidOn }) => paidOn ?? '',
  'Paid by': ({ paidMethod }) => (paidMethod ? paidMethodLabels[paidMethod] : ''),
};

export const buildInvoicesCsv = (invoices: readonly Invoice[], now: Date): string =>
  toCsv(
    Object.keys(csvColumns),
    invoices.map((invoice) => Object.values(csvColumns).map((cell) => cell(invoice, now))),
  );
