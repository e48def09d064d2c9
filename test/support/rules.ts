/** For rules tests: Firestore as a client sees it. Arrange with `people.ts` or the server's store. */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { projectId } from '../../dev/project';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: process.env.TEST_PROJECT_ID ?? projectId,
});
const openClients = [];

/** Returns a new Firestore client authenticated as `person`, or unauthenticated for null. */
export function getFirestoreAs(person) {
  const context = person
    ? environment.authenticatedContext(person.uid)
    : environment.unauthenticatedContext();
  const client = context.firestore();
  openClients.push(client);
  return client;
}

export const closeClients = () =>
  Promise.all(openClients.splice(0).map((client) => client.app.delete()));
