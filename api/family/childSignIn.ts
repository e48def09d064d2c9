import { signInWithCustomToken } from 'firebase/auth';
import { call } from '../call';
import { connection } from '../connection';
import { explained } from '../refusals';

export async function signInWithCode(code: string): Promise<void> {
  const { customToken } = await call('signInChild', { code });
  await explained(signInWithCustomToken(connection().auth, customToken));
}
