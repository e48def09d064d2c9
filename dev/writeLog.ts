/** Logs this process's writes, so that tests and benchmarks can undo them without a full scan. */
import { WriteBatch, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { unique } from '../domain/lists';
import { db } from '../functions/core/store';

const writtenDocuments: DocumentReference[] = [];

// The Admin SDK stages every write in a WriteBatch, also for one document or a transaction.
for (const methodName of ['create', 'set', 'update', 'delete'] as const) {
  const method = WriteBatch.prototype[methodName];
  function logWrite(this: WriteBatch, document: DocumentReference, ...args: unknown[]): unknown {
    writtenDocuments.push(document);
    return Reflect.apply(method, this, [document, ...args]);
  }
  Object.assign(WriteBatch.prototype, { [methodName]: logWrite });
}

/** Returns a function that lists the paths that `client` writes from now on, failed writes included. */
export function startWriteLog(client: Firestore = db): () => string[] {
  const startIndex = writtenDocuments.length;
  return () => {
    const documents = writtenDocuments
      .slice(startIndex)
      .filter(({ firestore }) => firestore === client);
    return unique(documents.map(({ path }) => path));
  };
}
