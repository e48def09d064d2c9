/** Recognizes header rows, and matches their cells to fields. */
import type { FieldSpec } from '../../../data/teams/import/columns';
import { headerSearchRowCount, maxImportColumns } from '../../../data/teams/import/limits';
import type { SheetRow } from '../../../data/teams/import/preview';
import { folded } from '../../words';
import { containsDate } from './values';

export type FieldSpecs<Field extends string> = Record<Field, FieldSpec>;

// `(HH:MM)` or `(optional)`, but not `(parent)`, which changes what the column holds.
const headerUnitPattern = /\((?!parent|guardian|player|child|coach)[^()]*\)/g;

export const getFields = <Field extends string>(specs: FieldSpecs<Field>) =>
  Object.keys(specs) as Field[];

export const normalizeHeader = (header: string): string =>
  folded(header)
    .replace(headerUnitPattern, '')
    .replace('#', 'number')
    .replace(/[^a-z0-9]/g, '');

/** Returns the field of each recognized header, by column index. */
export function matchHeaders<Field extends string>(headers: string[], specs: FieldSpecs<Field>) {
  const keys = headers.slice(0, maxImportColumns).map(normalizeHeader);
  const fieldsByIndex = new Map<number, Field>();
  for (const field of getFields(specs)) {
    const { patterns, separator, supersededBy } = specs[field];
    const isSuperseded = keys.some((key) => supersededBy?.test(key));
    const indexes = (isSuperseded ? patterns.slice(0, 1) : patterns)
      .flatMap((pattern) => keys.flatMap((key, index) => (pattern.test(key) ? index : [])))
      .filter((index) => !fieldsByIndex.has(index));
    for (const index of separator ? indexes : indexes.slice(0, 1)) fieldsByIndex.set(index, field);
  }
  return fieldsByIndex;
}

/** Returns 0 for a data row, which can contain a single header word such as `Home`. */
function scoreHeaderRow({ cells }: SheetRow, specs: FieldSpecs<string>): number {
  const matchCount = matchHeaders(cells, specs).size;
  return matchCount === 1 && cells.some(containsDate) ? 0 : matchCount;
}

/** Returns the leading row with the most recognized headers, and their count. */
export function findHeaderRow(rows: SheetRow[], specs: FieldSpecs<string>) {
  const scores = rows.slice(0, headerSearchRowCount).map((row) => scoreHeaderRow(row, specs));
  const score = Math.max(...scores);
  return { headerRow: score > 0 ? rows[scores.indexOf(score)] : undefined, score };
}

/** True if most of the row's cells are recognized headers, one of them of a key field. */
export function isHeaderRow({ cells }: SheetRow, specs: FieldSpecs<string>): boolean {
  const values = cells.filter(Boolean);
  if (values.length < 2 || values.some((value) => /^\d|@/.test(value) || containsDate(value))) {
    return false;
  }
  const fields = [...matchHeaders(values, specs).values()];
  return fields.length > values.length / 2 && fields.some((field) => specs[field]?.isKey);
}
