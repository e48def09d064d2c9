import { isProRole, type User } from '../../data/account/records';
import type { Invoice } from '../../data/money/records';
import { collection, read, readAll, ref } from '../core/store';

const maxInvoiceCount = 200;

/** The invoices that block deleting the account of `user`: unpaid ones, and refunds that it owes. */
export async function readUnsettledInvoices({ id, role }: User): Promise<Invoice[]> {
  const unsettled = collection('invoices')
    .where('unsettledPartyIds', 'array-contains', id)
    .limit(maxInvoiceCount);
  const pro = isProRole(role) ? await read(ref('proProfiles', id)) : undefined;
  // A rejected pro can no longer open an invoice that they issued, so could never settle one.
  const isRejectedPro = pro?.verifyStatus === 'rejected';
  return readAll(isRejectedPro ? unsettled.where('payerId', '==', id) : unsettled);
}
