import { FirebaseAuthError } from 'firebase-admin/auth';
import { isProRole, type ProProfile, type User } from '../../data/account/records';
import type { ParsedInput } from '../../data/calls';
import { Refusal } from '../../data/refusal';
import { trialEndFrom } from '../../domain/account/standing';
import { placeOfZip } from '../../domain/zips';
import { openHandler, requireSignIn } from '../core/handler';
import { auth, db, read, ref } from '../core/store';
import { waitForAll } from '../core/waitForAll';
import { requireMediaUrls } from '../media/mediaUrls';
import { newUser } from './newUser';

function newProProfile(
  user: User,
  input: ParsedInput<'completeProfile'>,
  timeZone: string,
): ProProfile {
  if (!input.paymentMethods) {
    const sentence = 'Add at least one way for families to pay you.';
    throw new Refusal('invalid-input', sentence, 'paymentMethods');
  }
  return {
    id: user.id,
    bio: input.bio ?? '',
    sports: user.sports,
    ratesCents: input.ratesCents ?? null,
    timeZone,
    paymentMethods: input.paymentMethods,
    verifyStatus: 'not_started',
    verifiedAt: null,
    checkConsent: null,
    rejectionReason: null,
    suspendedAt: null,
    trialEndsAt: trialEndFrom(user.createdAt),
    planEndsAt: null,
    subStatus: 'trial',
    ratingAvg: 0,
    ratingCount: 0,
    onboarded: false,
  };
}

/** A deleted account or a removed child login still holds a token for a while. */
async function requireLiveAdultSignIn(uid: string): Promise<void> {
  const account = await auth.getUser(uid).catch((error: unknown) => {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  });
  if (!account?.email) throw new Refusal('signed-out', 'Please sign in again.');
}

export const completeProfile = openHandler('completeProfile', async (context, input) => {
  const { uid } = requireSignIn(context);
  await waitForAll([requireLiveAdultSignIn(uid), requireMediaUrls({ photoUrl: input.photoUrl })]);
  const { timeZone } = await placeOfZip(input.zip);
  const { role, name, zip, sports, photoUrl = null } = input;
  const user = newUser({ id: uid, role, name, zip, sports, photoUrl, createdAt: context.now });

  await db.runTransaction(async (tx) => {
    const existing = await read(ref('users', uid), tx);
    if (existing && (existing.role !== role || existing.deletedAt || existing.suspendedAt)) {
      throw new Refusal('not-allowed', 'This account already has a profile.');
    }
    if (existing) return;
    if (isProRole(role)) tx.create(ref('proProfiles', uid), newProProfile(user, input, timeZone));
    tx.create(ref('users', uid), user);
  });
});
