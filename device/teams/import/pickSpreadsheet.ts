import { getDocumentAsync } from 'expo-document-picker';
import type { ImportFile } from '../../../data/teams/import/preview';
import { files } from '../../files';
import { readBytes } from './readBytes';

/** Resolves to null when the user cancels. */
export async function pickSpreadsheet(): Promise<ImportFile | null> {
  // No MIME filter: Android providers report CSV under several types, octet-stream included.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    byteCount: asset.size ?? (await files.getSize(asset.uri)),
    readBytes: () => readBytes(asset.uri),
  };
}
