/** Keeps what invoices and clients copy from people in step with those people. */
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { ProProfile, User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import type { Invoice } from '../../data/money/records';
import { getInvoiceGuardianIds, getChildFields } from '../../domain/money/family';
import { isUnpaid } from '../../domain/money/invoice';
import { resolvePayMethods } from '../../domain/money/methods';
import { forceWithdraw } from '../../domain/money/transitions';
import { withoutName } from '../../domain/withoutName';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { db, read, readByIds, ref } from '../core/store';
import { updateInvoice } from './invoiceStore';
import { transitionInvoice } from './transitionInvoice';

const erasedName = 'Former member';

const applyProTerms = (invoice: Invoice, pro: ProProfile): Invoice => ({
  ...invoice,
  ...resolvePayMethods(pro.paymentMethods, invoice.methods),
  timeZone: pro.timeZone,
});

/** A family must never be sent to a handle that the pro has given up. */
export async function refreshTerms(invoice: Invoice, pro: ProProfile): Promise<void> {
  if (isDeepStrictEqual(invoice, applyProTerms(invoice, pro))) return;
  await updateInvoice(invoice.id, async (current, tx) =>
    applyProTerms(current, await readPro(pro.id, tx)),
  );
}

async function applyCurrentFamily(invoice: Invoice, tx?: Transaction): Promise<Invoice> {
  const children = await readByIds('children', invoice.childIds, tx);
  const guardianIds = getInvoiceGuardianIds(invoice.payerId, children);
  const current = { ...invoice, ...getChildFields(children), guardianIds };
  if (!isUnpaid(invoice) || guardianIds.includes(invoice.payerId)) return current;
  // A removed guardian can no longer open the bill, so it passes to one who remains.
  const [heir] = await readByIds('users', guardianIds.slice(0, 1), tx);
  return heir ? { ...current, payerId: heir.id, payerName: heir.name } : current;
}

export async function refreshFamily(invoice: Invoice): Promise<void> {
  if (isDeepStrictEqual(invoice, await applyCurrentFamily(invoice))) return;
  await updateInvoice(invoice.id, applyCurrentFamily);
}

/** Drops children who were erased or whom the parent no longer guards, and then an empty record. */
export const refreshClient = (clientId: string): Promise<void> =>
  db.runTransaction(async (tx) => {
    const client = await read(ref('clients', clientId), tx);
    if (!client) return;
    const children = (await readByIds('children', client.childIds, tx)).filter(({ guardianIds }) =>
      guardianIds.includes(client.parentId),
    );
    if (children.length === 0) tx.delete(ref('clients', clientId));
    else tx.set(ref('clients', clientId), { ...client, ...getChildFields(children) });
  });

const redactItemLabels = ({ items }: Invoice, name: string) =>
  items.map((item) => ({ ...item, label: withoutName(item.label, name) }));

export const eraseChildFromInvoice = (invoiceId: string, child: Child): Promise<Invoice> =>
  updateInvoice(invoiceId, (invoice, tx) => {
    const childIds = invoice.childIds.filter((id) => id !== child.id);
    const items = redactItemLabels(invoice, child.firstName);
    return applyCurrentFamily({ ...invoice, childIds, items }, tx);
  });

/** The other side keeps the amounts for their own books. */
export async function eraseAdultFromInvoice(
  context: Context,
  invoiceId: string,
  user: User,
): Promise<void> {
  const kept = await updateInvoice(invoiceId, (invoice) => ({
    ...invoice,
    ...(invoice.issuerId === user.id && { issuerName: erasedName, handles: {} }),
    ...(invoice.payerId === user.id && { payerName: erasedName }),
    guardianIds: invoice.guardianIds.filter((id) => id !== user.id),
    items: redactItemLabels(invoice, user.name),
  }));
  const wasParty = [kept.issuerId, kept.payerId].includes(user.id);
  if (wasParty && isUnpaid(kept)) await transitionInvoice(context, kept, forceWithdraw);
}
