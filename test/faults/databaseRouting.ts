/**
 * Routes the server's `db` to another Firestore client within one async call tree.
 * This is a setup file, so that dev/functions/retryClosedTransactions wraps the routed method.
 */
import { AsyncLocalStorage } from 'node:async_hooks';
import { db } from '../../functions/core/store';

const currentClient = new AsyncLocalStorage();

const routedMethodNames = [
  'batch',
  'bulkWriter',
  'collection',
  'collectionGroup',
  'doc',
  'getAll',
  'recursiveDelete',
  'runTransaction',
];

for (const methodName of routedMethodNames) {
  const method = db[methodName];
  db[methodName] = (...args) => method.apply(currentClient.getStore() ?? db, args);
}

export const runWithClient = (client, work) => currentClient.run(client, work);
