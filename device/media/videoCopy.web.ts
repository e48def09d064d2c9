import { eraseVideoMetadata } from '../../domain/media/videoMetadata';

/** Resolves to the URI of a temporary copy of the video at `uri`. */
export async function copyVideoWithoutMetadata(uri: string): Promise<string> {
  const source = await (await fetch(uri)).blob();
  const bytes = new Uint8Array(await source.arrayBuffer());
  eraseVideoMetadata(bytes);
  return URL.createObjectURL(new Blob([bytes], { type: source.type }));
}
