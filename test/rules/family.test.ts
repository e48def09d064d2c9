import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { getDevMediaUrl } from '../../dev/mediaUrl';
import { digest } from '../../functions/core/digest';
import {
  addGuardian,
  createChildLogin,
  inviteGuardian,
  requestSignInCode,
} from '../support/family';
import { addChild, newAdmin, newParent } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

const people = { signedOut: null };
const paths = {};
let childId;

beforeAll(async () => {
  const [parent, stranger, admin] = await Promise.all([newParent(), newParent(), newAdmin()]);
  childId = await addChild(parent);
  const siblingId = await addChild(parent, { firstName: 'Jules' });
  const guardian = await addGuardian(parent, [childId]);
  const login = { uid: await createChildLogin(parent, childId) };
  const token = await inviteGuardian(parent, stranger.email, [childId]);
  await requestSignInCode(parent, childId);
  await parent.call('submitConsentForm', {
    formUrl: getDevMediaUrl('consent/form.jpg'),
    rejectionCount: 0,
  });

  Object.assign(people, { parent, guardian, stranger, admin, login });
  Object.assign(paths, {
    child: `children/${childId}`,
    sibling: `children/${siblingId}`,
    loginUser: `users/${login.uid}`,
    signInCode: `childCodes/${childId}`,
    consentCheck: `consentChecks/${parent.uid}`,
    invitation: `guardianInvitations/${digest(token)}`,
    erasure: `childErasures/${childId}`,
  });
});

const getDocument = (person, document) => doc(getFirestoreAs(people[person]), paths[document]);

test.each([
  ['parent', 'child'],
  ['guardian', 'child'],
  ['login', 'loginUser'],
  ['parent', 'consentCheck'],
  ['admin', 'consentCheck'],
  ['parent', 'invitation'],
])('%s can read %s', (person, document) => assertSucceeds(getDoc(getDocument(person, document))));

test.each([
  ['guardian', 'sibling'],
  ['stranger', 'child'],
  ['login', 'child'],
  ['admin', 'child'],
  ['signedOut', 'child'],
  ['guardian', 'consentCheck'],
  ['guardian', 'invitation'],
  ['stranger', 'invitation'],
  ['parent', 'signInCode'],
  ['admin', 'signInCode'],
  ['signedOut', 'signInCode'],
  ['parent', 'erasure'],
])('%s cannot read %s', (person, document) => assertFails(getDoc(getDocument(person, document))));

test.each([
  ['parent', 'child', { guardianIds: [] }],
  ['parent', 'child', { 'permissions.msgCoaches': true }],
  ['guardian', 'child', { parentId: 'other' }],
  ['login', 'loginUser', { 'child.permissions.msgCoaches': true }],
  ['login', 'loginUser', { role: 'parent' }],
  ['parent', 'loginUser', { 'child.permissions.msgCoaches': true }],
  ['parent', 'consentCheck', { status: 'confirmed' }],
  ['admin', 'consentCheck', { status: 'confirmed' }],
  ['parent', 'invitation', { childIds: ['other'] }],
  ['parent', 'signInCode', { codeDigest: 'other' }],
])('%s cannot update %s with %j', (person, document, fields) =>
  assertFails(updateDoc(getDocument(person, document), fields)),
);

describe('the pending invitations query', () => {
  const runQuery = (person) =>
    getDocs(
      query(
        collection(getFirestoreAs(person), 'guardianInvitations'),
        where('parentId', '==', people.parent.uid),
        where('acceptedBy', '==', null),
        where('childIds', 'array-contains', childId),
      ),
    );

  test('succeeds for the parent', async () => {
    expect((await runQuery(people.parent)).size).toBe(1);
  });

  test('fails for another guardian', () => assertFails(runQuery(people.guardian)));
});

describe('the consent form query', () => {
  const runQuery = (person) =>
    getDocs(
      query(
        collection(getFirestoreAs(person), 'consentChecks'),
        where('status', '==', 'pending'),
        limit(1),
      ),
    );

  test('succeeds for an admin', () => assertSucceeds(runQuery(people.admin)));

  test('fails for a parent', () => assertFails(runQuery(people.parent)));
});
