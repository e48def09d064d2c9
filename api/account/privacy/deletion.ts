import { call } from '../../call';
import { connection } from '../../connection';
import { fetched } from '../../source';
import { signOut } from '../signIn';

export const fetchDeletionBlockers = () =>
  fetched('deletionBlockers', () => call('listDeletionBlockers', {}));

/** Requires a recent `reauthenticate`. */
export async function deleteAccount(): Promise<void> {
  const { auth } = connection();
  const deletedUid = auth.currentUser?.uid;
  await call('deleteAccount', {});
  // The profile listener usually signs out before the call returns, and another user may sign in.
  if (auth.currentUser?.uid === deletedUid) await signOut();
}
