import type { LocalFile } from '../data/localFile';

type Named = Pick<LocalFile, 'name' | 'mimeType'>;

/** Sharing opens the share sheet on a phone, and downloads in a browser. */
export interface Files {
  sizeOf(uri: string): Promise<number>;
  shareText(file: Named, text: string): Promise<void>;
  shareUrl(file: Named, url: string): Promise<void>;
}

/** Names come from what users typed, and must not become paths. */
export const safeFileName = (name: string): string =>
  name.replace(/[^\p{L}\p{N}._-]+/gu, '-').replace(/^[.-]+/, '');
