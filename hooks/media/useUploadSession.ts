import { useEffect } from 'react';
import { call } from '../../api/call';
import { addToPortfolio } from '../../api/media/portfolio';
import type { StoredFile } from '../../data/media/calls';
import type { PickedMedia } from '../../data/media/upload';
import { Refusal } from '../../data/refusal';
import type { Device } from '../../device';
import { anonymizeFileName, getItemDirectory } from '../../domain/media/paths';
import type { MediaStore } from '../../services/MediaStore';
import { startUploadQueue, type SendUpload } from '../../stores/media/uploads';
import { useAccount } from '../account/useAccount';
import { useDevice, useServices } from '../handedIn';

function createSender(
  ownerId: string,
  mediaStore: MediaStore,
  { files, mediaLibrary }: Pick<Device, 'files' | 'mediaLibrary'>,
): SendUpload {
  // A phone can purge the picker's cached copy, and a browser's object URL ends with its page.
  async function requireLocalFile({ uri }: PickedMedia) {
    const size = await files.getSize(uri).catch(() => 0);
    if (!size) throw new Refusal('missing-file', 'This file can’t be read. Add it again.');
  }

  async function uploadThumbnail(media: PickedMedia, directory: string) {
    const thumbnail = await mediaLibrary.createThumbnail(media);
    return thumbnail && mediaStore.upload(thumbnail, `${directory}/thumbnail.jpg`);
  }

  return async ({ id: itemId, bookingId, file: media }, onProgress) => {
    await requireLocalFile(media);
    const directory = getItemDirectory({ id: itemId, ownerId, bookingId });
    // A delivery keeps the original bytes.
    const file = bookingId ? media : await mediaLibrary.createPublicCopy(media);
    const [url, thumbnailUrl] = await Promise.all([
      mediaStore.upload(file, `${directory}/${anonymizeFileName(file.name)}`, onProgress),
      uploadThumbnail(media, directory),
    ]);
    const storedFile: StoredFile = {
      type: media.type,
      seconds: media.seconds,
      name: file.name,
      mimeType: file.mimeType,
      bytes: file.bytes,
      url,
      thumbnailUrl,
    };
    if (bookingId) await call('deliverFile', { ...storedFile, bookingId, itemId });
    else await addToPortfolio(ownerId, itemId, storedFile);
  };
}

/** Runs the signed-in user's upload queue. Mount it once. */
export function useUploadSession(): void {
  const ownerId = useAccount().user.id;
  const { mediaStore } = useServices();
  const { files, mediaLibrary } = useDevice();
  useEffect(() => {
    if (!mediaStore) return;
    return startUploadQueue(ownerId, createSender(ownerId, mediaStore, { files, mediaLibrary }));
  }, [ownerId, mediaStore, files, mediaLibrary]);
}
