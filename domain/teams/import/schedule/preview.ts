import type { ImportedEvent } from '../../../../data/teams/import/calls';
import { scheduleFieldSpecs } from '../../../../data/teams/import/columns';
import type {
  ImportAnswers,
  ImportPreview,
  ImportQuestion,
  LineMessage,
  PreviewOptions,
  Sheet,
} from '../../../../data/teams/import/preview';
import type { TeamEvent } from '../../../../data/teams/schedule/records';
import { counted } from '../../../words';
import {
  buildBlockedPreview,
  getDataCells,
  parseRows,
  sortByLine,
  type ParsedRow,
} from '../parseRows';
import { buildTable } from '../table';
import { listRowAssumptions } from './assumptions';
import { getColumnLayout, normalizeRows } from './normalizeRows';
import { parseEvent } from './parseEvent';
import { getImportKey, planScheduleImport } from './planImport';
import { selectTeam } from './teamSelection';
import { resolveTimingOptions } from './timingOptions';

export const shouldUpdateSimilar = (answers: ImportAnswers): boolean => answers.similar !== 'add';

const buildSimilarQuestion = (rowCount: number, updateSimilar: boolean): ImportQuestion => ({
  id: 'similar',
  prompt: `${counted(rowCount, 'line looks', 'lines look')} like an event that you already have, with another date, time or opponent. What should happen?`,
  options: [
    { value: 'update', label: 'Update mine' },
    { value: 'add', label: 'Keep both' },
  ],
  answer: updateSimilar ? 'update' : 'add',
});

function removeDuplicateRows(rows: ParsedRow<ImportedEvent>[]) {
  const rowsByKey = new Map<string, ParsedRow<ImportedEvent>>();
  const duplicates: LineMessage[] = [];
  for (const row of rows) {
    const key = getImportKey(row.values);
    const original = rowsByKey.get(key);
    if (original) duplicates.push({ line: row.line, message: `The same as line ${original.line}` });
    else rowsByKey.set(key, row);
  }
  return { uniqueRows: [...rowsByKey.values()], duplicates };
}

export function buildSchedulePreview(
  sheets: Sheet[],
  storedEvents: readonly TeamEvent[],
  options: PreviewOptions,
): ImportPreview<ImportedEvent> {
  const { answers, timeZone, today } = options;
  const table = buildTable(sheets, scheduleFieldSpecs, answers);
  if (table.blockingError) return buildBlockedPreview(table, table.blockingError);

  const { rows: tableRows, questions: layoutQuestions } = normalizeRows(table, options);
  const allCells = getDataCells(tableRows);
  if (!allCells.some(({ date }) => date)) {
    return buildBlockedPreview(table, 'No dates were found. Choose which column holds the date.');
  }

  const team = selectTeam(allCells, options);
  if (team.blockingError) return buildBlockedPreview(table, team.blockingError, team.questions);

  const timing = resolveTimingOptions(allCells, allCells.filter(team.includesRow), options);
  const eventOptions = {
    ...timing.timingOptions,
    teamKeys: team.teamKeys,
    timeZone,
    today,
    ...getColumnLayout(table),
  };
  const parsed = parseRows(tableRows, (cells) =>
    team.includesRow(cells)
      ? parseEvent(cells, eventOptions)
      : { skipReason: 'Another team’s event' },
  );
  const { uniqueRows, duplicates } = removeDuplicateRows(parsed.rows);

  const events = uniqueRows.map(({ values }) => values);
  const updateSimilar = shouldUpdateSimilar(answers);
  const plan = planScheduleImport(events, storedEvents, { timeZone, updateSimilar });
  const questions = [
    ...table.questions,
    ...team.questions,
    ...layoutQuestions,
    ...timing.questions,
  ];
  if (plan.similarCount > 0) questions.push(buildSimilarQuestion(plan.similarCount, updateSimilar));

  return {
    headerLine: table.headerLine,
    columns: table.columns,
    questions,
    assumptions: [...timing.assumptions, ...listRowAssumptions(uniqueRows, eventOptions)],
    rows: plan.plannedEvents.map(({ action, values, changeSummary }, index) => ({
      line: uniqueRows[index]?.line ?? 0,
      action,
      values,
      changeSummary,
    })),
    problems: parsed.problems,
    skipped: sortByLine([...parsed.skipped, ...duplicates]),
    blockingError: null,
  };
}
