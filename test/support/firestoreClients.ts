import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { host, ports } from '../../dev/project';

setLogLevel('silent');

const clientsByAppName = new Map();

/**
 * Returns a client of `projectId` that is authenticated as `uid`, or unauthenticated without one.
 * The Lite SDK has no cache and no write queue, so the rules evaluate each operation on its own.
 */
export function getFirestoreClient(projectId, uid) {
  const appName = `${projectId}/${uid}`;
  if (!clientsByAppName.has(appName)) {
    const client = getFirestore(initializeApp({ projectId }, appName));
    const options = uid ? { mockUserToken: { sub: uid } } : {};
    connectFirestoreEmulator(client, host, ports.firestore, options);
    clientsByAppName.set(appName, client);
  }
  return clientsByAppName.get(appName);
}
