import { getPhotoPathFromUrl } from '../../data/media/photoPaths';
import type { Context } from '../core/context';
import { collection, read, readAll, ref } from '../core/store';
import { defineStep } from '../core/tasks';
import { removeUnlessReported } from './reportedFiles';

interface Photo {
  ownerId: string;
  directory: 'profile' | 'listings';
  url: string;
}

/** A copied listing shares the cover of its source. */
async function readUsedUrls(ownerId: string): Promise<unknown[]> {
  const [user, listings] = await Promise.all([
    read(ref('users', ownerId)),
    readAll(collection('listings').where('ownerId', '==', ownerId)),
  ]);
  return [user?.photoUrl, ...listings.map(({ photoUrl }) => photoUrl)];
}

/** Deletes the file of a replaced profile photo or listing cover, unless a record still uses it. */
export async function removeUnusedPhoto(context: Context, photo: Photo): Promise<void> {
  const { ownerId, directory, url } = photo;
  const path = getPhotoPathFromUrl(ownerId, directory, url);
  if (!path || (await readUsedUrls(ownerId)).includes(url)) return;
  await removeUnlessReported(context, { ownerId, path, url });
}

export const removeUnusedPhotoStep = defineStep('removeUnusedPhoto', removeUnusedPhoto);
