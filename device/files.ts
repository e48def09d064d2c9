import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getUnusedFileName, sanitizeFileName } from '../domain/media/fileNames';
import { getCacheFile } from './fileCache';
import { createDownloadRefusal, type Files } from './filesContract';

/** expo-sharing accepts only local files, and uses the local file's name. */
async function downloadToCache(name: string, url: string): Promise<File> {
  const file = getCacheFile(name);
  try {
    if (url.startsWith('file:')) await new File(url).copy(file, { overwrite: true });
    else await File.downloadFileAsync(url, file, { idempotent: true });
  } catch {
    throw createDownloadRefusal();
  }
  return file;
}

const pickerCancelledCodes = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']; // iOS, Android

const isPickerCancellation = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && pickerCancelledCodes.includes(String(error.code));

/** Resolves to null if the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isPickerCancellation(error)) return null;
    throw error;
  }
}

export const files: Files = {
  hasShareSheet: true,

  getSize: async (uri) => new File(uri).size,

  async shareText({ name, mimeType }, text) {
    const file = getCacheFile(sanitizeFileName(name));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareUrl({ name, mimeType }, url) {
    const file = await downloadToCache(sanitizeFileName(name), url);
    await shareAsync(file.uri, { mimeType });
  },

  async downloadFiles(remoteFiles) {
    const outputDirectory = await pickDirectory();
    if (!outputDirectory) return false;
    const usedNames = outputDirectory.list().map((entry) => entry.name);
    for (const { name, url } of remoteFiles) {
      const outputName = getUnusedFileName(name, usedNames);
      const file = await downloadToCache(outputName, url);
      await file.move(outputDirectory);
      usedNames.push(outputName);
    }
    return true;
  },
};
