/** For rules tests: Firestore as a client sees it. Arrange with `people.ts` or the server's store. */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { projectId } from '../../dev/project';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId });
});

afterAll(() => environment.cleanup());

/** Returns a new Firestore client authenticated as `person`, or unauthenticated for null. */
export const getFirestoreAs = (person) =>
  (person
    ? environment.authenticatedContext(person.uid)
    : environment.unauthenticatedContext()
  ).firestore();
