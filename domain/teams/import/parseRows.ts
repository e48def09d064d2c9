/** Row-by-row parsing that the schedule and roster previews share. */
import type { z } from 'zod';
import {
  skippedByUserMessage,
  type ImportPreview,
  type ImportQuestion,
  type LineMessage,
} from '../../../data/teams/import/preview';
import type { Table, TableRow } from './table';
import { RowError } from './values';

export interface ParsedRow<Values> {
  line: number;
  values: Values;
}

export type RowOutcome<Values> = { values: Values } | { skipReason: string };

const extraCellsMessage =
  'This line has more cells than there are column names. Put quotes around text that holds a comma.';

/** `parseCells` throws a RowError for an invalid row. */
export function parseRows<Field extends string, Values>(
  tableRows: TableRow<Field>[],
  parseCells: (cells: Record<Field, string>) => RowOutcome<Values>,
) {
  const rows: ParsedRow<Values>[] = [];
  const problems: LineMessage[] = [];
  const skipped: LineMessage[] = [];
  for (const { line, cells, skipReason, hasExtraCells } of tableRows) {
    try {
      if (hasExtraCells && !skipReason) throw new RowError(extraCellsMessage);
      const outcome = skipReason ? { skipReason } : parseCells(cells);
      if ('values' in outcome) rows.push({ line, values: outcome.values });
      else skipped.push({ line, message: outcome.skipReason });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ line, message: error.message });
    }
  }
  return { rows, problems, skipped };
}

/** Parses `values` with the call's schema. `labels` names the invalid property in the RowError. */
export function validateRow<Schema extends z.ZodType>(
  schema: Schema,
  values: z.input<Schema>,
  labels: Record<string, string>,
): z.output<Schema> {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const label = labels[String(issue?.path.at(-1))];
  throw new RowError(label ? `${label}: ${issue?.message}` : issue?.message);
}

/** True also for a row that the user left out, so that doing so changes no file-wide decision. */
export const isDataRow = ({ skipReason }: Pick<TableRow<string>, 'skipReason'>): boolean =>
  !skipReason || skipReason === skippedByUserMessage;

export const getDataCells = <Field extends string>(tableRows: TableRow<Field>[]) =>
  tableRows.filter(isDataRow).map(({ cells }) => cells);

export const sortByLine = (messages: LineMessage[]): LineMessage[] =>
  [...messages].sort((a, b) => a.line - b.line);

export const buildBlockedPreview = (
  { headerLine, columns, questions }: Omit<Table<string>, 'rows'>,
  blockingError: string,
  extraQuestions: ImportQuestion[] = [],
): ImportPreview<never> => ({
  headerLine,
  columns,
  questions: [...questions, ...extraQuestions],
  assumptions: [],
  rows: [],
  problems: [],
  skipped: [],
  blockingError,
});
