/** What the preview asks the user to check in rows that are valid. */
import type { ImportedEvent } from '../../../../data/teams/import/calls';
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import { daysBetween, minutesOf } from '../../../time';
import { counted, listed } from '../../../words';
import type { ParsedRow } from '../parseRows';
import { findKind } from './titles';

const maxListedLines = 5;
const earliestUsualStart = '05:00';
const latestUsualStart = '22:00';
const maxUsualMinutes = 6 * 60;
const maxUsualDaysAgo = 240;
const maxUsualDaysAhead = 540;

function formatLines(rows: ParsedRow<ImportedEvent>[]): string {
  const lines = rows.slice(0, maxListedLines).map(({ line }) => String(line));
  if (rows.length > lines.length) lines.push(counted(rows.length - lines.length, 'other'));
  return `${rows.length === 1 ? 'line' : 'lines'} ${listed(lines)}`;
}

const isShortKind = ({ kind }: EventFields): boolean => kind === 'game' || kind === 'practice';

function hasUnusualTime(fields: EventFields): boolean {
  const { allDay, lastDay, startTime, endTime } = fields;
  if (allDay) return false;
  if (startTime < earliestUsualStart || startTime >= latestUsualStart) return true;
  const minutes = minutesOf(endTime) - minutesOf(startTime);
  return isShortKind(fields) && !lastDay && minutes > maxUsualMinutes;
}

function hasUnusualDay({ day }: EventFields, today: string): boolean {
  const dayOffset = daysBetween(today, day);
  return dayOffset < -maxUsualDaysAgo || dayOffset > maxUsualDaysAhead;
}

export function listRowAssumptions(
  rows: ParsedRow<ImportedEvent>[],
  { today, hasKindColumn }: { today: string; hasKindColumn: boolean },
): string[] {
  const filterRows = (predicate: (fields: EventFields) => boolean) =>
    rows.filter(({ values }) => predicate(values.fields));
  const unusualRowsBySubject = {
    'AM and PM': filterRows(hasUnusualTime),
    'the year': filterRows((fields) => hasUnusualDay(fields, today)),
    'the last day': filterRows((fields) => isShortKind(fields) && fields.lastDay !== ''),
  };
  const assumptions = Object.entries(unusualRowsBySubject)
    .filter(([, unusualRows]) => unusualRows.length > 0)
    .map(([subject, unusualRows]) => `Check ${subject} on ${formatLines(unusualRows)}.`);

  const practices = filterRows(({ kind }) => kind === 'practice').map(
    ({ values }) => values.fields,
  );
  const hasOnlyPractices = practices.length > 0 && practices.length === rows.length;
  if (
    (hasOnlyPractices && !hasKindColumn) ||
    practices.some(({ name }) => name && !findKind(name))
  ) {
    assumptions.push(
      'Lines with no opponent are added as practices, unless they name a game, tournament or camp.',
    );
  }
  if (filterRows(({ allDay }) => allDay).length > 0) {
    assumptions.push('Events without a start time are added for the whole day.');
  }
  return assumptions;
}
