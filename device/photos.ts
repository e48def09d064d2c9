import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalFile } from '../data/localFile';
import { Refusal } from '../data/refusal';
import { files } from './files';

const longestSide = 1600;

async function pickAsJpeg(): Promise<string | undefined> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return undefined;
  const image = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > longestSide) {
    image.resize(picked.width > picked.height ? { width: longestSide } : { height: longestSide });
  }
  const rendered = await image.renderAsync();
  return (await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

export const photos = {
  /** One photo, redrawn as a screen-sized JPEG, which also drops where it was taken. */
  async pick(): Promise<LocalFile | null> {
    const uri = await pickAsJpeg().catch(() => {
      throw new Refusal('unreadable-photo', 'That photo could not be opened. Try a JPEG or PNG.');
    });
    if (!uri) return null;
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', bytes: await files.sizeOf(uri) };
  },
};
