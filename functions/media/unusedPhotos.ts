import { getPhotoPathFromUrl } from '../../data/media/photoPaths';
import type { Context } from '../core/context';
import { collection, read, readAll, ref } from '../core/store';
import { defineStep } from '../core/tasks';

interface Photo {
  ownerId: string;
  directory: 'profile' | 'listings';
  url: string;
}

/** Listings can share a cover, and an open report keeps the photo that it shows as evidence. */
async function readUsedUrls(ownerId: string): Promise<unknown[]> {
  const [user, listings, reports] = await Promise.all([
    read(ref('users', ownerId)),
    readAll(collection('listings').where('ownerId', '==', ownerId)),
    readAll(collection('reports').where('accusedId', '==', ownerId).where('status', '==', 'open')),
  ]);
  return [
    user?.photoUrl,
    ...listings.map(({ photoUrl }) => photoUrl),
    ...reports.flatMap(({ evidence }) => evidence).map(({ mediaUrl }) => mediaUrl),
  ];
}

/** Deletes the file of a replaced profile photo or listing cover, unless a record still uses it. */
export async function removeUnusedPhoto({ services }: Context, photo: Photo): Promise<void> {
  const { ownerId, directory, url } = photo;
  const path = getPhotoPathFromUrl(ownerId, directory, url);
  if (!path || (await readUsedUrls(ownerId)).includes(url)) return;
  await services.mediaStore?.remove(path);
}

export const removeUnusedPhotoStep = defineStep('removeUnusedPhoto', removeUnusedPhoto);
