import type { LocalFile } from '../localFile';
import type { MediaItem } from './records';

/** A photo or video returned by the device's picker. */
export interface PickedMedia extends LocalFile, Pick<MediaItem, 'type' | 'seconds'> {
  width: number;
  height: number;
}

export interface UploadRequest {
  /** Becomes the media item's id, which makes a retry idempotent. */
  id: string;
  /** Null for a portfolio upload. */
  bookingId: string | null;
  file: PickedMedia;
}

export interface Upload extends UploadRequest {
  status: 'waiting' | 'uploading' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Null unless `status` is `failed`. */
  failure: { message: string; retryable: boolean } | null;
}

/** An album's unfinished uploads and their actions. */
export interface Uploader {
  uploads: Upload[];
  addFiles: () => Promise<void>;
  retryUpload: (id: string) => void;
  discardUpload: (id: string) => void;
}
