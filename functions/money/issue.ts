import { GrpcStatus } from 'firebase-admin/firestore';
import { isProRole } from '../../data/account/records';
import type { Invoice, InvoiceItem, PayMethod } from '../../data/money/records';
import { chunked, unique } from '../../domain/lists';
import { getChildFields, getInvoiceGuardianIds } from '../../domain/money/family';
import { buildInvoice, sumItems } from '../../domain/money/invoice';
import { resolvePayMethods } from '../../domain/money/methods';
import { cancelInvoice } from '../../domain/money/transitions';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { failedWith, notFound, read, readByIds, ref } from '../core/store';
import { createInvoices } from './invoiceStore';
import { notifyLatestEvent } from './notices';
import { transitionInvoice } from './transitionInvoice';

const notifyConcurrency = 25;

interface InvoiceTerms {
  issuerId: string;
  items: InvoiceItem[];
  dueDate: string;
  /** Defaults to every method that the issuer offers. */
  methods?: PayMethod[];
  teamId?: string | null;
  bookingId?: string | null;
  registrationId?: string | null;
}

interface InvoiceRecipient {
  invoiceId: string;
  payerId: string;
  childIds: readonly string[];
}

/** Called for each id that is already stored. Throwing cancels the remaining invoices. */
type DuplicateCheck = (stored: Invoice, requested: Invoice) => void;

async function buildInvoices(
  { now }: Context,
  terms: InvoiceTerms,
  recipients: readonly InvoiceRecipient[],
): Promise<Invoice[]> {
  const { issuerId } = terms;
  const [pro, users, allChildren] = await Promise.all([
    readPro(issuerId),
    readByIds('users', unique([issuerId, ...recipients.map(({ payerId }) => payerId)])),
    readByIds('children', unique(recipients.flatMap(({ childIds }) => childIds))),
  ]);
  const issuer = users.find(({ id }) => id === issuerId);
  if (!issuer || !isProRole(issuer.role)) throw notFound('pro');
  const sharedFields = {
    issuerId,
    issuerName: issuer.name,
    issuerRole: issuer.role,
    teamId: terms.teamId ?? null,
    bookingId: terms.bookingId ?? null,
    registrationId: terms.registrationId ?? null,
    items: terms.items,
    dueDate: terms.dueDate,
    timeZone: pro.timeZone,
    ...resolvePayMethods(pro.paymentMethods, terms.methods),
    issuedAt: now,
  };
  return recipients.map(({ invoiceId, payerId, childIds }) => {
    const payer = users.find(({ id }) => id === payerId);
    if (!payer) throw notFound('family');
    const children = allChildren.filter(({ id }) => childIds.includes(id));
    return buildInvoice({
      ...sharedFields,
      ...getChildFields(children),
      id: invoiceId,
      payerId,
      payerName: payer.name,
      guardianIds: getInvoiceGuardianIds({ issuerId, payerId }, children),
    });
  });
}

/** Creates the invoices that are not stored yet, and returns the stored version of every one. */
async function createMissingInvoices(
  invoices: Invoice[],
  checkDuplicate?: DuplicateCheck,
): Promise<Invoice[]> {
  try {
    await createInvoices(invoices);
    return invoices;
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
  const existing = await readByIds(
    'invoices',
    invoices.map(({ id }) => id),
  );
  const missing: Invoice[] = [];
  for (const requested of invoices) {
    const stored = existing.find(({ id }) => id === requested.id);
    if (!stored) missing.push(requested);
    else if (stored.issuerId !== requested.issuerId) throw notFound('invoice');
    else checkDuplicate?.(stored, requested);
  }
  return [...existing, ...(await createMissingInvoices(missing, checkDuplicate))];
}

/** Issues one invoice per recipient in a single commit. Idempotent by `invoiceId`. */
export async function issueInvoices(
  context: Context,
  terms: InvoiceTerms,
  recipients: readonly InvoiceRecipient[],
  checkDuplicate?: DuplicateCheck,
): Promise<void> {
  const requested = await buildInvoices(context, terms, recipients);
  const stored = await createMissingInvoices(requested, checkDuplicate);
  for (const chunk of chunked(stored, notifyConcurrency)) {
    await Promise.all(chunk.map((invoice) => notifyLatestEvent(context, invoice)));
  }
}

/** Issues the invoice of a booking or registration, unless its total is zero. Idempotent. */
export async function issueInvoice(
  context: Context,
  order: InvoiceTerms & InvoiceRecipient,
  { shouldNotify = true } = {},
): Promise<void> {
  if (sumItems(order.items) === 0) return;
  if (shouldNotify) await issueInvoices(context, order, [order]);
  else await createMissingInvoices(await buildInvoices(context, order, [order]));
}

/** Voids an open invoice, and sets `refundDue` on a paid or reported one. Idempotent. */
export async function withdrawInvoice(context: Context, invoiceId: string): Promise<void> {
  const invoice = await read(ref('invoices', invoiceId));
  if (invoice) await transitionInvoice(context, invoice, cancelInvoice);
}
