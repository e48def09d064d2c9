import type { SheetRow } from '../../../../data/teams/import/preview';

const invisibleCharacters = /[\0-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;
const spacesExceptNewline = /[^\S\n]/g;

/** Returns trimmed NFC text with plain spaces and no control characters except `\n`. */
export const normalizeCell = (cell: string): string =>
  cell.normalize('NFC').replace(invisibleCharacters, '').replace(spacesExceptNewline, ' ').trim();

export const hasContent = (row: SheetRow): boolean => row.cells.some(Boolean);
