import { shiftDay } from '../../time';
import { folded } from '../../words';

/** An invalid row. `message` is shown to the user beside the line number. */
export class RowError extends Error {}

const maxQuotedLength = 60;

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Formats a cell for use in a message. */
export function quoteCell(cell: string): string {
  const text = collapseWhitespace(cell);
  return `“${text.length > maxQuotedLength ? `${text.slice(0, maxQuotedLength)}…` : text}”`;
}

/** An empty cell is false. */
export function parseBoolean(cell: string, fieldLabel: string): boolean {
  const text = folded(cell);
  if (/^(y|yes|true|1|x|✓)$/.test(text)) return true;
  if (/^(n|no|false|0)?$/.test(text)) return false;
  throw new RowError(`${fieldLabel}: ${quoteCell(cell)} isn’t yes or no.`);
}

const spreadsheetEpoch = '1899-12-30';

/** A date cell that has lost its format holds a count of days. Returns it as `YYYY-MM-DD`. */
export const convertSerialDate = (cell: string): string =>
  /^[345]\d{4}$/.test(cell) ? shiftDay(spreadsheetEpoch, Number(cell)) : cell;

const monthName = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const datePattern = new RegExp(
  `\\d/\\d|\\d+([.-])\\d+\\1\\d+|\\b${monthName}\\.? \\d|\\d[ -]${monthName}`,
  'i',
);

export const containsDate = (cell: string): boolean => datePattern.test(cell.slice(0, 100));
