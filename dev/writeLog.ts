/** Logs this process's writes, so that tests and benchmarks can undo them without a full scan. */
import { WriteBatch, type DocumentReference } from 'firebase-admin/firestore';
import { unique } from '../domain/lists';

const writtenPaths: string[] = [];

// The Admin SDK stages every write in a WriteBatch, also for one document or a transaction.
for (const methodName of ['create', 'set', 'update', 'delete'] as const) {
  const method = WriteBatch.prototype[methodName];
  function logWrite(this: WriteBatch, document: DocumentReference, ...args: unknown[]): unknown {
    writtenPaths.push(document.path);
    return Reflect.apply(method, this, [document, ...args]);
  }
  Object.assign(WriteBatch.prototype, { [methodName]: logWrite });
}

/** Returns a function that lists the paths written from now on. A failed write is included. */
export function startWriteLog(): () => string[] {
  const startIndex = writtenPaths.length;
  return () => unique(writtenPaths.slice(startIndex));
}
