import type { Invoice } from '../../data/money/records';
import { Refusal } from '../../data/refusal';
import { requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { notFound, read, ref } from '../core/store';

async function readOwnInvoice({ caller }: CallContext, invoiceId: string): Promise<Invoice> {
  const invoice = await read(ref('invoices', invoiceId));
  if (!invoice || ![invoice.issuerId, ...invoice.guardianIds].includes(caller.id)) {
    throw notFound('invoice');
  }
  return invoice;
}

export async function readAsPayer(context: CallContext, invoiceId: string): Promise<Invoice> {
  const invoice = await readOwnInvoice(context, invoiceId);
  if (invoice.issuerId === context.caller.id) {
    throw new Refusal('not-allowed', 'Only the family that was billed can do that.');
  }
  return invoice;
}

/** A lapsed pro can still settle; a barred one cannot. */
export async function readAsIssuer(context: CallContext, invoiceId: string): Promise<Invoice> {
  const invoice = await readOwnInvoice(context, invoiceId);
  if (invoice.issuerId !== context.caller.id) {
    throw new Refusal('not-allowed', `Only ${invoice.issuerName} can do that.`);
  }
  await requireNotBarred(context);
  return invoice;
}
