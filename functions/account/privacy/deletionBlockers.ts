/** Finds the invoices that must be settled, voided or refunded before an account is deleted. */
import type { DeletionBlocker } from '../../../data/account/privacy/calls';
import { isProRole } from '../../../data/account/records';
import type { Invoice } from '../../../data/money/records';
import { formatCents } from '../../../domain/cents';
import { hasFinished } from '../../../domain/discover/visibility';
import type { CallContext } from '../../core/context';
import { collection, readAll, readByIds } from '../../core/store';
import { readUnsettledInvoices } from '../../money/unsettled';

/** Deletion would cancel what these invoices paid for, and leave nobody to refund the family. */
async function readPrepaidInvoices({ caller, now }: CallContext): Promise<Invoice[]> {
  const [bookings, registrations] = await Promise.all([
    readAll(
      collection('bookings').where('proId', '==', caller.id).where('status', '==', 'confirmed'),
    ),
    readAll(
      collection('registrations')
        .where('organizerId', '==', caller.id)
        .where('status', '==', 'accepted'),
    ),
  ]);
  const upcoming = [
    ...bookings.filter(({ end }) => end > now),
    ...registrations.filter(({ teamId, program }) => !teamId && !hasFinished(program, now)),
  ];
  const invoiceIds = upcoming.flatMap(({ invoiceId }) => invoiceId ?? []);
  const invoices = await readByIds('invoices', invoiceIds);
  return invoices.filter(({ status, waitingOn }) => status === 'paid' && waitingOn === null);
}

function describeRemedy(invoice: Invoice, isIssuer: boolean): string {
  if (invoice.status === 'open') {
    return isIssuer ? 'Collect or void it' : 'Pay it, or ask them to void it';
  }
  if (!isIssuer) return 'Wait for them to confirm your payment';
  if (invoice.refundDue || invoice.paidTwice) return 'Record the refund';
  if (invoice.status === 'paid')
    return 'Paid in advance. Cancel and refund it, or wait until it’s over';
  return 'Confirm the payment';
}

export async function readDeletionBlockers(context: CallContext): Promise<DeletionBlocker[]> {
  const uid = context.caller.id;
  const [unsettled, prepaid] = await Promise.all([
    readUnsettledInvoices(context.caller),
    isProRole(context.caller.role) ? readPrepaidInvoices(context) : [],
  ]);
  return [...unsettled, ...prepaid].map((invoice) => {
    const isIssuer = invoice.issuerId === uid;
    const counterparty = isIssuer ? `to ${invoice.payerName}` : `from ${invoice.issuerName}`;
    return {
      invoiceId: invoice.id,
      title: `${formatCents(invoice.totalCents)} invoice ${counterparty}`,
      remedy: describeRemedy(invoice, isIssuer),
    };
  });
}
