import { sanitizeFileName } from '../domain/media/fileNames';
import { createDownloadRefusal, type Files } from './filesContract';

// Chromium drops a page's downloads beyond ten per second.
const downloadIntervalMs = 150;

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(name);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function fetchBlob(url: string): Promise<Blob> {
  const blob = await fetch(url)
    .then((response) => (response.ok ? response.blob() : null))
    .catch(() => null);
  if (!blob) throw createDownloadRefusal();
  return blob;
}

export const files: Files = {
  hasShareSheet: false,
  getSize: async (uri) => (await fetchBlob(uri)).size,
  shareText: async ({ name, mimeType }, text) =>
    downloadBlob(name, new Blob([text], { type: mimeType })),
  shareUrl: async ({ name }, url) => downloadBlob(name, await fetchBlob(url)),

  async downloadFiles(remoteFiles) {
    for (const { name, url } of remoteFiles) {
      downloadBlob(name, await fetchBlob(url));
      await new Promise((resolve) => setTimeout(resolve, downloadIntervalMs));
    }
    return true;
  },
};
