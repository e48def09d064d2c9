import type { Invoice, Tally } from '../../data/money/records';
import { range, sum } from '../lists';
import { shiftMonth } from '../time';
import { isPastDue } from './invoice';

function placeOf({ status, dueDate, paidOn }: Invoice): [keyof Tally, string] | null {
  if (status === 'open') return ['open', dueDate];
  if (status === 'payer_reported') return ['reported', dueDate.slice(0, 7)];
  return status === 'paid' && paidOn ? ['paid', paidOn.slice(0, 7)] : null;
}

/** What to add to a tally when an invoice is created or changes. Empty if no sum moves. */
export function getTallyDelta(before: Invoice | null, after: Invoice): Tally {
  if (before?.status === after.status) return {};
  const from = before && placeOf(before);
  const to = placeOf(after);
  return {
    ...(from && { [from[0]]: { [from[1]]: -after.totalCents } }),
    ...(to && { [to[0]]: { [to[1]]: after.totalCents } }),
  };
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

/** What was collected in each of the `count` months up to `lastMonth`, oldest first. */
export const getMonthlyCollected = ({ paid = {} }: Tally, lastMonth: string, count: number) =>
  range(count).map((index) => {
    const month = shiftMonth(lastMonth, index + 1 - count);
    return { month, cents: paid[month] ?? 0 };
  });

export const hasCollectedBefore = ({ paid = {} }: Tally, month: string): boolean =>
  Object.entries(paid).some(([paidMonth, cents]) => paidMonth < month && cents > 0);
