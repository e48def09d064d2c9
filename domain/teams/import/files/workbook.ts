import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { Refusal } from '../../../../data/refusal';
import type { Sheet } from '../../../../data/teams/import/preview';
import { minuteMs } from '../../../time';
import { hasContent, normalizeCell } from './cells';

const maxInflatedBytes = 30 * 1024 * 1024;
// Excel stores a time without a date on day 0 of its 1900 or 1904 epoch.
const lastEpochYear = 1904;

const isoDateCellPattern = /( t="d"[^<>]*><v>)(\d{4}-\d\d-\d\d)?T?([\d:.]{0,12})\d*Z?(?=<\/v>)/g;

/**
 * Marks ISO date cells, which Strict Open XML uses, as UTC. read-excel-file would parse them in
 * the device's time zone, and rejects a time without a date.
 */
function normalizeIsoDateCells(worksheet: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  const isLatin1 = true;
  const xml = strFromU8(worksheet, isLatin1);
  if (!xml.includes(' t="d"')) return worksheet;
  const normalizedXml = xml.replace(
    isoDateCellPattern,
    (_, tags: string, day = '1899-12-30', time: string) => `${tags}${day}T${time || '00:00'}Z`,
  );
  return strToU8(normalizedXml, isLatin1);
}

/**
 * Returns the archive's XML entries, uncompressed. read-excel-file inflates entries over 512 KB in
 * a Web Worker, which Hermes does not have, and sets no limit on their size.
 */
function inflateArchive(bytes: Uint8Array): Uint8Array {
  let inflatedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflatedByteCount += originalSize;
      if (inflatedByteCount > maxInflatedBytes) {
        const message = 'This workbook holds too much. Copy your rows into a new file.';
        throw new Refusal('file-too-large', message);
      }
      return true;
    },
  });
  for (const [name, entry] of Object.entries(entries)) {
    if (name.includes('worksheets/')) entries[name] = normalizeIsoDateCells(entry);
  }
  return zipSync(entries, { level: 0 });
}

/** `date` holds the cell's wall-clock value as UTC, up to 1 ms early from float rounding. */
function formatDateCell(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / minuteMs) * minuteMs);
  const day = rounded.toISOString().slice(0, 10);
  const time = rounded.toISOString().slice(11, 16);
  if (rounded.getUTCFullYear() <= lastEpochYear) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function formatCell(value: CellValue | null): string {
  return value instanceof Date ? formatDateCell(value) : normalizeCell(String(value ?? ''));
}

export async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const worksheets = await readXlsxFile(inflateArchive(bytes));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(formatCell) }))
        .filter(hasContent),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message = 'This spreadsheet can’t be read. Save it as .xlsx or CSV and try again.';
    throw new Refusal('file-unreadable', message);
  }
}
