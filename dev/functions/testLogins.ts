import { auth, read, ref } from '../../functions/core/store';

/** A custom token for a test login. A child is named by their profile, since logins come and go. */
export async function tokenFor(id: string): Promise<string> {
  const uid = (await read(ref('children', id)))?.loginUserId ?? id;
  const user = await read(ref('users', uid));
  if (!user || user.deletedAt)
    throw new Error('That login is gone. `npm run dev:reset` brings it back.');
  return auth.createCustomToken(uid);
}
