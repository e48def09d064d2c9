import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { NativeModules, Platform } from 'react-native';
import { files } from '../../files';
import { photos } from '../../photos';
import { mediaLibrary } from '../library';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const createNativeThumbnail = jest.fn();
NativeModules.CreateThumbnail = { create: createNativeThumbnail };

const photo = { type: 'photo', uri: 'file:///cache/IMG_1.heic', width: 3000, height: 4000 };
const video = { type: 'video', uri: 'file:///cache/my%20clip.mov', name: 'Maya.mov', seconds: 12 };
const encodedJpeg = {
  uri: 'file:///cache/encoded.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  bytes: 2048,
};
let context;

function createVideoFile(content) {
  const file = new File(Paths.cache, 'clip.mov');
  file.create({ overwrite: true });
  file.write(content);
  return { ...video, uri: file.uri };
}

const selectAssets = (...assets) =>
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(files, 'getSize').mockResolvedValue(2048);
  const bitmap = { saveAsync: async () => ({ uri: encodedJpeg.uri }), release: jest.fn() };
  context = { resize: jest.fn(), renderAsync: jest.fn(async () => bitmap), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  // CreateThumbnail.m returns a path, and CreateThumbnailModule.java returns a file URL.
  const path = Platform.OS === 'ios' ? '/cache/frame.jpeg' : 'file:///cache/frame.jpeg';
  createNativeThumbnail.mockResolvedValue({ path, width: 512, height: 288 });
});

describe('pickMedia', () => {
  test.each([
    ['original', 'current'],
    ['compatible', 'compatible'],
  ])('maps the encoding %s to the representation mode %s', async (encoding, expected) => {
    await mediaLibrary.pickMedia(encoding);
    const [options] = launchImageLibraryAsync.mock.lastCall;
    expect(options.preferredAssetRepresentationMode).toBe(expected);
  });

  test('returns an empty array when the user cancels', async () => {
    expect(await mediaLibrary.pickMedia('original')).toEqual([]);
  });

  test('converts a video duration from milliseconds to seconds', async () => {
    selectAssets({ type: 'video', uri: video.uri, duration: 64_200, fileSize: 9000 });
    expect(await mediaLibrary.pickMedia('original')).toMatchObject([
      { type: 'video', seconds: 65 },
    ]);
  });

  test('supplies the name, MIME type and size that the picker omits', async () => {
    selectAssets({ type: 'image', uri: photo.uri, fileName: null, duration: null });
    expect(await mediaLibrary.pickMedia('original')).toMatchObject([
      { type: 'photo', name: 'photo.jpg', mimeType: 'image/jpeg', bytes: 2048, seconds: null },
    ]);
  });

  test('rejects with a refusal when the picker fails', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
    await expect(mediaLibrary.pickMedia('original')).rejects.toMatchObject({
      reason: 'unreadable-media',
    });
  });
});

describe('createPublicCopy', () => {
  test('limits the longer side of a photo to 1600 pixels', async () => {
    await mediaLibrary.createPublicCopy(photo);
    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  });

  test('re-encodes a small photo without upscaling it', async () => {
    expect(await mediaLibrary.createPublicCopy({ ...photo, width: 30, height: 40 })).toEqual(
      encodedJpeg,
    );
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('drops the original name of a video', async () => {
    const copy = await mediaLibrary.createPublicCopy(createVideoFile('samples'));
    expect(copy.name).toBe('file.mov');
  });

  test('erases the metadata of a video', async () => {
    const copy = await mediaLibrary.createPublicCopy(createVideoFile('\0\0\0\x0budtaGPS'));
    expect(new File(copy.uri).textSync()).toBe('\0\0\0\x0bfree\0\0\0');
  });

  test('releases the native context when decoding fails', async () => {
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
    await expect(mediaLibrary.createPublicCopy(photo)).rejects.toMatchObject({
      reason: 'unreadable-photo',
    });
    expect(context.release).toHaveBeenCalled();
  });
});

describe('createThumbnail', () => {
  test('passes the video location in the form that the native module expects', async () => {
    await mediaLibrary.createThumbnail(video);
    const url = Platform.OS === 'ios' ? '/cache/my clip.mov' : video.uri;
    expect(createNativeThumbnail).toHaveBeenCalledWith({ url, timeStamp: 1000 });
  });

  test('encodes the extracted frame from a file URL', async () => {
    expect(await mediaLibrary.createThumbnail(video)).toEqual(encodedJpeg);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/frame.jpeg');
  });

  test('returns null when the video cannot be decoded', async () => {
    createNativeThumbnail.mockRejectedValue(new Error('CreateThumbnail_ERROR'));
    expect(await mediaLibrary.createThumbnail(video)).toBeNull();
  });
});

describe('photos.pick', () => {
  test('returns null when the user cancels', async () => {
    expect(await photos.pick()).toBeNull();
  });

  test('returns a re-encoded JPEG instead of the original', async () => {
    selectAssets(photo);
    expect(await photos.pick()).toEqual(encodedJpeg);
  });
});
