import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const exportsDirectoryName = 'exports';

// The last three are where the Expo modules of those names copy a user's files.
const directoryNames = [exportsDirectoryName, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Deletes downloaded images, exports and picked files from the cache directory. */
export async function clearFileCache(): Promise<void> {
  for (const name of directoryNames) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
