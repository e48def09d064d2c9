import { call } from '../../api/call';
import { addToPortfolio } from '../../api/media/portfolio';
import { newId } from '../../api/store';
import type { StoredFile } from '../../data/media/calls';
import type { PickedMedia, Uploader } from '../../data/media/upload';
import { anonymizeFileName, getItemDirectory } from '../../domain/media/paths';
import {
  discardUpload,
  queueUpload,
  retryUpload,
  useUploadQueue,
} from '../../stores/media/uploads';
import { useAccount } from '../account/useAccount';
import { useDevice, useServices } from '../handedIn';

type ProgressHandler = (progress: number) => void;

/**
 * Uploads to the delivery of `bookingId`, or to the portfolio if it is null.
 * Returns undefined if the app has no MediaStore.
 */
export function useUploader(bookingId: string | null): Uploader | undefined {
  const ownerId = useAccount().user.id;
  const { mediaStore } = useServices();
  const { mediaLibrary } = useDevice();
  const queue = useUploadQueue((state) => state.queue);
  if (!mediaStore) return undefined;

  const uploadThumbnail = async (media: PickedMedia, directory: string) => {
    const thumbnail = await mediaLibrary.createThumbnail(media);
    return thumbnail && mediaStore.upload(thumbnail, `${directory}/thumbnail.jpg`);
  };

  const uploadItem = async (itemId: string, media: PickedMedia, onProgress: ProgressHandler) => {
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

  const addFiles = async () => {
    const pickedFiles = await mediaLibrary.pickMedia(bookingId ? 'original' : 'compatible');
    for (const file of pickedFiles) {
      const id = newId();
      queueUpload({ id, bookingId, file, send: (onProgress) => uploadItem(id, file, onProgress) });
    }
  };

  const uploads = queue.filter((upload) => upload.bookingId === bookingId);
  return { uploads, addFiles, retryUpload, discardUpload };
}
