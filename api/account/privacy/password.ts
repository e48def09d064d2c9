import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import type { PasswordChange } from '../../../data/account/privacy/calls';
import { isRefusal, Refusal } from '../../../data/refusal';
import { explained } from '../../refusals';
import { requireCurrentUser } from '../signIn';

/** Verifies `password` and renews the ID token, whose `auth_time` the server then checks. */
export async function reauthenticate(password: string) {
  const user = requireCurrentUser();
  try {
    const credential = EmailAuthProvider.credential(user.email ?? '', password);
    return (await explained(reauthenticateWithCredential(user, credential))).user;
  } catch (error) {
    if (!isRefusal(error, 'wrong-credentials')) throw error;
    throw new Refusal('wrong-credentials', 'That’s not your current password.', 'password');
  }
}

export async function changePassword({ password, newPassword }: PasswordChange): Promise<void> {
  await explained(updatePassword(await reauthenticate(password), newPassword));
}
