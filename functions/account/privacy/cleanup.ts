/** Erases the data that no area's lifecycle owns: notices, uploaded files and the Auth account. */
import { withoutName } from '../../../domain/withoutName';
import type { Context } from '../../core/context';
import { collection, db, deleteByQuery, pagesOf, ref } from '../../core/store';
import { deleteAuthAccount } from './authAccounts';

interface ErasureSubject {
  /** A uid or a child's id. */
  id: string;
  name: string;
  erasureStartedAt: Date;
}

/**
 * Deletes the notices about `subject`. Those created since `erasureStartedAt` tell other users
 * what the erasure cancelled, so they are kept with `name` redacted.
 */
export async function eraseNoticesAbout(subject: ErasureSubject): Promise<void> {
  const query = collection('notices').where('aboutIds', 'array-contains', subject.id);
  for await (const page of pagesOf(query)) {
    const batch = db.batch();
    for (const { id, title, body, createdAt } of page) {
      if (createdAt < subject.erasureStartedAt) {
        batch.delete(ref('notices', id));
      } else {
        batch.update(ref('notices', id), {
          title: withoutName(title, subject.name),
          body: withoutName(body, subject.name),
        });
      }
    }
    await batch.commit();
  }
}

/** Deletes the Auth account `uid` and the notices addressed to it. */
export async function deleteSignIn(uid: string): Promise<void> {
  await deleteByQuery(collection('notices').where('userId', '==', uid));
  await deleteAuthAccount(uid);
}

export async function deleteUserResources(
  { services }: Context,
  user: ErasureSubject,
): Promise<void> {
  await eraseNoticesAbout(user);
  await services.mediaStore?.remove(`users/${user.id}`);
  await deleteSignIn(user.id);
}
