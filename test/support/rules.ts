/** For rules tests: Firestore as a client sees it. Arrange with `people.ts` or the server's store. */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { projectId } from '../../dev/project';

export { assertFails as denied, assertSucceeds as allowed } from '@firebase/rules-unit-testing';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId });
});

afterAll(() => environment.cleanup());

/** A fresh client, signed in as this person or, given null, signed out: `as(pat).doc(path).get()`. */
export const as = (person) =>
  (person
    ? environment.authenticatedContext(person.uid)
    : environment.unauthenticatedContext()
  ).firestore();
