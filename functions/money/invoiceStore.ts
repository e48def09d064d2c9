/** Writes invoices and the issuer's tallies in one commit, so that the two always agree. */
import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type DocumentReference,
  type SetOptions,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getTallyPath, type Invoice, type Tally } from '../../data/money/records';
import { addQueryFields } from '../../domain/money/invoice';
import { getTallyDelta } from '../../domain/money/tally';
import { db, notFound, read, ref } from '../core/store';

/** A WriteBatch or a Transaction. */
interface Writer {
  set(document: DocumentReference, data: object, options: SetOptions): unknown;
}

type TallyOwner = Pick<Invoice, 'issuerId' | 'teamId'>;

/** Omits zero amounts and empty maps: merging an empty map would clear the stored one. */
function buildIncrements(delta: Tally) {
  const increments: Record<string, Record<string, FieldValue>> = {};
  for (const [field, amounts] of Object.entries<Record<string, number>>({ ...delta })) {
    for (const [key, cents] of Object.entries(amounts)) {
      if (cents === 0) continue;
      increments[field] = { ...increments[field], [key]: FieldValue.increment(cents) };
    }
  }
  return increments;
}

function incrementTallies(writer: Writer, { issuerId, teamId }: TallyOwner, delta: Tally): void {
  const increments = buildIncrements(delta);
  if (Object.keys(increments).length === 0) return;
  const paths = [getTallyPath(issuerId), ...(teamId ? [getTallyPath(issuerId, teamId)] : [])];
  for (const path of paths) writer.set(db.doc(path.join('/')), increments, { merge: true });
}

/**
 * Returns a batch that creates `invoices`, which share one `issuerId` and `teamId`. Its commit
 * fails with ALREADY_EXISTS if any id is taken.
 */
export function buildCreationBatch(invoices: readonly Invoice[]): WriteBatch {
  const batch = db.batch();
  for (const invoice of invoices)
    batch.create(ref('invoices', invoice.id), addQueryFields(invoice));
  const [first] = invoices;
  if (first) incrementTallies(batch, first, getTallyDelta([], invoices));
  return batch;
}

/** Replaces `before`, which `tx` has read, with `updated`. Returns the invoice as it is stored. */
export function stageInvoiceUpdate(tx: Transaction, before: Invoice, updated: Invoice): Invoice {
  const after = addQueryFields(updated);
  if (isDeepStrictEqual(before, after)) return before;
  tx.set(ref('invoices', before.id), after);
  incrementTallies(tx, after, getTallyDelta([before], [after]));
  return after;
}

/** For a change that adds no event to `history`, and so sends no notice. */
export const updateInvoice = (
  invoiceId: string,
  update: (invoice: Invoice, tx: Transaction) => Invoice | Promise<Invoice>,
): Promise<Invoice> =>
  db.runTransaction(async (tx) => {
    const before = await read(ref('invoices', invoiceId), tx);
    if (!before) throw notFound('invoice');
    return stageInvoiceUpdate(tx, before, await update(before, tx));
  });
