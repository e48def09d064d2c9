import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { getClientId, getTallyPath } from '../../data/money/records';
import { ref } from '../../functions/core/store';
import { addGuardian } from '../support/family';
import { newClient, sendInvoice } from '../support/money';
import { endTrial, freshId, newChildLogin } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

let pro, parent, guardian, child, other, invoicePath, clientPath, tallyPath;

const readAs = (person, path) => getDoc(doc(getFirestoreAs(person), path));

const queryInvoicesAs = (person, ...filter) =>
  getDocs(query(collection(getFirestoreAs(person), 'invoices'), where(...filter)));

beforeAll(async () => {
  const [client, otherClient] = await Promise.all([newClient(), newClient()]);
  ({ pro, parent } = client);
  other = otherClient;
  guardian = await addGuardian(parent, [client.childId]);
  child = await newChildLogin(client.childId, { calendar: true, media: true });
  invoicePath = `invoices/${await sendInvoice(pro, parent)}`;
  clientPath = `clients/${getClientId(pro.uid, parent.uid)}`;
  tallyPath = getTallyPath(pro.uid).join('/');
});

test('an invoice is read by its issuer and the child’s guardians only', async () => {
  for (const person of [pro, parent, guardian]) await assertSucceeds(readAs(person, invoicePath));
  for (const person of [other.pro, other.parent, child, null]) {
    await assertFails(readAs(person, invoicePath));
  }
});

test('an issuer lists their own invoices only', async () => {
  await assertSucceeds(queryInvoicesAs(pro, 'issuerId', '==', pro.uid));
  await assertFails(queryInvoicesAs(other.pro, 'issuerId', '==', pro.uid));
});

test('a guardian lists their own invoices only', async () => {
  await assertSucceeds(queryInvoicesAs(parent, 'guardianIds', 'array-contains', parent.uid));
  await assertFails(queryInvoicesAs(guardian, 'guardianIds', 'array-contains', parent.uid));
});

test('a tally is read by its pro only', async () => {
  await assertSucceeds(readAs(pro, tallyPath));
  for (const person of [parent, other.pro, null]) await assertFails(readAs(person, tallyPath));
});

test('a client document is read by its pro and its parent only', async () => {
  for (const person of [pro, parent]) await assertSucceeds(readAs(person, clientPath));
  for (const person of [other.pro, other.parent]) await assertFails(readAs(person, clientPath));
});

test('neither party updates or deletes an invoice, a tally or a client', async () => {
  for (const person of [pro, parent]) {
    for (const path of [invoicePath, tallyPath, clientPath]) {
      await assertFails(updateDoc(doc(getFirestoreAs(person), path), { status: 'paid' }));
      await assertFails(deleteDoc(doc(getFirestoreAs(person), path)));
    }
  }
});

test('a pro cannot create an invoice or a client directly', async () => {
  const firestore = getFirestoreAs(pro);
  const parentId = other.parent.uid;
  await assertFails(setDoc(doc(firestore, `invoices/${freshId()}`), { issuerId: pro.uid }));
  await assertFails(
    setDoc(doc(firestore, `clients/${getClientId(pro.uid, parentId)}`), {
      proId: pro.uid,
      parentId,
    }),
  );
});

test('a pro can edit their bio but not their plan', async () => {
  const profile = doc(getFirestoreAs(pro), `proProfiles/${pro.uid}`);
  const farFuture = new Date('2099-01-01');
  await assertSucceeds(updateDoc(profile, { bio: 'Updated.' }));
  await assertFails(updateDoc(profile, { subStatus: 'active' }));
  await assertFails(updateDoc(profile, { planEndsAt: farFuture }));
  await assertFails(updateDoc(profile, { trialEndsAt: farFuture }));
});

test('a lapsed pro reads their invoices, and a rejected pro does not', async () => {
  const path = `invoices/${await sendInvoice(other.pro, other.parent)}`;
  await endTrial(other.pro);
  await assertSucceeds(readAs(other.pro, path));
  await ref('proProfiles', other.pro.uid).update({ verifyStatus: 'rejected' });
  await assertFails(readAs(other.pro, path));
});
