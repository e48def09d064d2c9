import Papa from 'papaparse';

/** CSV that spreadsheets open as UTF-8, and in which a cell like `=SUM(A1)` stays text. */
export const toCsv = (header: string[], rows: (string | number)[][]): string =>
  `\uFEFF${Papa.unparse([header, ...rows], { escapeFormulae: /^'*[=+\-@\t\r]/ })}`;

/** Removes the apostrophe that `toCsv` puts before a cell that looks like a formula. */
export const unescapeFormula = (cell: string): string => cell.replace(/^'(?='*[=+\-@])/, '');
