/** Deletes the data that no area's lifecycle owns: notices, uploaded files and the Auth account. */
import type { Context } from '../../core/context';
import { collection, deleteByQuery } from '../../core/store';
import { deleteAuthAccount } from './authAccounts';

/** `subjectId` is a uid or a child's id. */
export const deleteNoticesAbout = (subjectId: string) =>
  deleteByQuery(collection('notices').where('aboutIds', 'array-contains', subjectId));

/** Deletes the Auth account `uid` and the notices addressed to it. */
export async function deleteSignIn(uid: string): Promise<void> {
  await deleteByQuery(collection('notices').where('userId', '==', uid));
  await deleteAuthAccount(uid);
}

export async function deleteUserResources({ services }: Context, uid: string): Promise<void> {
  await deleteNoticesAbout(uid);
  await services.mediaStore?.remove(`users/${uid}`);
  await deleteSignIn(uid);
}
