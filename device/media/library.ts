import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalFile } from '../../data/localFile';
import type { PickedMedia } from '../../data/media/upload';
import { Refusal } from '../../data/refusal';
import { anonymizeFileName } from '../../domain/media/paths';
import { encodeJpeg } from '../encodeJpeg';
import { files } from '../files';
import { copyVideoWithoutMetadata } from './videoCopy';
import { extractVideoFrame } from './videoFrame';

const defaultFormats = {
  photo: { name: 'photo.jpg', mimeType: 'image/jpeg' },
  video: { name: 'video.mp4', mimeType: 'video/mp4' },
};

// iOS only. `Current` copies the file unchanged. `Compatible` converts HEIC and HEVC, which many
// devices cannot decode, but it also re-encodes JPEGs.
const representationModes = {
  original: RepresentationMode.Current,
  compatible: RepresentationMode.Compatible,
};

// `asset.duration` is in milliseconds on iOS and Android, and in seconds on the web.
const durationUnitsPerSecond = Platform.OS === 'web' ? 1 : 1000;

async function convertAsset(asset: ImagePickerAsset): Promise<PickedMedia> {
  const { uri, width, height, duration } = asset;
  const type = asset.type === 'video' ? 'video' : 'photo';
  return {
    uri,
    width,
    height,
    type,
    name: asset.fileName || defaultFormats[type].name,
    mimeType: asset.mimeType || defaultFormats[type].mimeType,
    bytes: asset.fileSize || (await files.getSize(uri)),
    seconds:
      duration && Number.isFinite(duration) ? Math.ceil(duration / durationUnitsPerSecond) : null,
  };
}

export const mediaLibrary = {
  /** Resolves to the selected photos and videos, or to an empty array if the user cancels. */
  async pickMedia(encoding: keyof typeof representationModes): Promise<PickedMedia[]> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      shouldDownloadFromNetwork: true,
      preferredAssetRepresentationMode: representationModes[encoding],
    }).catch(() => {
      const message = 'Those files could not be opened. Choose photos or videos.';
      throw new Refusal('unreadable-media', message);
    });
    return Promise.all((assets ?? []).map(convertAsset));
  },

  /** Drops the original file name and the metadata, including GPS tags. Downscales a photo. */
  async createPublicCopy(media: PickedMedia): Promise<LocalFile> {
    if (media.type === 'photo') return encodeJpeg(media, 'screen');
    const uri = await copyVideoWithoutMetadata(media.uri);
    return { ...media, uri, name: anonymizeFileName(media.name) };
  },

  /** Resolves to null if this device cannot decode `media`. The upload then has no thumbnail. */
  async createThumbnail(media: PickedMedia): Promise<LocalFile | null> {
    // The first frame is often black.
    const offsetSeconds = (media.seconds ?? 0) > 2 ? 1 : 0;
    try {
      const image =
        media.type === 'video' ? await extractVideoFrame(media.uri, offsetSeconds) : media;
      return await encodeJpeg(image, 'thumbnail');
    } catch {
      return null;
    }
  },
};
