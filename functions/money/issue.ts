import { GrpcStatus } from 'firebase-admin/firestore';
import type { Invoice, InvoiceItem, PayMethod } from '../../data/money/records';
import { getInvoiceGuardianIds, getChildFields } from '../../domain/money/family';
import { buildInvoice, sumItems } from '../../domain/money/invoice';
import { resolvePayMethods } from '../../domain/money/methods';
import { withdraw } from '../../domain/money/transitions';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { failedWith, notFound, read, ref } from '../core/store';
import { readParties } from './clients';
import { storeNewInvoices } from './invoiceStore';
import { transitionInvoice } from './transitionInvoice';
import { announce } from './notices';

export interface InvoiceOrder {
  invoiceId: string;
  issuerId: string;
  payerId: string;
  childIds: readonly string[];
  items: InvoiceItem[];
  dueDate: string;
  /** All that the issuer offers, unless given. */
  methods?: PayMethod[];
  teamId?: string | null;
  bookingId?: string | null;
  registrationId?: string | null;
}

async function storeOnce(invoice: Invoice): Promise<Invoice> {
  try {
    await storeNewInvoices([invoice]);
    return invoice;
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    const earlier = await read(ref('invoices', invoice.id));
    if (earlier?.issuerId !== invoice.issuerId) throw notFound('invoice');
    return earlier;
  }
}

/** Gives the invoice's id, or null when there is nothing to pay. Safe to repeat. */
export async function issueInvoice(context: Context, order: InvoiceOrder): Promise<string | null> {
  const { invoiceId, issuerId, payerId, items, dueDate } = order;
  if (sumItems(items) === 0) return null;
  const [pro, { proName, proRole, parentName, children }] = await Promise.all([
    readPro(issuerId),
    readParties({ proId: issuerId, parentId: payerId, childIds: order.childIds }),
  ]);
  const invoice = buildInvoice({
    id: invoiceId,
    issuerId,
    issuerName: proName,
    issuerRole: proRole,
    payerId,
    payerName: parentName,
    guardianIds: getInvoiceGuardianIds(payerId, children),
    ...getChildFields(children),
    teamId: order.teamId ?? null,
    bookingId: order.bookingId ?? null,
    registrationId: order.registrationId ?? null,
    items,
    dueDate,
    timeZone: pro.timeZone,
    ...resolvePayMethods(pro.paymentMethods, order.methods),
    issuedAt: context.now,
  });
  await announce(context, await storeOnce(invoice));
  return invoiceId;
}

/** Voids an open invoice, and marks a paid or reported one "refund due". Safe to repeat. */
export async function withdrawInvoice(context: Context, invoiceId: string): Promise<void> {
  const invoice = await read(ref('invoices', invoiceId));
  if (invoice) await transitionInvoice(context, invoice, withdraw);
}
