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
  path: string,
  body?: Blob,
  onProgress?: (progress: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, getDevMediaUrl(path));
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

const devEndpointStore: MediaStore = {
  async upload({ uri }, path, onProgress) {
    const response = await fetch(uri);
    await sendRequest('PUT', path, await response.blob(), onProgress);
    return getDevMediaUrl(path);
  },
  getUrl: async (path) => getDevMediaUrl(path),
  remove: (path) => sendRequest('DELETE', path),
};

export const localMediaStore = Platform.OS === 'web' ? devEndpointStore : documentDirectoryStore;
