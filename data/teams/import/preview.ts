export const importTitles = { schedule: 'Import a schedule', roster: 'Import a roster' } as const;

export type ImportKind = keyof typeof importTitles;

/** A file that has been selected but not read, so that `byteCount` can be checked first. */
export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SheetRow {
  /** The 1-based line of a text file, or row of a worksheet. */
  line: number;
  cells: string[];
}

/** One table of text cells, without its empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** The user's choices, by `ImportQuestion.id`, `ImportColumn.id` or `getLineId`. */
export type ImportAnswers = Record<string, string>;

/** The answer `skip` under this id excludes `line` from the import. */
export const getLineId = (line: number): string => `line-${line}`;

export const skippedByUserMessage = 'Left out by you';

export interface ImportQuestion {
  id: string;
  prompt: string;
  options: { value: string; label: string }[];
  /** The user's answer, else the preselected one, else null. */
  answer: string | null;
}

export interface ImportColumn<Field extends string = string> {
  id: string;
  index: number;
  header: string;
  sample: string;
  /** Null when the column is ignored. */
  field: Field | null;
}

export interface LineMessage {
  line: number;
  message: string;
}

export interface PreviewRow<Values> {
  line: number;
  action: 'add' | 'change' | 'unchanged';
  values: Values;
  /** Describes the differences when `action` is `change`. */
  changeSummary: string;
}

export interface ImportPreview<Values> {
  headerLine: number;
  columns: ImportColumn[];
  questions: ImportQuestion[];
  /** Assumptions that the user should check. */
  assumptions: string[];
  rows: PreviewRow<Values>[];
  /** Invalid lines. They are not imported. */
  problems: LineMessage[];
  /** Valid lines that do not apply to this team. */
  skipped: LineMessage[];
  /** Why the import cannot be confirmed, or null. */
  blockingError: string | null;
}

export interface PreviewOptions {
  answers: ImportAnswers;
  teamName: string;
  timeZone: string;
  /** `YYYY-MM-DD` in `timeZone`. */
  today: string;
}
