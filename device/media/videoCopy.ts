import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { eraseVideoMetadata } from '../../domain/media/videoMetadata';
import { getCacheFile } from '../fileCache';

/** Resolves to the URI of a temporary copy of the video at `uri`. */
export async function copyVideoWithoutMetadata(uri: string): Promise<string> {
  const source = new File(uri);
  const bytes = await source.bytes();
  eraseVideoMetadata(bytes);
  const copy = getCacheFile(randomUUID() + source.extension);
  copy.create();
  copy.write(bytes);
  return copy.uri;
}
