import { Refusal } from '../data/refusal';
import { safeFileName, type Files } from './filesContract';

function download(name: string, content: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = safeFileName(name);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function blobAt(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Refusal('download-failed', 'That file could not be downloaded.');
  return response.blob();
}

export const files: Files = {
  sizeOf: async (uri) => (await blobAt(uri)).size,
  shareText: async ({ name, mimeType }, text) =>
    download(name, new Blob([text], { type: mimeType })),
  shareUrl: async ({ name }, url) => download(name, await blobAt(url)),
};
