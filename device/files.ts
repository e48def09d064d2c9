import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type Files } from './filesContract';

const cached = (name: string) => new File(Paths.cache, safeFileName(name));

export const files: Files = {
  sizeOf: async (uri) => new File(uri).size,

  async shareText({ name, mimeType }, text) {
    const file = cached(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareUrl({ name, mimeType }, url) {
    const file = url.startsWith('file:')
      ? new File(url)
      : await File.downloadFileAsync(url, cached(name), { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
