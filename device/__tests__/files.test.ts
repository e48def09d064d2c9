import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../files';

// expo-file-system runs on the in-memory file system that it ships for jest-expo. There, a
// download of `url` has the content `mock:<url>`.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const url = 'https://media.example.com/file.jpg';
const photo = { name: 'goal.jpg', mimeType: 'image/jpeg', url };
const outputDirectory = new Directory(Paths.document, 'output');

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

const readOutputFiles = () =>
  Object.fromEntries(outputDirectory.list().map((file) => [file.name, file.textSync()]));

function writeFile(directory, name, content) {
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

beforeEach(() => {
  outputDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
});

afterEach(() => outputDirectory.delete());

describe('shareText', () => {
  const calendarFile = { name: 'pinnie.ics', mimeType: 'text/calendar' };

  test('shares a local file with the given name and MIME type', async () => {
    await files.shareText(calendarFile, 'text');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/pinnie\.ics$/), {
      mimeType: 'text/calendar',
    });
  });

  test('replaces the content of an earlier export', async () => {
    await files.shareText(calendarFile, 'a long first export');
    await files.shareText(calendarFile, 'Fútbol');
    expect(await getSharedFile().text()).toBe('Fútbol');
  });

  test('sanitizes a name that contains a path separator', async () => {
    await files.shareText({ name: 'U10/U11 roster.csv', mimeType: 'text/csv' }, '');
    expect(getSharedFile().name).toBe('U10-U11-roster.csv');
  });
});

describe('shareUrl', () => {
  test('downloads a remote file before sharing it', async () => {
    await files.shareUrl(photo, url);
    expect(await getSharedFile().text()).toBe(`mock:${url}`);
  });

  test('copies a local file instead of downloading it', async () => {
    await files.shareUrl(photo, writeFile(Paths.document, 'file.jpg', 'local bytes').uri);
    expect(await getSharedFile().text()).toBe('local bytes');
  });
});

describe('downloadFiles', () => {
  test('writes each file to the picked directory', async () => {
    await files.downloadFiles([photo, { name: 'save.jpg', url: `${url}?2` }]);
    expect(readOutputFiles()).toEqual({ 'goal.jpg': `mock:${url}`, 'save.jpg': `mock:${url}?2` });
  });

  test('never overwrites a file with the same name', async () => {
    writeFile(outputDirectory, 'goal.jpg', 'existing');
    await files.downloadFiles([photo, photo]);
    expect(readOutputFiles()).toEqual({
      'goal.jpg': 'existing',
      'goal-2.jpg': `mock:${url}`,
      'goal-3.jpg': `mock:${url}`,
    });
  });

  test('resolves to false when the user cancels the picker', async () => {
    // Expo derives these codes from FilePickingCancelledException and PickerCancelledException.
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await files.downloadFiles([photo])).toBe(false);
  });

  test('rejects with a refusal when a download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('status 404'));
    await expect(files.downloadFiles([photo])).rejects.toMatchObject({ reason: 'download-failed' });
  });
});
