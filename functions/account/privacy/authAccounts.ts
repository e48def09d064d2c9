/** Firebase Auth operations that tolerate an account already deleted by an earlier attempt. */
import { FirebaseAuthError } from 'firebase-admin/auth';
import { auth } from '../../core/store';

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Returns null for a child's account and for a deleted account. */
export async function readAuthEmail(uid: string): Promise<string | null> {
  const account = await auth.getUser(uid).catch(ignoreMissingUser);
  return account?.email ?? null;
}

export async function deleteAuthAccount(uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreMissingUser);
}
