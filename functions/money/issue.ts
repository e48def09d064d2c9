import { GrpcStatus } from 'firebase-admin/firestore';
import { isProRole } from '../../data/account/records';
import type { Invoice, InvoiceItem, PayMethod } from '../../data/money/records';
import { unique } from '../../domain/lists';
import { getChildFields, getInvoiceGuardianIds } from '../../domain/money/family';
import { buildInvoice, sumItems } from '../../domain/money/invoice';
import { resolvePayMethods } from '../../domain/money/methods';
import { cancelInvoice } from '../../domain/money/transitions';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { failedWith, notFound, readByIds } from '../core/store';
import { commitWithTask } from '../core/tasks';
import { buildCreationBatch } from './invoiceStore';
import { listNoticeSteps } from './notices';
import { applyTransition, reconcileCardPayment } from './transitionInvoice';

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

interface IssueOptions {
  /** Defaults to true. */
  shouldNotify?: boolean;
  /** Called for each id that is already stored. Throwing cancels the remaining invoices. */
  checkDuplicate?: (stored: Invoice, requested: Invoice) => void;
}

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

/** Creates those of `invoices` that are not stored yet. Their notices follow in a task. */
async function createMissingInvoices(
  context: Context,
  invoices: Invoice[],
  options: IssueOptions,
): Promise<void> {
  if (invoices.length === 0) return;
  const { shouldNotify = true, checkDuplicate } = options;
  const steps = shouldNotify ? listNoticeSteps(invoices) : [];
  try {
    await commitWithTask(context, buildCreationBatch(invoices), steps);
    return;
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
  await createMissingInvoices(context, missing, options);
}

/** Issues one invoice per recipient in a single commit. Idempotent by `invoiceId`. */
export async function issueInvoices(
  context: Context,
  terms: InvoiceTerms,
  recipients: readonly InvoiceRecipient[],
  options: IssueOptions = {},
): Promise<void> {
  await createMissingInvoices(context, await buildInvoices(context, terms, recipients), options);
}

/** Issues the invoice of a booking or registration, unless its total is zero. Idempotent. */
export async function issueInvoice(
  context: Context,
  order: InvoiceTerms & InvoiceRecipient,
  options?: IssueOptions,
): Promise<void> {
  if (sumItems(order.items) === 0) return;
  await issueInvoices(context, order, [order], options);
}

/**
 * Voids each open invoice, and sets `refundDue` on each paid or reported one, in one commit.
 * `invoiceIds` must belong to one booking, weekly series or registration. Idempotent.
 */
export async function withdrawInvoices(
  context: Context,
  invoiceIds: readonly string[],
): Promise<void> {
  const invoices = await readByIds('invoices', invoiceIds);
  if (invoices.length === 0) return;
  for (const invoice of invoices) await reconcileCardPayment(context, invoice);
  await applyTransition(context, invoiceIds, cancelInvoice);
}

export const withdrawInvoice = (context: Context, invoiceId: string): Promise<void> =>
  withdrawInvoices(context, [invoiceId]);
