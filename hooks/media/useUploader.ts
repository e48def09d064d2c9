import { newId } from '../../api/store';
import type { Uploader } from '../../data/media/upload';
import {
  discardUpload,
  queueUploads,
  retryUpload,
  useUploadQueue,
} from '../../stores/media/uploads';
import { useDevice, useServices } from '../handedIn';

/**
 * Uploads to the delivery of `bookingId`, or to the portfolio if it is null.
 * Returns undefined if the app has no MediaStore.
 */
export function useUploader(bookingId: string | null): Uploader | undefined {
  const { mediaStore } = useServices();
  const { mediaLibrary } = useDevice();
  const queue = useUploadQueue((state) => state.queue);
  if (!mediaStore) return undefined;

  const addFiles = async () => {
    const pickedFiles = await mediaLibrary.pickMedia(bookingId ? 'original' : 'compatible');
    queueUploads(pickedFiles.map((file) => ({ id: newId(), bookingId, file })));
  };

  const uploads = queue.filter((upload) => upload.bookingId === bookingId);
  return { uploads, addFiles, retryUpload, discardUpload };
}
