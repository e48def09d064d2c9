import { Directory, File, Paths } from 'expo-file-system';
import { clearFileCache } from '../fileCache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

test.each(['exports', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'thumbnails'])(
  'clearFileCache deletes the files in %s',
  async (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    const file = new File(directory, 'frame.jpg');
    file.create();
    await clearFileCache();
    expect(file.exists).toBe(false);
  },
);
