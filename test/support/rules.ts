/** For rules tests: Firestore as a client sees it. Arrange with `people.ts` or the server's store. */
import { projectId } from '../../dev/project';
import { getFirestoreClient } from './firestoreClients';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

/** Returns a Lite SDK client authenticated as `person`, or unauthenticated for null. */
export const getFirestoreAs = (person) =>
  getFirestoreClient(process.env.TEST_PROJECT_ID ?? projectId, person?.uid);
