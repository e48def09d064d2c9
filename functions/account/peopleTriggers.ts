/**
 * Calls that take access away also propagate before they reply. These triggers cover every other
 * change, and finish the work of a call that was interrupted.
 */
import { onWrite } from '../core/trigger';
import { removeUnusedPhoto } from '../media/unusedPhotos';
import { propagateChild, propagatePro, propagateUser } from '../propagate';

const copiedUserFields = ['name', 'photoUrl', 'zip', 'suspendedAt'] as const;

export const onUserWritten = onWrite('users', async (context, { before, after, id }) => {
  if (!before || !after) return;
  const changed = copiedUserFields.some((field) => String(before[field]) !== String(after[field]));
  if (changed) await propagateUser(context, id);
  if (before.photoUrl && before.photoUrl !== after.photoUrl)
    await removeUnusedPhoto(context, { ownerId: id, directory: 'profile', url: before.photoUrl });
});

export const onProWritten = onWrite('proProfiles', (context, { id }) => propagatePro(context, id));

export const onChildWritten = onWrite('children', async (context, { before, after, id }) => {
  if (before && after) await propagateChild(context, id);
});
