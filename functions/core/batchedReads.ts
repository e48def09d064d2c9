/** Merges document reads that start together into one request. Nothing is cached. */
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

type Reader = Firestore | Transaction;

interface PendingBatch {
  documents: DocumentReference[];
  snapshots: Promise<DocumentSnapshot[]>;
}

const pendingBatches = new Map<Reader, PendingBatch>();

/** The request is sent in the next microtask, before a failing transaction can roll back. */
function startBatch(reader: Reader): PendingBatch {
  const documents: DocumentReference[] = [];
  const snapshots = Promise.resolve().then(() => {
    pendingBatches.delete(reader);
    return reader.getAll(...documents);
  });
  const batch = { documents, snapshots };
  pendingBatches.set(reader, batch);
  return batch;
}

export async function readSnapshot<Stored>(
  document: DocumentReference<Stored>,
  tx?: Transaction,
): Promise<DocumentSnapshot<Stored>> {
  const reader = tx ?? document.firestore;
  const batch = pendingBatches.get(reader) ?? startBatch(reader);
  const index = batch.documents.length;
  batch.documents.push(document as DocumentReference);
  return (await batch.snapshots)[index] as DocumentSnapshot<Stored>;
}
