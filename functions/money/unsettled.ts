import { isProRole, type User } from '../../data/account/records';
import type { Invoice } from '../../data/money/records';
import { collection, read, readAll, ref } from '../core/store';

const queryUnsettled = (side: 'issuerId' | 'payerId', uid: string) =>
  collection('invoices').where(side, '==', uid).where('waitingOn', '!=', null).limit(100);

async function readUnsettledAsIssuer(proId: string): Promise<Invoice[]> {
  const [pro, invoices] = await Promise.all([
    read(ref('proProfiles', proId)),
    readAll(queryUnsettled('issuerId', proId)),
  ]);
  // A rejected pro can no longer open an invoice, so could never clear one.
  return pro?.verifyStatus === 'rejected' ? [] : invoices;
}

/** The invoices that block deleting the account of `user`: unpaid ones, and refunds that it owes. */
export async function readUnsettledInvoices({ id, role }: User): Promise<Invoice[]> {
  const [issued, received] = await Promise.all([
    isProRole(role) ? readUnsettledAsIssuer(id) : [],
    readAll(queryUnsettled('payerId', id)),
  ]);
  return [...issued, ...received.filter(({ refundDue, paidTwice }) => !refundDue && !paidTwice)];
}
