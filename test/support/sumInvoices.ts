import type { Invoice } from '../../data/money/records';
import { sum } from '../../domain/lists';
import type { Totals } from '../../domain/money/tally';

/** The reference for `getTotals`: sums every invoice, with no tally. `today` is `YYYY-MM-DD`. */
export function sumInvoices(invoices: readonly Invoice[], today: string): Totals {
  const sumWhere = (predicate: (invoice: Invoice) => boolean) =>
    sum(invoices.filter(predicate).map(({ totalCents }) => totalCents));
  return {
    collectedCents: sumWhere(({ status }) => status === 'paid'),
    outstandingCents: sumWhere(({ status }) => status === 'open' || status === 'payer_reported'),
    overdueCents: sumWhere(({ status, dueDate }) => status === 'open' && dueDate < today),
  };
}
