/** Selects the sheet, finds its header row and maps its columns to fields. */
import { ignoredColumnAnswer, type FieldSpec } from '../../../data/teams/import/columns';
import {
  headerSearchRowCount,
  maxImportColumns,
  maxImportRows,
  tooManyRowsMessage,
} from '../../../data/teams/import/limits';
import {
  getLineId,
  skippedByUserMessage,
  type ImportAnswers,
  type ImportColumn,
  type ImportQuestion,
  type Sheet,
  type SheetRow,
} from '../../../data/teams/import/preview';
import { range } from '../../lists';
import { folded } from '../../words';
import { applyAnswer, toOptions } from './questions';
import { collapseWhitespace, containsDate } from './values';

type FieldSpecs<Field extends string> = Record<Field, FieldSpec>;

export interface TableRow<Field extends string> {
  line: number;
  /** Empty for a field that no column maps to. */
  cells: Record<Field, string>;
  /** Set when the row is not data to import. */
  skipReason: string | null;
  /** The row has values beyond the header's last column, so its cells may be shifted. */
  hasExtraCells: boolean;
}

export interface Table<Field extends string> {
  headerLine: number;
  columns: ImportColumn<Field>[];
  questions: ImportQuestion[];
  rows: TableRow<Field>[];
  blockingError: string | null;
}

const placeholderPattern = /^(n\/a|null|[-–—]+)$/i;

// `(HH:MM)` or `(optional)`, but not `(parent)`, which changes what the column holds.
const headerUnitPattern = /\((?!parent|guardian|player|child|coach)[^()]*\)/g;

const getFields = <Field extends string>(specs: FieldSpecs<Field>) => Object.keys(specs) as Field[];

const normalizeHeader = (header: string): string =>
  folded(header)
    .replace(headerUnitPattern, '')
    .replace('#', 'number')
    .replace(/[^a-z0-9]/g, '');

/** Returns the field of each recognized header, by column index. */
function matchHeaders<Field extends string>(headers: string[], specs: FieldSpecs<Field>) {
  const keys = headers.slice(0, maxImportColumns).map(normalizeHeader);
  const fieldsByIndex = new Map<number, Field>();
  for (const field of getFields(specs)) {
    const { patterns, separator } = specs[field];
    const indexes = patterns
      .flatMap((pattern) => keys.flatMap((key, index) => (pattern.test(key) ? index : [])))
      .filter((index) => !fieldsByIndex.has(index));
    for (const index of separator ? indexes : indexes.slice(0, 1)) fieldsByIndex.set(index, field);
  }
  return fieldsByIndex;
}

/** Returns 0 for a data row, which can contain a single header word such as `Home`. */
function scoreHeaderRow<Field extends string>({ cells }: SheetRow, specs: FieldSpecs<Field>) {
  const matchCount = matchHeaders(cells, specs).size;
  return matchCount === 1 && cells.some(containsDate) ? 0 : matchCount;
}

function findHeaderRow<Field extends string>(rows: SheetRow[], specs: FieldSpecs<Field>) {
  const scores = rows.slice(0, headerSearchRowCount).map((row) => scoreHeaderRow(row, specs));
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? rows[scores.indexOf(bestScore)] : undefined;
}

function selectSheet<Field extends string>(
  sheets: Sheet[],
  specs: FieldSpecs<Field>,
  answers: ImportAnswers,
) {
  const scores = sheets.map(({ rows }) => {
    const headerRow = findHeaderRow(rows, specs);
    return headerRow ? scoreHeaderRow(headerRow, specs) : 0;
  });
  const question = applyAnswer(
    {
      id: 'sheet',
      prompt: 'Which sheet should be imported?',
      options: toOptions(sheets.map(({ name }) => name)),
      answer: sheets[scores.indexOf(Math.max(...scores))]?.name ?? null,
    },
    answers,
  );
  const rows = sheets.find(({ name }) => name === question.answer)?.rows ?? [];
  return { rows, questions: sheets.length > 1 ? [question] : [] };
}

function selectHeaderRow<Field extends string>(
  rows: SheetRow[],
  specs: FieldSpecs<Field>,
  answers: ImportAnswers,
) {
  const headerRow = findHeaderRow(rows, specs);
  if (headerRow) return { headerRow, questions: [] };
  const prompt = 'Does the first line hold column names?';
  const options = toOptions(['Yes', 'No']);
  const question = applyAnswer({ id: 'header', prompt, options, answer: 'No' }, answers);
  return { headerRow: question.answer === 'Yes' ? rows[0] : undefined, questions: [question] };
}

function buildColumns<Field extends string>(
  headers: string[],
  rows: SheetRow[],
  specs: FieldSpecs<Field>,
  answers: ImportAnswers,
): ImportColumn<Field>[] {
  const matchedFields = matchHeaders(headers, specs);
  return headers.flatMap((header, index) => {
    const id = `column-${index + 1}`;
    const sample = rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    if (!header && !sample) return [];
    const selectedField = getFields(specs).find((field) => field === answers[id]);
    const matchedField = answers[id] === ignoredColumnAnswer ? null : matchedFields.get(index);
    return {
      id,
      index,
      header: collapseWhitespace(header) || `Column ${index + 1}`,
      sample: collapseWhitespace(sample),
      field: selectedField ?? matchedField ?? null,
    };
  });
}

function mapCells<Field extends string>(
  row: SheetRow,
  columns: ImportColumn<Field>[],
  specs: FieldSpecs<Field>,
): Record<Field, string> {
  const cells = {} as Record<Field, string>;
  for (const field of getFields(specs)) cells[field] = '';
  for (const { field, index } of columns) {
    const cell = row.cells[index];
    if (!field || !cell || placeholderPattern.test(cell)) continue;
    cells[field] = cells[field] ? cells[field] + (specs[field].separator ?? ' ') + cell : cell;
  }
  return cells;
}

function getSkipReason({ line, cells }: SheetRow, headers: string[], answers: ImportAnswers) {
  if (answers[getLineId(line)] === 'skip') return skippedByUserMessage;
  if (cells.every((cell, index) => cell === (headers[index] ?? ''))) return 'Column names';
  if (/^(grand |sub)?totals?\b/i.test(cells.find(Boolean) ?? '') && !cells.some(containsDate))
    return 'Totals';
  if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) return 'A divider';
  return null;
}

function findSizeError(rowCount: number, columnCount: number): string | null {
  if (rowCount === 0) return 'There are column names but no rows under them.';
  if (rowCount > maxImportRows) return tooManyRowsMessage;
  if (columnCount > maxImportColumns) {
    return `This has over ${maxImportColumns} columns. Delete those that aren’t needed.`;
  }
  return null;
}

export function buildTable<Field extends string>(
  sheets: Sheet[],
  specs: FieldSpecs<Field>,
  answers: ImportAnswers,
): Table<Field> {
  const sheet = selectSheet(sheets, specs, answers);
  const { headerRow, questions: headerQuestions } = selectHeaderRow(sheet.rows, specs, answers);
  const questions = [...sheet.questions, ...headerQuestions];
  const headerLine = headerRow?.line ?? 1;
  const dataRows = headerRow ? sheet.rows.filter(({ line }) => line > headerLine) : sheet.rows;
  const columnCount =
    headerRow?.cells.length ?? dataRows.reduce((max, { cells }) => Math.max(max, cells.length), 0);

  const blockingError = findSizeError(dataRows.length, columnCount);
  if (blockingError) return { headerLine, questions, columns: [], rows: [], blockingError };

  const headers = range(columnCount).map((index) => headerRow?.cells[index] ?? '');
  const columns = buildColumns(headers, dataRows, specs, answers);
  const rows = dataRows.map((row) => ({
    line: row.line,
    cells: mapCells(row, columns, specs),
    skipReason: getSkipReason(row, headers, answers),
    hasExtraCells: row.cells.slice(columnCount).some(Boolean),
  }));
  return { headerLine, questions, columns, rows, blockingError };
}
