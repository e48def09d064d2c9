import type { Invoice } from '../../data/money/records';
import { collection, read, readAll, ref } from '../core/store';

const queryUnsettled = (side: 'issuerId' | 'payerId', uid: string) =>
  collection('invoices').where(side, '==', uid).where('waitingOn', 'in', ['payer', 'issuer']);

/** The invoices that block deleting account `uid`: unpaid ones, and refunds that it owes. */
export async function readUnsettledInvoices(uid: string): Promise<Invoice[]> {
  const [pro, issued, received] = await Promise.all([
    read(ref('proProfiles', uid)),
    readAll(queryUnsettled('issuerId', uid).limit(100)),
    readAll(queryUnsettled('payerId', uid).limit(100)),
  ]);
  const owed = received.filter(({ refundDue, paidTwice }) => !refundDue && !paidTwice);
  // A rejected pro can no longer open an invoice, so could never clear one.
  return pro?.verifyStatus === 'rejected' ? owed : [...issued, ...owed];
}
