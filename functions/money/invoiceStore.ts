/** The only writer of invoices, so that the tallies always move in the same commit. */
import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type DocumentReference,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import { getTallyPath, type Invoice } from '../../data/money/records';
import { addQueryFields } from '../../domain/money/invoice';
import { getTallyDelta } from '../../domain/money/tally';
import { db, notFound, read, ref } from '../core/store';

interface Commit {
  set(document: DocumentReference, data: object, options: SetOptions): unknown;
}

const asIncrements = (amounts: Record<string, number>) =>
  Object.fromEntries(
    Object.entries(amounts).map(([key, cents]) => [key, FieldValue.increment(cents)]),
  );

// Increments need no read, so a pro's invoices never wait for one another.
function moveTallies(commit: Commit, before: Invoice | null, after: Invoice): void {
  const parts = Object.entries(getTallyDelta(before, after));
  if (parts.length === 0) return;
  const change = Object.fromEntries(parts.map(([part, sums]) => [part, asIncrements(sums)]));
  for (const teamId of new Set([null, after.teamId])) {
    commit.set(db.doc(getTallyPath(after.issuerId, teamId).join('/')), change, { merge: true });
  }
}

/** Fails with ALREADY_EXISTS, changing nothing, if any of them is already stored. */
export async function storeNewInvoices(invoices: readonly Invoice[]): Promise<void> {
  const batch = db.batch();
  for (const invoice of invoices) {
    batch.create(ref('invoices', invoice.id), addQueryFields(invoice));
    moveTallies(batch, null, invoice);
  }
  await batch.commit();
}

export const updateInvoice = (
  invoiceId: string,
  change: (invoice: Invoice, tx: Transaction) => Invoice | Promise<Invoice>,
): Promise<Invoice> =>
  db.runTransaction(async (tx) => {
    const before = await read(ref('invoices', invoiceId), tx);
    if (!before) throw notFound('invoice');
    const after = addQueryFields(await change(before, tx));
    if (isDeepStrictEqual(before, after)) return before;
    tx.set(ref('invoices', invoiceId), after);
    moveTallies(tx, before, after);
    return after;
  });
