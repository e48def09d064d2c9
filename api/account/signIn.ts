import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as endSignIn,
} from 'firebase/auth';
import type { Credentials } from '../../data/account/profileFields';
import { isRefusal, Refusal } from '../../data/refusal';
import { connection } from '../connection';
import { explained } from '../refusals';

export interface Identity {
  uid: string;
  /** Empty for a child. */
  email: string;
}

export const watchIdentity = (onChange: (identity: Identity | null) => void) =>
  onAuthStateChanged(connection().auth, (user) =>
    onChange(user && { uid: user.uid, email: user.email ?? '' }),
  );

export function requireCurrentUser() {
  const user = connection().auth.currentUser;
  if (!user) throw new Refusal('signed-out', 'Please sign in again.');
  return user;
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await explained(createUserWithEmailAndPassword(connection().auth, email, password));
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await explained(signInWithEmailAndPassword(connection().auth, email, password));
}

export async function sendPasswordReset(email: string): Promise<void> {
  try {
    await explained(sendPasswordResetEmail(connection().auth, email));
  } catch (error) {
    // Whether an address has an account is nobody else's business.
    if (!isRefusal(error, 'wrong-credentials')) throw error;
  }
}

export const signOut = (): Promise<void> => endSignIn(connection().auth);
