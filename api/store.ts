/** The app's typed way into Firestore. Records carry their id, and instants are Dates. */
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { CollectionPath, RecordAt } from '../data/collections';
import { recordConverter } from '../data/recordConverter';
import { Refusal } from '../data/refusal';
import { connection } from './connection';
import { requireOnline } from './network';
import { expectPendingTask } from './pendingTasks';
import { explained } from './refusals';

const writeWaitMs = 20_000;

export const records = <Path extends CollectionPath>(path: Path) =>
  collection(connection().db, path).withConverter(
    recordConverter<RecordAt<Path>>(),
  ) as CollectionReference<RecordAt<Path>, RecordAt<Path>>;

export const record = <Path extends CollectionPath>(path: Path, id: string) =>
  doc(records(path), id);

/** An id chosen on the phone, so that sending the same thing twice creates it once. */
export const newId = (): string => doc(records('users')).id;

// Offline, the plain getters succeed with an empty result; these refuse.
export const fetchOne = async <Stored>(document: DocumentReference<Stored>) =>
  (await explained(getDocFromServer(document))).data() ?? null;

export const fetchAll = async <Stored>(query: Query<Stored>) =>
  (await explained(getDocsFromServer(query))).docs.map((document) => document.data());

/** An owner's direct write. Firestore alone would leave a form waiting for ever on a dead line. */
export async function write(send: () => Promise<void>): Promise<void> {
  requireOnline();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    const sentence = "You're offline, so this isn’t saved yet. Try again when you’re connected.";
    timer = setTimeout(() => reject(new Refusal('offline', sentence)), writeWaitMs);
  });
  await Promise.race([explained(send()), tooSlow]).finally(() => clearTimeout(timer));
  expectPendingTask();
}
