/** Portfolio items and delivered files for tests. */
import '../../dev/emulatorEnv';
import { existsSync } from 'node:fs';
import { mediaDirectory } from '../../dev/functions/mediaDirectory';
import { getDevMediaUrl } from '../../dev/mediaUrl';
import { clipScene } from '../../dev/town/artwork/samples';
import { drawScene } from '../../dev/town/artwork/scene';
import { getItemDirectory } from '../../domain/media/paths';
import { ref } from '../../functions/core/store';
import { freshId } from './people';

const getPhotoPath = (item) => `${getItemDirectory(item)}/file.svg`;

export const isFileStored = (item) => existsSync(mediaDirectory.resolvePath(getPhotoPath(item)));

/** Writes a photo to the dev MediaStore for `item`, and returns the fields that describe it. */
async function storePhoto(item) {
  const content = Buffer.from(drawScene(clipScene));
  await mediaDirectory.write(getPhotoPath(item), content);
  const url = getDevMediaUrl(getPhotoPath(item));
  return {
    type: 'photo',
    url,
    thumbnailUrl: url,
    name: 'goal.svg',
    mimeType: 'image/svg+xml',
    bytes: content.length,
    seconds: null,
  };
}

/** Stores a photo and returns the `deliverFile` input that attaches it to `bookingId`. */
export async function prepareDeliveryInput(pro, bookingId, overrides = {}) {
  const itemId = freshId();
  const file = await storePhoto({ id: itemId, ownerId: pro.uid, bookingId });
  return { ...file, itemId, bookingId, ...overrides };
}

/** Returns the stored `mediaItems` record. */
export async function createPortfolioItem(pro, overrides = {}) {
  const identifiers = { id: freshId(), ownerId: pro.uid, bookingId: null };
  const file = await storePhoto(identifiers);
  const item = { ...identifiers, ...file, caption: '', createdAt: new Date(), ...overrides };
  await ref('mediaItems', item.id).set(item);
  return item;
}
