/** Updates the fields that an invoice copies from users, children and pro profiles. */
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { ProProfile, User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import type { Invoice } from '../../data/money/records';
import { unique } from '../../domain/lists';
import {
  countBilledChildren,
  getChildFields,
  getInvoiceGuardianIds,
} from '../../domain/money/family';
import { isUnpaid } from '../../domain/money/invoice';
import { resolvePayMethods } from '../../domain/money/methods';
import { forceCancelInvoice } from '../../domain/money/transitions';
import { erasedName, withoutName } from '../../domain/withoutName';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { db, readByIds } from '../core/store';
import { stageInvoiceUpdate, updateInvoice } from './invoiceStore';
import { transitionInvoice } from './transitionInvoice';

const applyProTerms = (invoice: Invoice, pro: ProProfile): Invoice => ({
  ...invoice,
  ...resolvePayMethods(pro.paymentMethods, invoice.methods),
  timeZone: pro.timeZone,
});

/** Copies the pro's current handles, so that no payer sends money to an outdated one. */
export async function refreshTerms(invoice: Invoice, pro: ProProfile): Promise<void> {
  if (isDeepStrictEqual(invoice, applyProTerms(invoice, pro))) return;
  await updateInvoice(invoice.id, async (current, tx) =>
    applyProTerms(current, await readPro(pro.id, tx)),
  );
}

/**
 * `knownChildren` must include every existing child in `invoice.childIds`. A deleted child's id
 * stays, because their erasure finds the invoice by it.
 */
function applyChildren(invoice: Invoice, knownChildren: readonly Child[]): Invoice {
  const children = invoice.childIds.flatMap(
    (childId) => knownChildren.find(({ id }) => id === childId) ?? [],
  );
  const guardianIds = getInvoiceGuardianIds(invoice, children);
  return { ...invoice, childNames: getChildFields(children).childNames, guardianIds };
}

async function applyCurrentFamily(invoice: Invoice, tx: Transaction): Promise<Invoice> {
  const current = applyChildren(invoice, await readByIds('children', invoice.childIds, tx));
  if (!isUnpaid(invoice) || current.guardianIds.includes(invoice.payerId)) return current;
  // A removed guardian can no longer read the invoice, so a remaining guardian becomes the payer.
  const [newPayer] = await readByIds('users', current.guardianIds.slice(0, 1), tx);
  return newPayer ? { ...current, payerId: newPayer.id, payerName: newPayer.name } : current;
}

/** Updates those of `invoices` whose `childNames` or `guardianIds` are out of date. */
export async function refreshFamilies(invoices: readonly Invoice[]): Promise<void> {
  const children = await readByIds(
    'children',
    unique(invoices.flatMap(({ childIds }) => childIds)),
  );
  const staleIds = invoices
    .filter((invoice) => !isDeepStrictEqual(invoice, applyChildren(invoice, children)))
    .map(({ id }) => id);
  if (staleIds.length === 0) return;
  await db.runTransaction(async (tx) => {
    const changes = (await readByIds('invoices', staleIds, tx)).map(async (before) => ({
      before,
      after: await applyCurrentFamily(before, tx),
    }));
    for (const { before, after } of await Promise.all(changes))
      stageInvoiceUpdate(tx, before, after);
  });
}

const redactItemLabels = ({ items }: Invoice, name: string) =>
  items.map((item) => ({ ...item, label: withoutName(item.label, name) }));

export const eraseChildFromInvoice = (invoiceId: string, child: Child): Promise<Invoice> =>
  updateInvoice(invoiceId, (invoice, tx) => {
    const childIds = invoice.childIds.filter((id) => id !== child.id);
    const items = redactItemLabels(invoice, child.firstName);
    const erasedChildCount = countBilledChildren(invoice) - childIds.length;
    return applyCurrentFamily({ ...invoice, childIds, erasedChildCount, items }, tx);
  });

/** Removes the name and handles of `user`. The amounts stay for the other party's records. */
export async function eraseAdultFromInvoice(
  context: Context,
  invoiceId: string,
  user: User,
): Promise<void> {
  const redacted = await updateInvoice(invoiceId, (invoice) => ({
    ...invoice,
    ...(invoice.issuerId === user.id && { issuerName: erasedName, handles: {} }),
    ...(invoice.payerId === user.id && { payerName: erasedName }),
    guardianIds: invoice.guardianIds.filter((id) => id !== user.id),
    items: redactItemLabels(invoice, user.name),
  }));
  const wasParty = [redacted.issuerId, redacted.payerId].includes(user.id);
  if (wasParty && isUnpaid(redacted))
    await transitionInvoice(context, redacted, forceCancelInvoice);
}
