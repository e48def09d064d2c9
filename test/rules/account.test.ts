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
    await assertSucceeds(getFirestoreAs(jo).doc(path).get());
    await assertSucceeds(getFirestoreAs(admin).doc(path).get());
    await assertFails(getFirestoreAs(pat).doc(path).get());
    await assertFails(getFirestoreAs(null).doc(path).get());
  }
});

test('only the owner edits their details, and nobody creates or deletes a user', async () => {
  const path = `users/${pat.uid}`;
  await assertSucceeds(
    getFirestoreAs(pat)
      .doc(path)
      .update({ name: 'Pat Leigh', sports: Object.keys(sportLabels) }),
  );
  await assertFails(getFirestoreAs(jo).doc(path).update({ name: 'Pat Leigh' }));
  await assertFails(getFirestoreAs(admin).doc(path).update({ name: 'Pat Leigh' }));
  await assertFails(getFirestoreAs(pat).doc(path).delete());
  const uid = freshId();
  await assertFails(
    getFirestoreAs({ uid }).doc(`users/${uid}`).set({ name: 'New', role: 'admin' }),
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
  assertFails(getFirestoreAs(pat).doc(`users/${pat.uid}`).update(change)),
);

test('an owner sets a photo from the media store', () =>
  assertSucceeds(
    getFirestoreAs(pat)
      .doc(`users/${pat.uid}`)
      .update({ photoUrl: getDevMediaUrl('photo.jpg') }),
  ));

test('a pro edits what they offer, in any US zone', async () => {
  const profile = getFirestoreAs(jo).doc(`proProfiles/${jo.uid}`);
  for (const timeZone of Object.keys(timeZoneLabels))
    await assertSucceeds(profile.update({ timeZone, ratesCents: 7500 }));
  await assertFails(getFirestoreAs(pat).doc(`proProfiles/${jo.uid}`).update({ ratesCents: 1 }));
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
  assertFails(getFirestoreAs(jo).doc(`proProfiles/${jo.uid}`).update(change)),
);

test('a child’s profile is read by guardians only, and written by the server', async () => {
  await assertSucceeds(
    getFirestoreAs(pat)
      .collection('children')
      .where('guardianIds', 'array-contains', pat.uid)
      .get(),
  );
  await assertFails(getFirestoreAs(jo).collection('children').get());
  await assertFails(getFirestoreAs(jo).doc(`children/${childId}`).get());
  await assertFails(
    getFirestoreAs(pat).doc(`children/${childId}`).update({ 'permissions.media': true }),
  );
});

test('a child reads their own user and writes nothing in it', async () => {
  const robin = await newChildLogin(childId);
  await assertSucceeds(getFirestoreAs(robin).doc(`users/${robin.uid}`).get());
  await assertFails(getFirestoreAs(robin).doc(`users/${robin.uid}`).update({ name: 'Rocket' }));
  await assertFails(
    getFirestoreAs(robin).doc(`users/${robin.uid}`).update({ 'child.permissions.media': true }),
  );
});

test('a suspended user’s token opens nothing but their own user', async () => {
  const sam = await newParent();
  const ownChild = `children/${await addChild(sam)}`;
  await assertSucceeds(getFirestoreAs(sam).doc(ownChild).get());
  await ref('users', sam.uid).update({ suspendedAt: new Date() });
  await assertFails(getFirestoreAs(sam).doc(ownChild).get());
  await assertFails(getFirestoreAs(sam).doc(`users/${sam.uid}`).update({ suspendedAt: null }));
  await assertSucceeds(getFirestoreAs(sam).doc(`users/${sam.uid}`).get());
});
