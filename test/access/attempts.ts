/** Attempts one cell of the access table and reports whether it was allowed. */
import {
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { recordConverter } from '../../data/recordConverter';
import { Refusal } from '../../data/refusal';
import { db } from '../../functions/core/store';
import { getFirestoreClient } from '../support/firestoreClients';
import { accessProjectId } from './database';
import { callAs } from './fixture/context';
import { formatRowTitle, resolveField } from './rows';

/** Adds the resolved `path` and the stored `data` of the row's document. */
export async function loadCollectionRow(row, ids) {
  const path = row.path.replace(/\{(\w+)\}/g, (_, name) => ids[name]);
  const snapshot = await db.doc(path).get();
  if (!snapshot.exists) throw new Error(`The fixture has no document at ${path}.`);
  const { id, ...data } = recordConverter().fromFirestore(snapshot);
  return { ...row, title: formatRowTitle(row), path, data };
}

/** In execution order: `delete` is last because it removes the row's document. */
export const operations = {
  get: (document) => getDoc(document),
  // The narrowest query that returns the document: if it is denied, so is every broader one.
  list: (document) => getDocs(query(document.parent, where(documentId(), '==', document.id))),
  create(document, row, scope) {
    const newDocument = doc(document.parent, resolveField(row.newId, scope) ?? 'newcomer');
    return setDoc(newDocument, { ...row.data, ...resolveField(row.newFields, scope) });
  },
  update: (document, row) => updateDoc(document, row.changes ?? row.data),
  delete: (document) => deleteDoc(document),
};

export async function attemptOperation(operation, row, scope) {
  const client = getFirestoreClient(accessProjectId, scope.uid);
  try {
    await operations[operation](doc(client, row.path), row, scope);
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Returns true if the call replied with data, or was refused for `row.refusalAfterAccessCheck`.
 * The caller detects writes by restoring a checkpoint.
 */
export async function attemptCall(row, scope) {
  const { uid } = scope;
  const input = resolveField(row.input, scope);
  try {
    return (await callAs(uid, row.name, input, { defersTasks: true })) !== undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.reason === row.refusalAfterAccessCheck;
    throw new Error(`${row.name} threw an unexpected error for uid ${uid}.`, { cause: error });
  }
}
