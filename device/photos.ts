import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalFile } from '../data/localFile';
import { createUnreadablePhotoRefusal, encodeJpeg } from './encodeJpeg';

export const photos = {
  /** Resolves to one photo as a screen-sized JPEG, or to null if the user cancels. */
  async pick(): Promise<LocalFile | null> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() => {
      throw createUnreadablePhotoRefusal();
    });
    return assets?.[0] ? encodeJpeg(assets[0], 'screen') : null;
  },
};
