import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../data/localFile';
import { Refusal } from '../data/refusal';
import { files } from './files';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

const maxSidePixels = { screen: 1600, thumbnail: 560 };

export const createUnreadablePhotoRefusal = () =>
  new Refusal('unreadable-photo', 'That photo could not be opened. Try a JPEG or PNG.');

/** Re-encodes `image` as a JPEG no larger than `size`. This drops EXIF data, including GPS tags. */
export async function encodeJpeg(
  image: LocalImage,
  size: keyof typeof maxSidePixels,
): Promise<LocalFile> {
  const maxSide = maxSidePixels[size];
  const context = ImageManipulator.manipulate(image.uri);
  try {
    if (Math.max(image.width, image.height) > maxSide) {
      context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
    }
    const bitmap = await context.renderAsync();
    const { uri } = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    bitmap.release();
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', bytes: await files.getSize(uri) };
  } catch {
    throw createUnreadablePhotoRefusal();
  } finally {
    // Native bitmaps of a large batch would exhaust memory before garbage collection runs.
    context.release();
  }
}
