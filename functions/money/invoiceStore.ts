/** Writes invoices and the issuer's tallies in one commit, so that the two always agree. */
import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type DocumentReference,
  type SetOptions,
  type Transaction,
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
 * Creates `invoices`, which share one `issuerId` and `teamId`, atomically. Fails with
 * ALREADY_EXISTS if any id is taken.
 */
export async function createInvoices(invoices: readonly Invoice[]): Promise<void> {
  const [first] = invoices;
  if (!first) return;
  const batch = db.batch();
  for (const invoice of invoices)
    batch.create(ref('invoices', invoice.id), addQueryFields(invoice));
  incrementTallies(batch, first, getTallyDelta([], invoices));
  await batch.commit();
}

export const updateInvoice = (
  invoiceId: string,
  update: (invoice: Invoice, tx: Transaction) => Invoice | Promise<Invoice>,
): Promise<Invoice> =>
  db.runTransaction(async (tx) => {
    const before = await read(ref('invoices', invoiceId), tx);
    if (!before) throw notFound('invoice');
    const after = addQueryFields(await update(before, tx));
    if (isDeepStrictEqual(before, after)) return before;
    tx.set(ref('invoices', invoiceId), after);
    incrementTallies(tx, after, getTallyDelta([before], [after]));
    return after;
  });
