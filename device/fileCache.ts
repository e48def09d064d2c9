import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const exportsDirectoryName = 'exports';

const directoryNames = [
  exportsDirectoryName,
  // The Expo modules of these names copy a user's files here.
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  // react-native-create-thumbnail writes video frames here.
  'thumbnails',
];

/** A subdirectory keeps user-supplied names apart from other libraries' cache entries. */
export function getCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, exportsDirectoryName);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Deletes downloaded images, exports, picked files and video frames from the cache directory. */
export async function clearFileCache(): Promise<void> {
  for (const name of directoryNames) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
