import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { offlineRefusal, Refusal } from '../../data/refusal';
import type { MediaStore } from '../../services/MediaStore';
import { functionsUrl } from '../project';

const documentFolderStore: MediaStore = {
  async upload({ uri }, path, onProgress) {
    const copy = new File(Paths.document, path);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(copy, { overwrite: true });
    onProgress?.(1);
    return copy.uri;
  },
  getUrl: async (path) => new File(Paths.document, path).uri,
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) new (isDirectory ? Directory : File)(Paths.document, path).delete();
  },
};

const urlOf = (path: string) =>
  `${functionsUrl}/devMedia/${path.split('/').map(encodeURIComponent).join('/')}`;

// XMLHttpRequest, because fetch does not report an upload's progress.
const send = (method: string, path: string, body?: Blob, onProgress?: (share: number) => void) =>
  new Promise<void>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, urlOf(path));
    request.setRequestHeader('content-type', 'application/octet-stream');
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onerror = () => reject(offlineRefusal());
    request.onload = () =>
      request.status === 204
        ? resolve()
        : reject(new Refusal('upload-failed', 'The file could not be stored.'));
    request.send(body);
  });

const devEndpointStore: MediaStore = {
  async upload({ uri }, path, onProgress) {
    await send('PUT', path, await (await fetch(uri)).blob(), onProgress);
    return urlOf(path);
  },
  getUrl: async (path) => urlOf(path),
  remove: (path) => send('DELETE', path),
};

export const localMediaStore = Platform.OS === 'web' ? devEndpointStore : documentFolderStore;
