import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const exportsDirectoryName = 'exports';

// The last three are where the Expo modules of those names copy a user's files.
const directoryNames = [exportsDirectoryName, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** A subdirectory keeps user-supplied names apart from other libraries' cache entries. */
export function getCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, exportsDirectoryName);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Deletes downloaded images, exports and picked files from the cache directory. */
export async function clearFileCache(): Promise<void> {
  for (const name of directoryNames) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
