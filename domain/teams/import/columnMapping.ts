/** Maps the columns under one header row to fields, using the user's corrections. */
import { ignoredColumnAnswer } from '../../../data/teams/import/columns';
import type { ImportAnswers, ImportColumn, SheetRow } from '../../../data/teams/import/preview';
import { grouped, range } from '../../lists';
import { getFields, matchHeaders, normalizeHeader, type FieldSpecs } from './headers';
import { applyAnswer } from './questions';
import { collapseWhitespace, quoteCell } from './values';

/** The data rows under one set of `headers`. A sheet can hold several, such as games and practices. */
export interface TableSection {
  headers: string[];
  rows: SheetRow[];
  /** The line of the header row, or null for the sheet's main section. */
  secondaryHeaderLine: number | null;
}

const placeholderPattern = /^(n\/a|null|[-–—]+)$/i;

const getSample = ({ rows }: TableSection, index: number): string =>
  collapseWhitespace(rows.find(({ cells }) => cells[index])?.cells[index] ?? '');

const getAnswerId = ({ secondaryHeaderLine }: TableSection, name: string): string =>
  secondaryHeaderLine ? `line-${secondaryHeaderLine}-${name}` : name;

/**
 * A key field's header repeats when two tables are side by side, or when a parent's name is beside
 * a child's. Asks which occurrence to import, and returns `headers` with the others blank.
 */
function selectRepeatedHeaders(
  section: TableSection,
  specs: FieldSpecs<string>,
  answers: ImportAnswers,
) {
  const { headers, rows } = section;
  const keys = headers.map(normalizeHeader);
  const indexesByKey = grouped(range(headers.length), (index) => keys[index]);
  const getOccurrences = (index: number) => indexesByKey.get(keys[index]) ?? [];
  const differsFromRepeat = (index: number) =>
    getOccurrences(index).some((otherIndex) =>
      rows.some(({ cells }) => cells[otherIndex] && cells[otherIndex] !== cells[index]),
    );
  const [keyIndex] =
    [...matchHeaders(headers, specs)].find(
      ([index, field]) => specs[field]?.isKey && differsFromRepeat(index),
    ) ?? [];
  if (keyIndex === undefined) return { headers, question: null };

  const question = applyAnswer(
    {
      id: getAnswerId(section, 'repeated'),
      prompt: `Several columns are named ${quoteCell(headers[keyIndex] ?? '')}. Which one should be imported?`,
      options: getOccurrences(keyIndex).map((index, occurrenceIndex) => ({
        value: String(occurrenceIndex + 1),
        label: `Column ${index + 1}: ${quoteCell(getSample(section, index))}`,
      })),
      answer: null,
    },
    answers,
  );
  const occurrenceIndex = Number(question.answer ?? 1) - 1;
  const selectedIndex = getOccurrences(keyIndex)[occurrenceIndex] ?? keyIndex;
  // An empty column separates two tables.
  const emptyIndexes = range(headers.length).filter(
    (index) => !headers[index] && !getSample(section, index),
  );
  const getTableIndex = (index: number) => emptyIndexes.filter((other) => other < index).length;
  const isSelected = (index: number) =>
    getOccurrences(index).length > 1
      ? getOccurrences(index)[occurrenceIndex] === index
      : getTableIndex(index) === getTableIndex(selectedIndex);
  return {
    headers: headers.map((header, index) => (header && isSelected(index) ? header : '')),
    question,
  };
}

/** `question` is set when a key field's header repeats. */
export function buildColumns<Field extends string>(
  section: TableSection,
  specs: FieldSpecs<Field>,
  answers: ImportAnswers,
) {
  const { headers, question } = selectRepeatedHeaders(section, specs, answers);
  const matchedFields = matchHeaders(headers, specs);
  const headerSuffix = section.secondaryHeaderLine ? ` on line ${section.secondaryHeaderLine}` : '';
  const columns = section.headers.flatMap((header, index): ImportColumn<Field> | [] => {
    const id = getAnswerId(section, `column-${index + 1}`);
    const sample = getSample(section, index);
    if (!header && !sample) return [];
    const selectedField = getFields(specs).find((field) => field === answers[id]);
    const matchedField = answers[id] === ignoredColumnAnswer ? null : matchedFields.get(index);
    return {
      id,
      index,
      header: (collapseWhitespace(header) || `Column ${index + 1}`) + headerSuffix,
      sample,
      field: selectedField ?? matchedField ?? null,
    };
  });
  return { columns, question };
}

export function mapCells<Field extends string>(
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
