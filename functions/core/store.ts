/** The server's typed way into Firestore. Records carry their id, and instants are Dates. */
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CollectionPath, RecordAt } from '../../data/collections';
import { recordConverter } from '../../data/recordConverter';
import { Refusal } from '../../data/refusal';
import { readSnapshot } from './batchedReads';

const app = getApps()[0] ?? initializeApp();

export const db = getFirestore(app);
export const auth = getAuth(app);

export const collection = <Path extends CollectionPath>(path: Path) =>
  db.collection(path).withConverter(recordConverter<RecordAt<Path>>()) as CollectionReference<
    RecordAt<Path>,
    RecordAt<Path>
  >;

export const ref = <Path extends CollectionPath>(path: Path, id: string) =>
  collection(path).doc(id);

export const newId = (): string => db.collection('ids').doc().id;

export async function read<Stored>(
  document: DocumentReference<Stored>,
  tx?: Transaction,
): Promise<Stored | undefined> {
  return (await readSnapshot(document, tx)).data();
}

export async function readAll<Stored>(query: Query<Stored>, tx?: Transaction): Promise<Stored[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((document) => document.data());
}

/** The records that exist among these ids, in one round trip. */
export async function readByIds<Path extends CollectionPath>(
  path: Path,
  ids: readonly string[],
  tx?: Transaction,
): Promise<RecordAt<Path>[]> {
  const snapshots = await Promise.all(
    ids.map((id) => readSnapshot(db.collection(path).doc(id), tx)),
  );
  return snapshots
    .filter(({ exists }) => exists)
    .map(recordConverter<RecordAt<Path>>().fromFirestore);
}

/** The same answer for what is missing and what is someone else's, so that neither is revealed. */
export const notFound = (what: string) =>
  new Refusal('not-found', `That ${what} could not be found.`);

export const failedWith = (error: unknown, ...statuses: GrpcStatus[]): boolean =>
  error instanceof Error && 'code' in error && statuses.some((status) => status === error.code);

/** Walks a query of any size, a page at a time. */
export async function* pagesOf<Stored>(query: Query<Stored>, size = 200): AsyncGenerator<Stored[]> {
  let last: QueryDocumentSnapshot<Stored> | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(size).get();
    if (docs.length > 0) yield docs.map((document) => document.data());
    last = docs[size - 1];
  } while (last);
}

const deleteBatchSize = 300;

/** Deletes every document that matches `query`, in batches. Subcollections are not deleted. */
export async function deleteByQuery<Stored>(query: Query<Stored>): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(deleteBatchSize).get();
    if (docs.length === 0) return;
    const batch = db.batch();
    for (const document of docs) batch.delete(document.ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === deleteBatchSize);
}
