import { sendEmailVerification, verifyBeforeUpdateEmail } from 'firebase/auth';
import type { Credentials } from '../../../data/account/profileFields';
import { Refusal } from '../../../data/refusal';
import { explained } from '../../refusals';
import { requireCurrentUser } from '../signIn';
import { reauthenticate } from './password';

export async function sendVerificationLink(): Promise<void> {
  await explained(sendEmailVerification(requireCurrentUser()));
}

/** The server reads `email_verified` from the ID token, which is otherwise cached for an hour. */
export async function refreshIdToken(): Promise<void> {
  await explained(requireCurrentUser().getIdToken(true));
}

/** The address changes when the link that is mailed to `email` is opened. */
export async function requestEmailChange({ email, password }: Credentials): Promise<void> {
  if (email === requireCurrentUser().email) {
    throw new Refusal('invalid-input', 'That’s already your email address.', 'email');
  }
  await explained(verifyBeforeUpdateEmail(await reauthenticate(password), email));
}
