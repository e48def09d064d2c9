import type { ProRole } from '../../data/account/records';
import type { Invoice } from '../../data/money/records';
import { countBilledChildren } from './family';

export const spendingLabels: Record<ProRole, string> = {
  coach: 'Dues',
  trainer: 'Training',
  media: 'Photos',
};

export type Spending = Record<ProRole, number>;

/** Siblings share a bill evenly; odd cents go to the first, so that the shares add up. */
function getChildShare(invoice: Invoice, childId: string): number {
  const { childIds, totalCents } = invoice;
  const index = childIds.indexOf(childId);
  if (index < 0) return 0;
  const childCount = countBilledChildren(invoice);
  return Math.floor(totalCents / childCount) + (index < totalCents % childCount ? 1 : 0);
}

export function getChildSpending(childId: string, paidInvoices: readonly Invoice[]): Spending {
  const spending = { coach: 0, trainer: 0, media: 0 };
  for (const invoice of paidInvoices)
    spending[invoice.issuerRole] += getChildShare(invoice, childId);
  return spending;
}
