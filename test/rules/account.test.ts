import { sportLabels } from '../../data/sports';
import { timeZoneLabels } from '../../data/timeZones';
import { ref } from '../../functions/core/store';
import { addChild, freshId, newAdmin, newChildLogin, newParent, newPro } from '../support/people';
import { allowed, as, denied } from '../support/rules';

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
    await allowed(as(jo).doc(path).get());
    await allowed(as(admin).doc(path).get());
    await denied(as(pat).doc(path).get());
    await denied(as(null).doc(path).get());
  }
});

test('only the owner edits their details, and nobody creates or deletes a user', async () => {
  const path = `users/${pat.uid}`;
  await allowed(
    as(pat)
      .doc(path)
      .update({ name: 'Pat Leigh', sports: Object.keys(sportLabels) }),
  );
  await denied(as(jo).doc(path).update({ name: 'Pat Leigh' }));
  await denied(as(admin).doc(path).update({ name: 'Pat Leigh' }));
  await denied(as(pat).doc(path).delete());
  const uid = freshId();
  await denied(as({ uid }).doc(`users/${uid}`).set({ name: 'New', role: 'admin' }));
});

test.each([
  { role: 'admin' },
  { deletedAt: new Date() },
  { extra: 1 },
  { name: '' },
  { name: 'x'.repeat(81) },
  { zip: 2134 },
  { photoUrl: 'javascript:1' },
])('an owner cannot write %j to their user', (change) =>
  denied(as(pat).doc(`users/${pat.uid}`).update(change)),
);

test('a pro edits what they offer, in any US zone', async () => {
  const profile = as(jo).doc(`proProfiles/${jo.uid}`);
  for (const timeZone of Object.keys(timeZoneLabels))
    await allowed(profile.update({ timeZone, ratesCents: 7500 }));
  await denied(as(pat).doc(`proProfiles/${jo.uid}`).update({ ratesCents: 1 }));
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
  denied(as(jo).doc(`proProfiles/${jo.uid}`).update(change)),
);

test('a child’s profile is read by guardians only, and written by the server', async () => {
  await allowed(
    as(pat).collection('children').where('guardianIds', 'array-contains', pat.uid).get(),
  );
  await denied(as(jo).collection('children').get());
  await denied(as(jo).doc(`children/${childId}`).get());
  await denied(as(pat).doc(`children/${childId}`).update({ 'permissions.media': true }));
});

test('a child reads their own user and writes nothing in it', async () => {
  const robin = await newChildLogin(childId);
  await allowed(as(robin).doc(`users/${robin.uid}`).get());
  await denied(as(robin).doc(`users/${robin.uid}`).update({ name: 'Rocket' }));
  await denied(as(robin).doc(`users/${robin.uid}`).update({ 'child.permissions.media': true }));
});

test('a suspended user’s token opens nothing but their own user', async () => {
  const sam = await newParent();
  const ownChild = `children/${await addChild(sam)}`;
  await allowed(as(sam).doc(ownChild).get());
  await ref('users', sam.uid).update({ suspendedAt: new Date() });
  await denied(as(sam).doc(ownChild).get());
  await denied(as(sam).doc(`users/${sam.uid}`).update({ suspendedAt: null }));
  await allowed(as(sam).doc(`users/${sam.uid}`).get());
});
