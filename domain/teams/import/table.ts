/** Turns a file's sheets into rows of cells by field. */
import {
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
import { range, sum } from '../../lists';
import { buildColumns, mapCells, type TableSection } from './columnMapping';
import { findHeaderRow, isHeaderRow, normalizeHeader, type FieldSpecs } from './headers';
import { applyAnswer, toOptions, yesNoOptions } from './questions';
import { containsDate } from './values';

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

function selectSheet(sheets: Sheet[], specs: FieldSpecs<string>, answers: ImportAnswers) {
  const scores = sheets.map(({ rows }) => findHeaderRow(rows, specs).score);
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

function selectHeaderRow(rows: SheetRow[], specs: FieldSpecs<string>, answers: ImportAnswers) {
  const { headerRow } = findHeaderRow(rows, specs);
  if (headerRow) return { headerRow, questions: [] };
  const prompt = 'Does the first line hold column names?';
  const question = applyAnswer(
    { id: 'header', prompt, options: yesNoOptions, answer: 'No' },
    answers,
  );
  return { headerRow: question.answer === 'Yes' ? rows[0] : undefined, questions: [question] };
}

const getHeaderKey = ({ cells }: SheetRow): string =>
  cells.map(normalizeHeader).join(' ').trimEnd();

/** Groups `rows` under their nearest header row. `skippedRows` belong to no section. */
function splitSections(
  rows: SheetRow[],
  mainHeaderRow: SheetRow | undefined,
  specs: FieldSpecs<string>,
) {
  const skippedRows: { row: SheetRow; skipReason: string }[] = [];
  if (!mainHeaderRow) {
    const columnCount = rows.reduce((max, { cells }) => Math.max(max, cells.length), 0);
    const headers = range(columnCount).map(() => '');
    return { sections: [{ headers, rows, secondaryHeaderLine: null }], skippedRows };
  }

  const mainSection = { headers: mainHeaderRow.cells, rows: [], secondaryHeaderLine: null };
  const sectionsByKey = new Map<string, TableSection>([[getHeaderKey(mainHeaderRow), mainSection]]);
  let currentSection: TableSection | undefined;
  for (const row of rows) {
    if (row === mainHeaderRow || isRepeatOf(row, mainHeaderRow) || isHeaderRow(row, specs)) {
      const key = getHeaderKey(row);
      const newSection = { headers: row.cells, rows: [], secondaryHeaderLine: row.line };
      currentSection = sectionsByKey.get(key) ?? newSection;
      sectionsByKey.set(key, currentSection);
      if (row !== mainHeaderRow) skippedRows.push({ row, skipReason: 'Column names' });
    } else if (currentSection) {
      currentSection.rows.push(row);
    } else if (row.cells.filter(Boolean).length > 1) {
      // A single cell is a title. Several may be data, so the preview lists the row.
      skippedRows.push({ row, skipReason: 'Above the column names' });
    }
  }
  const sections = [...sectionsByKey.values()].filter((section) => section.rows.length > 0);
  return { sections, skippedRows };
}

const isRepeatOf = (row: SheetRow, headerRow: SheetRow): boolean =>
  headerRow.cells.every((header, index) => header === (row.cells[index] ?? ''));

function getSkipReason({ line, cells }: SheetRow, answers: ImportAnswers) {
  if (answers[getLineId(line)] === 'skip') return skippedByUserMessage;
  if (/^(grand |sub)?totals?\b/i.test(cells.find(Boolean) ?? '') && !cells.some(containsDate))
    return 'Totals';
  if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) return 'A divider';
  return null;
}

function findSizeError(sections: TableSection[]): string | null {
  const rowCount = sum(sections.map(({ rows }) => rows.length));
  if (rowCount === 0) return 'There are column names but no rows under them.';
  if (rowCount > maxImportRows) return tooManyRowsMessage;
  if (sum(sections.map(({ headers }) => headers.length)) > maxImportColumns) {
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
  const header = selectHeaderRow(sheet.rows, specs, answers);
  const { sections, skippedRows } = splitSections(sheet.rows, header.headerRow, specs);
  const table: Table<Field> = {
    headerLine: header.headerRow?.line ?? 1,
    questions: [...sheet.questions, ...header.questions],
    columns: [],
    rows: [],
    blockingError: findSizeError(sections),
  };
  if (table.blockingError) return table;

  for (const section of sections) {
    const { columns, question } = buildColumns(section, specs, answers);
    table.columns.push(...columns);
    if (question) table.questions.push(question);
    if (question?.answer === null) table.blockingError = question.prompt;
    for (const row of section.rows) {
      table.rows.push({
        line: row.line,
        cells: mapCells(row, columns, specs),
        skipReason: getSkipReason(row, answers),
        hasExtraCells: row.cells.slice(section.headers.length).some(Boolean),
      });
    }
  }
  for (const { row, skipReason } of skippedRows) {
    const cells = mapCells(row, [], specs);
    table.rows.push({ line: row.line, cells, skipReason, hasExtraCells: false });
  }
  table.rows.sort((a, b) => a.line - b.line);
  return table;
}
