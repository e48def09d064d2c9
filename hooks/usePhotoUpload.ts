import { newId } from '../api/store';
import { getPhotoPath } from '../data/media/photoPaths';
import { useIdentity } from '../stores/identity';
import { useDevice, useServices } from './handedIn';

/**
 * Picks a photo, stores it in the user's directory and gives its URL (null if they backed out).
 * Undefined where there is no MediaStore, so that screens do not offer photos.
 */
export function usePhotoUpload(directory: string): (() => Promise<string | null>) | undefined {
  const { mediaStore } = useServices();
  const { photos } = useDevice();
  const uid = useIdentity((state) => state.identity?.uid);
  if (!mediaStore || !uid) return undefined;
  return async () => {
    const photo = await photos.pick();
    return photo && mediaStore.upload(photo, getPhotoPath(uid, directory, newId()));
  };
}
