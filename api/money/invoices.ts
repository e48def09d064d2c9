import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { InvoiceFilter } from '../../data/money/filters';
import { getTallyPath } from '../../data/money/records';
import { waitForPendingTask } from '../pendingTasks';
import { liveList, liveRecord, watchOptionalRecord } from '../source';
import { fetchAll, record, records } from '../store';

export const invoicePageSize = 20;

const newestFirst = orderBy('issuedAt', 'desc');
const soonestFirst = orderBy('dueDate');

export const watchInvoice = (invoiceId: string) =>
  waitForPendingTask(liveRecord(record('invoices', invoiceId)));

/** Null until the first invoice is issued. */
export const watchTally = (proId: string, teamId?: string) =>
  watchOptionalRecord(record(...getTallyPath(proId, teamId)));

interface InvoiceSelection {
  issuerId: string;
  teamId?: string;
  filter: InvoiceFilter;
  /** In the issuer's zone. */
  today: string;
}

function buildIssuedQuery({ issuerId, teamId, filter, today }: InvoiceSelection) {
  const open = where('status', '==', 'open');
  const filters: Record<InvoiceFilter, QueryConstraint[]> = {
    all: [newestFirst],
    waiting: [where('waitingOn', '==', 'issuer'), soonestFirst],
    overdue: [open, where('dueDate', '<', today), soonestFirst],
    due: [open, where('dueDate', '>=', today), soonestFirst],
    paid: [where('status', '==', 'paid'), newestFirst],
    void: [where('status', '==', 'void'), newestFirst],
  };
  return query(
    records('invoices'),
    where('issuerId', '==', issuerId),
    ...(teamId ? [where('teamId', '==', teamId)] : []),
    ...filters[filter],
  );
}

export const watchIssuedInvoices = (selection: InvoiceSelection, count: number) =>
  liveList(
    `invoices/issued/${JSON.stringify(selection)}/${count}`,
    query(buildIssuedQuery(selection), limit(count)),
  );

export const fetchIssuedInvoices = (selection: InvoiceSelection) =>
  fetchAll(buildIssuedQuery(selection));

const watchReceivedInvoices = (uid: string, key: string, ...constraints: QueryConstraint[]) =>
  liveList(
    `invoices/received/${uid}/${key}`,
    query(records('invoices'), where('guardianIds', 'array-contains', uid), ...constraints),
  );

export const watchInvoicesToPay = (uid: string, count: number) =>
  watchReceivedInvoices(
    uid,
    `open/${count}`,
    where('waitingOn', '==', 'payer'),
    soonestFirst,
    limit(count),
  );

export const watchUnsettledInvoices = (uid: string) =>
  watchReceivedInvoices(
    uid,
    'unsettled',
    where('waitingOn', 'in', ['payer', 'issuer']),
    soonestFirst,
  );

export const watchSettledInvoices = (uid: string, count: number) =>
  watchReceivedInvoices(
    uid,
    `settled/${count}`,
    where('waitingOn', '==', null),
    newestFirst,
    limit(count),
  );

export const watchInvoicesPaidSince = (uid: string, day: string) =>
  watchReceivedInvoices(
    uid,
    `paid/${day}`,
    where('status', '==', 'paid'),
    where('paidOn', '>=', day),
  );
