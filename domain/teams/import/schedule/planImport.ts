/** Matches imported rows to stored events. The preview and the server run the same plan. */
import type { ImportedEvent } from '../../../../data/teams/import/calls';
import type { Team } from '../../../../data/teams/records';
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import type { TeamEvent } from '../../../../data/teams/schedule/records';
import { daysBetween } from '../../../time';
import { formatResult } from '../../schedule/results';
import {
  applyCancellation,
  applyEdit,
  applyRestoration,
  buildEvent,
} from '../../schedule/revisions';
import { shiftEventFields, toEventDetails, toEventFieldsInZone } from '../../schedule/wallClock';
import { addMatches, getUnmatchedRecords } from '../matching';
import { getNameKey } from '../names';

interface StoredEvent {
  event: TeamEvent;
  fields: EventFields;
}

export interface PlannedEvent {
  values: ImportedEvent;
  action: 'add' | 'change' | 'unchanged';
  /** Set when `action` is `change`. */
  changedEventId: string | null;
  changeSummary: string;
}

export interface EventChange {
  /** The event after the change. */
  event: TeamEvent;
  summary: string;
}

interface PlanOptions {
  timeZone: string;
  updateSimilar: boolean;
}

const serializeFields = (fields: EventFields): string =>
  JSON.stringify(fields, Object.keys(fields).sort());

const placeholderScoreKey = 'placeholder';

/** Identifies a row's content. An event with this `importKey` keeps any later manual edits. */
export function getImportKey(values: ImportedEvent): string {
  const { fields, hasStartTime, status, result, hasPlaceholderScore } = values;
  // The key of an unchanged row must not change when the day of its placeholder score passes.
  const scoreKey = hasPlaceholderScore ? placeholderScoreKey : [result?.us, result?.them].join();
  return [serializeFields(fields), hasStartTime, status, scoreKey].join('|');
}

export const buildImportedEvent = (
  id: string,
  team: Pick<Team, 'id' | 'timeZone'>,
  values: ImportedEvent,
): TeamEvent =>
  buildEvent({
    ...toEventDetails(values.fields, team.timeZone),
    id,
    teamId: team.id,
    status: values.status ?? 'scheduled',
    result: values.result,
    importKey: getImportKey(values),
  });

/** A game is identified by its opponent, and any other event by its name. */
const getSubjectKey = ({ kind, opponent, name }: EventFields): string =>
  `${kind}|${getNameKey(opponent || name || kind)}`;

const matchByFields = (getKey: (fields: EventFields) => string | null) => ({
  getRowKey: ({ fields }: ImportedEvent) => getKey(fields),
  getRecordKey: ({ fields }: StoredEvent) => getKey(fields),
});

const sameImportKey = {
  getRowKey: getImportKey,
  getRecordKey: (event: TeamEvent) => event.importKey,
};
const sameFields = matchByFields(serializeFields);
const sameStartAndSubject = matchByFields(
  (fields) => `${fields.day}|${fields.startTime}|${getSubjectKey(fields)}`,
);
const sameDayAndSubject = matchByFields((fields) => `${fields.day}|${getSubjectKey(fields)}`);
const sameStartAndKind = matchByFields(({ day, startTime, kind }) => `${day}|${startTime}|${kind}`);
const sameOpponentAndSide = matchByFields((fields) =>
  fields.opponent ? `${getSubjectKey(fields)}|${fields.homeOrAway}` : null,
);

function findExactMatches(rows: readonly ImportedEvent[], stored: StoredEvent[]) {
  const matches = new Map<ImportedEvent, StoredEvent>();
  for (const rule of [sameFields, sameStartAndSubject]) {
    addMatches(matches, rows, stored, rule);
  }
  return matches;
}

/** Returns `exactMatches` plus the rows whose date, time or opponent seems to have changed. */
function findSimilarMatches(
  rows: readonly ImportedEvent[],
  stored: StoredEvent[],
  exactMatches: Map<ImportedEvent, StoredEvent>,
  hasIdenticalRows: boolean,
) {
  const matches = new Map(exactMatches);
  addMatches(matches, rows, stored, sameDayAndSubject);
  addMatches(matches, rows, stored, sameStartAndKind);
  // A file that shares no event with the schedule is a new part of the season, with its rematches.
  if (hasIdenticalRows || matches.size > 0) {
    const movableGames = stored.filter(
      ({ event }) => event.importKey && !event.result && !event.attendanceTaken,
    );
    addMatches(matches, rows, movableGames, sameOpponentAndSide);
  }
  return matches;
}

/** Returns `values.fields`, with the stored start or end where the row states none. */
function mergeTiming(stored: EventFields, values: ImportedEvent): EventFields {
  const { fields, hasStartTime, hasEndTime } = values;
  if (!hasStartTime && !stored.allDay && !fields.lastDay) {
    const { lastDay, startTime, endTime } = shiftEventFields(
      stored,
      daysBetween(stored.day, fields.day),
    );
    return { ...fields, allDay: false, lastDay, startTime, endTime };
  }
  const keepsEnd =
    !hasEndTime && fields.day === stored.day && fields.startTime === stored.startTime;
  return keepsEnd ? { ...fields, lastDay: stored.lastDay, endTime: stored.endTime } : fields;
}

/** An empty cell or a missing column never erases a stored value. */
function mergeFields(stored: EventFields, values: ImportedEvent): EventFields {
  const fields = mergeTiming(stored, values);
  return {
    ...fields,
    name: fields.name || stored.name,
    location: fields.location || stored.location,
    opponent: fields.opponent || stored.opponent,
    homeOrAway: fields.homeOrAway ?? stored.homeOrAway,
    arriveMinutesEarly: fields.arriveMinutesEarly || stored.arriveMinutesEarly,
    uniform: fields.uniform || stored.uniform,
    notes: fields.notes || stored.notes,
  };
}

/** Returns null if `values` changes nothing in `storedEvent`. */
export function applyImportedRow(
  storedEvent: TeamEvent,
  values: ImportedEvent,
  timeZone: string,
): EventChange | null {
  let event = storedEvent;
  const sentences: string[] = [];
  const storedFields = toEventFieldsInZone(storedEvent, timeZone);
  const fields = mergeFields(storedFields, values);
  if (values.status === 'scheduled' && event.status === 'cancelled') {
    event = applyRestoration(event);
    sentences.push('It is back on.');
  }
  if (serializeFields(fields) !== serializeFields(storedFields)) {
    event = applyEdit(event, toEventDetails(fields, timeZone));
    sentences.push(event.lastChange);
  }
  if (values.status === 'cancelled' && event.status === 'scheduled') {
    event = applyCancellation(event, '');
    sentences.push('It is cancelled.');
  }
  const isPlaceholderStale =
    event.result !== null ||
    event.status === 'cancelled' ||
    event.importKey?.endsWith(placeholderScoreKey);
  const result = values.hasPlaceholderScore && isPlaceholderStale ? null : values.result;
  if (result && (result.us !== event.result?.us || result.them !== event.result.them)) {
    event = { ...event, result };
    sentences.push(`Result: ${formatResult(result)}.`);
  }
  if (event === storedEvent) return null;
  return { event: { ...event, importKey: getImportKey(values) }, summary: sentences.join(' ') };
}

/** Returns one PlannedEvent for each of `rows`, in order. */
export function planScheduleImport(
  rows: readonly ImportedEvent[],
  events: readonly TeamEvent[],
  { timeZone, updateSimilar }: PlanOptions,
) {
  const sortedEvents = [...events].sort((a, b) => +a.start - +b.start || (a.id < b.id ? -1 : 1));
  // Identical rows are matched first, since they need no time zone conversion.
  const identicalMatches = new Map<ImportedEvent, TeamEvent>();
  addMatches(identicalMatches, rows, sortedEvents, sameImportKey);
  const otherRows = rows.filter((row) => !identicalMatches.has(row));
  const otherEvents = getUnmatchedRecords(identicalMatches, sortedEvents).map((event) => ({
    event,
    fields: toEventFieldsInZone(event, timeZone),
  }));
  const exactMatches = findExactMatches(otherRows, otherEvents);
  const hasIdenticalRows = identicalMatches.size > 0;
  const similarMatches = findSimilarMatches(otherRows, otherEvents, exactMatches, hasIdenticalRows);
  const matches = updateSimilar ? similarMatches : exactMatches;

  const plannedEvents = rows.map((values): PlannedEvent => {
    const match = matches.get(values);
    const change = match && applyImportedRow(match.event, values, timeZone);
    if (change) {
      const { event, summary } = change;
      return { values, action: 'change', changedEventId: event.id, changeSummary: summary };
    }
    const action = match || identicalMatches.has(values) ? 'unchanged' : 'add';
    return { values, action, changedEventId: null, changeSummary: '' };
  });
  return { plannedEvents, similarCount: similarMatches.size - exactMatches.size };
}
