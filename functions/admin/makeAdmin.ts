import { email as emailField } from '../../data/fields';
import { newUser } from '../account/newUser';
import { auth, read, ref } from '../core/store';

/** Creates an admin's sign-in and profile, and returns the link where they set their password. */
export async function makeAdmin(typedEmail: string, name: string, now: Date): Promise<string> {
  const email = emailField.safeParse(typedEmail).data;
  if (!email) throw new Error(`"${typedEmail}" is not an email address.`);

  const [existing] = (await auth.getUsers([{ email }])).users;
  if (!existing) {
    const { uid } = await auth.createUser({ email });
    try {
      await ref('users', uid).create(newUser({ id: uid, role: 'admin', name, createdAt: now }));
    } catch (error) {
      // A sign-in without a profile would make every later run refuse this address.
      await auth.deleteUser(uid);
      throw error;
    }
  } else if ((await read(ref('users', existing.uid)))?.role !== 'admin') {
    // Sign-up does not prove that an address is one's own, so such an account is never promoted.
    throw new Error(
      `${email} already has a Pinnie account. Give the admin an address of their own.`,
    );
  }
  return auth.generatePasswordResetLink(email);
}
