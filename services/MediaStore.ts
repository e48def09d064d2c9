import type { LocalFile } from '../data/localFile';

/** Where photos and videos live. Every path starts with `users/<uid>/` of whoever uploads. */
export interface MediaStore {
  /**
   * Must stream `file.uri`, which can exceed memory. Resolves to a URL that contains the file name
   * of `path`. Progress is 0 to 1.
   */
  upload(file: LocalFile, path: string, onProgress?: (share: number) => void): Promise<string>;
  getUrl(path: string): Promise<string>;
  /** Removes a file, or everything under a directory. Removing what is not there succeeds. */
  remove(path: string): Promise<void>;
}
