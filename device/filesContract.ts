import type { LocalFile } from '../data/localFile';
import { Refusal } from '../data/refusal';

type FileDescriptor = Pick<LocalFile, 'name' | 'mimeType'>;

/** `shareText` and `shareUrl` open the share sheet on a phone, and download in a browser. */
export interface Files {
  hasShareSheet: boolean;
  /** Resolves to the size in bytes. */
  getSize(uri: string): Promise<number>;
  shareText(file: FileDescriptor, text: string): Promise<void>;
  shareUrl(file: FileDescriptor, url: string): Promise<void>;
  /** On a phone the user picks the output directory. Resolves to false if they cancel. */
  downloadFiles(remoteFiles: readonly { name: string; url: string }[]): Promise<boolean>;
}

export const createDownloadRefusal = () =>
  new Refusal('download-failed', 'That file could not be downloaded. Check your connection.');
