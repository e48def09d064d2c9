import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { offlineRefusal, Refusal } from '../../data/refusal';
import type { MediaStore } from '../../services/MediaStore';
import { getDevMediaUrl } from '../mediaUrl';

const documentDirectoryStore: MediaStore = {
  async upload({ uri }, path, onProgress) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(destination, { overwrite: true });
    onProgress?.(1);
    return destination.uri;
  },
  getUrl: async (path) => new File(Paths.document, path).uri,
  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};

/** Uses XMLHttpRequest because fetch does not report upload progress. */
function sendRequest(
  method: 'PUT' | 'DELETE',
  url: string,
  body?: Blob,
  onProgress?: (progress: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.setRequestHeader('content-type', 'application/octet-stream');
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onerror = () => reject(offlineRefusal());
    request.onload = () => {
      if (request.status === 204) resolve();
      else reject(new Refusal('upload-failed', 'The file could not be stored.'));
    };
    request.send(body);
  });
}

// The Functions emulator refuses a request body over 32 MB.
const chunkSize = 16 * 1024 ** 2;

const devEndpointStore: MediaStore = {
  async upload({ uri }, path, onProgress) {
    const url = getDevMediaUrl(path);
    const blob = await (await fetch(uri)).blob();
    for (let offset = 0; offset < blob.size; offset += chunkSize) {
      const chunk = blob.slice(offset, offset + chunkSize);
      await sendRequest('PUT', `${url}?offset=${offset}`, chunk, (progress) =>
        onProgress?.((offset + progress * chunk.size) / blob.size),
      );
    }
    return url;
  },
  getUrl: async (path) => getDevMediaUrl(path),
  remove: (path) => sendRequest('DELETE', getDevMediaUrl(path)),
};

export const localMediaStore = Platform.OS === 'web' ? devEndpointStore : documentDirectoryStore;
