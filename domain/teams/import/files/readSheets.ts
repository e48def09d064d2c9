/** Entry points from a file or pasted text to sheets. Both throw a Refusal for unusable input. */
import { Refusal } from '../../../../data/refusal';
import { maxImportBytes } from '../../../../data/teams/import/limits';
import type { ImportFile, Sheet } from '../../../../data/teams/import/preview';
import { parseDelimitedText } from './delimitedText';

const workbookExtension = /\.(xls[xm]?|ods|numbers)$/i;

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > maxImportBytes) {
    throw new Refusal('file-too-large', 'This is over 2 MB. Split it and import each part.');
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message = 'This file isn’t UTF-8 text. Save it as “CSV UTF-8” or as .xlsx and try again.';
    throw new Refusal('file-unreadable', message);
  }
}

function requireNonEmptySheets(sheets: Sheet[]): Sheet[] {
  const nonEmptySheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (nonEmptySheets.length === 0) {
    throw new Refusal('file-empty', 'This is empty, so there is nothing to import.');
  }
  return nonEmptySheets;
}

export function readSheetsFromText(text: string): Sheet[] {
  assertWithinSizeLimit(text.length);
  return requireNonEmptySheets([{ name: '', rows: parseDelimitedText(text) }]);
}

export async function readSheetsFromFile(file: ImportFile): Promise<Sheet[]> {
  assertWithinSizeLimit(file.byteCount);
  const bytes = await file.readBytes();
  if (!workbookExtension.test(file.name)) return readSheetsFromText(decodeUtf8(bytes));
  // Loaded on demand, to keep the XLSX libraries out of the initial web bundle.
  const { parseWorkbook } = await import('./workbook');
  return requireNonEmptySheets(await parseWorkbook(bytes));
}
