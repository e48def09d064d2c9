import { Platform } from 'react-native';
import type { LocalImage } from '../encodeJpeg';

type ThumbnailModule = typeof import('react-native-create-thumbnail');

const fileScheme = 'file://';

export async function extractVideoFrame(uri: string, offsetSeconds: number): Promise<LocalImage> {
  // Loaded lazily, because the module throws on import if its native code is missing (Expo Go).
  // oxlint-disable-next-line typescript/no-require-imports
  const { createThumbnail }: ThumbnailModule = require('react-native-create-thumbnail');
  // The iOS implementation takes and returns file paths. The Android one uses file URLs.
  const usesPaths = Platform.OS === 'ios';
  const { path, width, height } = await createThumbnail({
    url: usesPaths ? decodeURIComponent(uri.replace(fileScheme, '')) : uri,
    timeStamp: offsetSeconds * 1000,
  });
  return { uri: usesPaths ? fileScheme + encodeURI(path) : path, width, height };
}
