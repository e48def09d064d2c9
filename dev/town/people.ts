import { newUser } from '../../functions/account/newUser';
import { auth, ref } from '../../functions/core/store';
import { propagatePro } from '../../functions/propagate';
import { actAs } from '../actAs';
import { admin, adults, emailOf, kids, testPassword, type Adult } from './cast';

const createSignIn = (uid: string) =>
  auth.createUser({ uid, email: emailOf(uid), emailVerified: true, password: testPassword });

async function seedAdult(uid: string, { awaitingCheck, ...profile }: Adult) {
  await createSignIn(uid);
  if (profile.role === 'parent') return actAs(uid)('completeProfile', profile);

  const paymentMethods = {
    card: true,
    venmo: `${uid}-sports`,
    cashapp: `${uid}sports`,
    zelle: emailOf(uid),
    checkPayee: profile.name,
  };
  await actAs(uid)('completeProfile', { ...profile, paymentMethods });
  await actAs(uid)('requestVerification', { legalName: profile.name, authorized: true });
  await ref('proProfiles', uid).update({ onboarded: true });
  if (awaitingCheck) return;
  await actAs(admin.id)('decideVerification', {
    proId: uid,
    checkResult: 'clear',
    decision: 'approve',
  });
  // Later steps need the listing, so they cannot wait for `onProWritten`.
  await propagatePro({ now: new Date(), services: {} }, uid);
}

export async function seedPeople(): Promise<void> {
  const now = new Date();
  await createSignIn(admin.id);
  await ref('users', admin.id).create(newUser({ ...admin, role: 'admin', createdAt: now }));
  for (const [uid, adult] of Object.entries(adults)) await seedAdult(uid, adult);
  for (const [childId, { parent, age, ...child }] of Object.entries(kids)) {
    await actAs(parent)('addChild', { ...child, childId, birthYear: now.getUTCFullYear() - age });
  }
}
