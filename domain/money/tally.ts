import type { Invoice, Tally } from '../../data/money/records';
import { range, sum } from '../lists';
import { shiftMonth } from '../time';
import { isPastDue } from './invoice';

/** The tally entry that counts `invoice`. A void invoice is not counted. */
function getTallyEntry({ status, dueDate, paidOn }: Invoice) {
  if (status === 'open') return { field: 'open', key: dueDate } as const;
  if (status === 'payer_reported') return { field: 'reported', key: dueDate.slice(0, 7) } as const;
  if (status === 'paid' && paidOn) return { field: 'paid', key: paidOn.slice(0, 7) } as const;
  return null;
}

/** The cents to add to a tally when the invoices `before` are replaced by the invoices `after`. */
export function getTallyDelta(before: readonly Invoice[], after: readonly Invoice[]): Tally {
  const delta: Tally = {};

  function addAmount(invoice: Invoice, cents: number) {
    const entry = getTallyEntry(invoice);
    if (!entry) return;
    const amounts = (delta[entry.field] ??= {});
    amounts[entry.key] = (amounts[entry.key] ?? 0) + cents;
  }

  for (const invoice of before) addAmount(invoice, -invoice.totalCents);
  for (const invoice of after) addAmount(invoice, invoice.totalCents);
  return delta;
}

export interface Totals {
  collectedCents: number;
  outstandingCents: number;
  overdueCents: number;
}

export function getTotals(
  { paid = {}, open = {}, reported = {} }: Tally,
  zone: string,
  now: Date,
): Totals {
  const pastDue = Object.entries(open).filter(([dueDate]) => isPastDue(dueDate, zone, now));
  return {
    collectedCents: sum(Object.values(paid)),
    outstandingCents: sum([...Object.values(open), ...Object.values(reported)]),
    overdueCents: sum(pastDue.map(([, cents]) => cents)),
  };
}

/** The cents collected in each of the `monthCount` months up to `lastMonth`, oldest first. */
export const getMonthlyCollected = ({ paid = {} }: Tally, lastMonth: string, monthCount: number) =>
  range(monthCount).map((index) => {
    const month = shiftMonth(lastMonth, index + 1 - monthCount);
    return { month, cents: paid[month] ?? 0 };
  });

export const hasCollectedBefore = ({ paid = {} }: Tally, month: string): boolean =>
  Object.entries(paid).some(([paidMonth, cents]) => paidMonth < month && cents > 0);
