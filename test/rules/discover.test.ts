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
import { ref } from '../../functions/core/store';
import { newProgram, newSignUp } from '../support/discover';
import { addChild, freshId, newChildLogin, newParent, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

let coach, stranger, family, child, publishedId, draftId;

beforeAll(async () => {
  [coach, stranger] = await Promise.all([newPro('coach'), newParent()]);
  publishedId = await newProgram(coach);
  draftId = await newProgram(coach, { publish: false });
  family = await newSignUp(publishedId);
  child = await newChildLogin(family.childId, { calendar: true });
});

const getListingRef = (person, id = publishedId) => doc(getFirestoreAs(person), 'listings', id);
const getRegistrationRef = (person, id = family.registrationId) =>
  doc(getFirestoreAs(person), 'registrations', id);
const listAs = (person, path, ...filters) =>
  getDocs(query(collection(getFirestoreAs(person), path), ...filters));

describe('listings', () => {
  test('a published listing is readable by adults only', async () => {
    await assertSucceeds(getDoc(getListingRef(stranger)));
    await assertFails(getDoc(getListingRef(child)));
    await assertFails(getDoc(getListingRef(null)));
  });

  test('a draft is readable by its owner only', async () => {
    await assertSucceeds(getDoc(getListingRef(coach, draftId)));
    await assertFails(getDoc(getListingRef(stranger, draftId)));
  });

  test('a query for another owner’s listings must be limited to published ones', async () => {
    const byOwner = where('ownerId', '==', coach.uid);
    await assertSucceeds(listAs(coach, 'listings', byOwner));
    await assertSucceeds(listAs(stranger, 'listings', byOwner, where('status', '==', 'published')));
    await assertFails(listAs(stranger, 'listings', byOwner));
  });

  test.each([{ status: 'published' }, { verified: false }, { ratingAvg: 5 }, { title: 'New' }])(
    'the owner cannot write %j directly',
    (change) => assertFails(updateDoc(getListingRef(coach, draftId), change)),
  );

  test('a client cannot create or delete a listing', async () => {
    await assertFails(setDoc(getListingRef(coach, freshId()), { ownerId: coach.uid }));
    await assertFails(deleteDoc(getListingRef(coach)));
  });
});

describe('registrations', () => {
  test('a registration is readable by its family and organizer only', async () => {
    await assertSucceeds(getDoc(getRegistrationRef(family)));
    await assertSucceeds(getDoc(getRegistrationRef(coach)));
    await assertFails(getDoc(getRegistrationRef(stranger)));
    await assertFails(getDoc(getRegistrationRef(null)));
  });

  test('a family cannot list the other sign-ups of its program', async () => {
    const inProgram = where('listingId', '==', publishedId);
    const ofFamily = where('guardianIds', 'array-contains', family.uid);
    await assertSucceeds(listAs(family, 'registrations', inProgram, ofFamily));
    await assertFails(listAs(family, 'registrations', inProgram));
  });

  test('a child needs the calendar permission to read their registration', async () => {
    await assertSucceeds(getDoc(getRegistrationRef(child)));
    await assertFails(getDoc(getRegistrationRef(await newChildLogin(family.childId))));
  });

  test('a child cannot read a sibling’s registration', async () => {
    const sibling = await newChildLogin(await addChild(family, { firstName: 'Sky' }), {
      calendar: true,
    });
    await assertFails(getDoc(getRegistrationRef(sibling)));
  });

  test('neither side can write a registration', async () => {
    await assertFails(updateDoc(getRegistrationRef(family), { status: 'accepted' }));
    await assertFails(updateDoc(getRegistrationRef(coach), { feeCents: 1 }));
    await assertFails(deleteDoc(getRegistrationRef(family)));
  });

  test('a rejected organizer loses access to registrations', async () => {
    const organizer = await newPro('coach');
    const { registrationId } = await newSignUp(await newProgram(organizer));
    await ref('proProfiles', organizer.uid).update({ verifyStatus: 'rejected' });

    await assertFails(getDoc(getRegistrationRef(organizer, registrationId)));
  });
});
