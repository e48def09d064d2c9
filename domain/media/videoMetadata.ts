/** MP4 and QuickTime files are trees of boxes, each with a header that holds its size and type. */

const containerTypes = ['moov', 'trak'];
/** Cameras store GPS coordinates, titles and device names in these. `uuid` holds XMP. */
const metadataTypes = ['udta', 'meta', 'uuid'];
const paddingType = Array.from('free', (letter) => letter.charCodeAt(0));

const typeOffset = 4;
const headerSize = 8;
const largeHeaderSize = 16;

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

/** Returns null unless a complete box begins at `start`. */
function readBox(bytes: Uint8Array, start: number): Box | null {
  const remainingSize = bytes.length - start;
  if (remainingSize < headerSize) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset + start, remainingSize);
  const type = String.fromCharCode(...bytes.subarray(start + typeOffset, start + headerSize));
  let size = header.getUint32(0);
  let contentOffset = headerSize;
  // Size 0 extends the box to the end of the file. Size 1 means that a 64-bit size follows the type.
  if (size === 0) size = remainingSize;
  if (size === 1 && remainingSize >= largeHeaderSize) {
    size = header.getUint32(8) * 2 ** 32 + header.getUint32(12);
    contentOffset = largeHeaderSize;
  }
  if (size < contentOffset || size > remainingSize) return null;
  return { type, start, contentStart: start + contentOffset, end: start + size };
}

/**
 * Overwrites the metadata boxes in `bytes` with padding of the same size, so that sample offsets
 * stay valid and no re-encoding is needed. Other formats, such as WebM, are left unchanged.
 */
export function eraseVideoMetadata(bytes: Uint8Array): void {
  for (let box = readBox(bytes, 0); box; box = readBox(bytes, box.end)) {
    const content = bytes.subarray(box.contentStart, box.end);
    if (containerTypes.includes(box.type)) {
      eraseVideoMetadata(content);
    } else if (metadataTypes.includes(box.type)) {
      bytes.set(paddingType, box.start + typeOffset);
      content.fill(0);
    }
  }
}
