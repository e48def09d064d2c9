import Papa from 'papaparse';
import { Refusal } from '../../../../data/refusal';
import {
  headerSearchRowCount,
  maxImportRows,
  tooManyRowsMessage,
} from '../../../../data/teams/import/limits';
import type { SheetRow } from '../../../../data/teams/import/preview';
import { unescapeFormula } from '../../../csv';
import { hasContent, normalizeCell } from './cells';

// The comma is last because it loses ties: dates and places contain commas in any file.
const delimiters = ['\t', ';', '|', ','];
const sampleRowCount = 40;
const quotedText = '"[^"]*(?:""[^"]*)*"';

/** Papa's own detection picks the comma when a title row precedes dates like `Tue, Mar 9, 2027`. */
function selectDelimiter(text: string): string {
  const lines = text.replace(new RegExp(quotedText, 'g'), '').split('\n', sampleRowCount);
  const counts = delimiters.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  return delimiters[counts.indexOf(Math.max(...counts))] ?? ',';
}

/** Papa treats a quote as literal text when a space precedes it, as in `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *(${quotedText})`, 'g');
  return text.replace(quotedCell, '$1$2');
}

export function parseDelimitedText(rawText: string): SheetRow[] {
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text);
  const rows: SheetRow[] = [];
  let line = 1;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        const message = `Line ${line} has a stray or unclosed quotation mark. Fix it and try again.`;
        throw new Refusal('file-unreadable', message);
      }
      const row = {
        line,
        cells: cells.map((cell) => cell && unescapeFormula(normalizeCell(cell))),
      };
      if (hasContent(row)) rows.push(row);
      if (rows.length > headerSearchRowCount + maxImportRows) {
        throw new Refusal('file-too-large', tooManyRowsMessage);
      }
      line += cells.join('').split('\n').length;
    },
  });
  return rows;
}
