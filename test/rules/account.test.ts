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
import { sportLabels } from '../../data/sports';
import { timeZoneLabels } from '../../data/timeZones';
import { getDevMediaUrl } from '../../dev/mediaUrl';
import { ref } from '../../functions/core/store';
import { addChild, freshId, newAdmin, newChildLogin, newParent, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

let pat, jo, admin, childId;

beforeAll(async () => {
  [pat, jo, admin] = await Promise.all([
    newParent(),
    newPro('trainer', { verifyStatus: 'pending' }),
    newAdmin(),
  ]);
  childId = await addChild(pat);
});

test('a user and a pro profile are read by their owner and the admin only', async () => {
  for (const path of [`users/${jo.uid}`, `proProfiles/${jo.uid}`]) {
    await assertSucceeds(getDoc(doc(getFirestoreAs(jo), path)));
    await assertSucceeds(getDoc(doc(getFirestoreAs(admin), path)));
    await assertFails(getDoc(doc(getFirestoreAs(pat), path)));
    await assertFails(getDoc(doc(getFirestoreAs(null), path)));
  }
});

test('only the owner edits their details, and nobody creates or deletes a user', async () => {
  const path = `users/${pat.uid}`;
  await assertSucceeds(
    updateDoc(doc(getFirestoreAs(pat), path), {
      name: 'Pat Leigh',
      sports: Object.keys(sportLabels),
    }),
  );
  await assertFails(updateDoc(doc(getFirestoreAs(jo), path), { name: 'Pat Leigh' }));
  await assertFails(updateDoc(doc(getFirestoreAs(admin), path), { name: 'Pat Leigh' }));
  await assertFails(deleteDoc(doc(getFirestoreAs(pat), path)));
  const uid = freshId();
  await assertFails(
    setDoc(doc(getFirestoreAs({ uid }), `users/${uid}`), { name: 'New', role: 'admin' }),
  );
});

test.each([
  { role: 'admin' },
  { deletedAt: new Date() },
  { extra: 1 },
  { name: '' },
  { name: 'x'.repeat(81) },
  { zip: 2134 },
  { photoUrl: 'javascript:1' },
  { photoUrl: 'https://example.com/photo.jpg' },
  { knownEmails: [] },
])('an owner cannot write %j to their user', (change) =>
  assertFails(updateDoc(doc(getFirestoreAs(pat), `users/${pat.uid}`), change)),
);

test('an owner sets a photo from the media store', () =>
  assertSucceeds(
    updateDoc(doc(getFirestoreAs(pat), `users/${pat.uid}`), {
      photoUrl: getDevMediaUrl('photo.jpg'),
    }),
  ));

test('a pro edits what they offer, in any US zone', async () => {
  const profile = doc(getFirestoreAs(jo), `proProfiles/${jo.uid}`);
  for (const timeZone of Object.keys(timeZoneLabels))
    await assertSucceeds(updateDoc(profile, { timeZone, ratesCents: 7500 }));
  await assertFails(
    updateDoc(doc(getFirestoreAs(pat), `proProfiles/${jo.uid}`), { ratesCents: 1 }),
  );
});

test.each([
  { verifyStatus: 'clear' },
  { subStatus: 'active' },
  { trialEndsAt: new Date('2099-01-01') },
  { planEndsAt: new Date('2099-01-01') },
  { ratingAvg: 5 },
  { ratesCents: -1 },
  { timeZone: 'Mars/Olympus' },
  { paymentMethods: { card: false, zelle: '', cashapp: '', venmo: '', checkPayee: '' } },
])('a pro cannot write %j to their profile', (change) =>
  assertFails(updateDoc(doc(getFirestoreAs(jo), `proProfiles/${jo.uid}`), change)),
);

test('a child’s profile is read by guardians only, and written by the server', async () => {
  await assertSucceeds(
    getDocs(
      query(
        collection(getFirestoreAs(pat), 'children'),
        where('guardianIds', 'array-contains', pat.uid),
      ),
    ),
  );
  await assertFails(getDocs(collection(getFirestoreAs(jo), 'children')));
  await assertFails(getDoc(doc(getFirestoreAs(jo), `children/${childId}`)));
  await assertFails(
    updateDoc(doc(getFirestoreAs(pat), `children/${childId}`), { 'permissions.media': true }),
  );
});

test('a child reads their own user and writes nothing in it', async () => {
  const robin = await newChildLogin(childId);
  await assertSucceeds(getDoc(doc(getFirestoreAs(robin), `users/${robin.uid}`)));
  await assertFails(
    updateDoc(doc(getFirestoreAs(robin), `users/${robin.uid}`), { name: 'Rocket' }),
  );
  await assertFails(
    updateDoc(doc(getFirestoreAs(robin), `users/${robin.uid}`), {
      'child.permissions.media': true,
    }),
  );
});

test('a suspended user’s token opens nothing but their own user', async () => {
  const sam = await newParent();
  const ownChild = `children/${await addChild(sam)}`;
  await assertSucceeds(getDoc(doc(getFirestoreAs(sam), ownChild)));
  await ref('users', sam.uid).update({ suspendedAt: new Date() });
  await assertFails(getDoc(doc(getFirestoreAs(sam), ownChild)));
  await assertFails(updateDoc(doc(getFirestoreAs(sam), `users/${sam.uid}`), { suspendedAt: null }));
  await assertSucceeds(getDoc(doc(getFirestoreAs(sam), `users/${sam.uid}`)));
});
