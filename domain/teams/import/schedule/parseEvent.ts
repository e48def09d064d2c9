import { importedEvent, type ImportedEvent } from '../../../../data/teams/import/calls';
import type { Score } from '../../../../data/teams/schedule/records';
import { unique } from '../../../lists';
import { instantAt, timeIn } from '../../../time';
import { validateRow, type RowOutcome } from '../parseRows';
import { parseBoolean, RowError } from '../values';
import { parseDateParts } from './dates';
import { isTeamListedSecond, parseMatchup } from './matchup';
import { assertTeamZone } from './times';
import { parseTiming } from './timing';
import type { ScheduleCells } from './timingCells';
import type { TimingOptions } from './timingOptions';
import type { Matchup } from './titles';

interface EventOptions extends TimingOptions {
  teamKeys: string[];
  timeZone: string;
  today: string;
  isAwayListedFirst: boolean;
  hasOpponentColumn: boolean;
  /** False when the date's column is the only one that is imported. */
  hasDetailColumns: boolean;
}

const propertyLabels = {
  name: 'Event name',
  opponent: 'Opponent',
  location: 'Place',
  uniform: 'Uniform',
  notes: 'Notes',
};

const cancelledWords = '(cancell?ed|postponed|rained out)';
const cancelledMarkPattern = new RegExp(`[ *(:–-]{0,4}\\b${cancelledWords}\\b[ *!):–-]{0,4}`, 'i');
// `Cancelled - rain`, but not `Cancelled if it rains`.
const cancelledNotePattern = new RegExp(`^\\W*${cancelledWords} *($|[^\\w ?]|due to|because)`, 'i');
const byePattern = /^\W*(bye( week)?|off)\W*$|^\W*no (game|practice)s?\b/i;
const noEventPattern = /\bno (game|practice)s?\b/i;

function parseStatus(cells: ScheduleCells): ImportedEvent['status'] {
  const { status, isCancelled, name, opponent, notes } = cells;
  if (parseBoolean(isCancelled, 'Cancelled')) return 'cancelled';
  if (/cancel|postpone|rain(ed)? ?out|called off|deleted|^ppd/i.test(status)) return 'cancelled';
  if (status || isCancelled) return 'scheduled';
  const isMarked = cancelledMarkPattern.test(`${name} ${opponent}`);
  return isMarked || cancelledNotePattern.test(notes) ? 'cancelled' : null;
}

/** Turns `Rovers - CANCELLED` into `Rovers`, so that the row still matches its stored event. */
const removeCancelledMarks = (cells: ScheduleCells): ScheduleCells => ({
  ...cells,
  name: cells.name.replace(cancelledMarkPattern, ' '),
  opponent: cells.opponent.replace(cancelledMarkPattern, ' '),
});

/** A single score cell lists the teams in the order of their columns. */
function isOwnScoreSecond(cells: ScheduleCells, matchup: Matchup, options: EventOptions): boolean {
  if (!cells.result) return matchup.homeOrAway === 'away';
  if (options.isAwayListedFirst) return matchup.homeOrAway === 'home';
  return isTeamListedSecond(cells, options.teamKeys);
}

/** A W or L beside the score decides whose points are whose. */
function parseResult(cells: ScheduleCells, matchup: Matchup, options: EventOptions): Score | null {
  const text = cells.result || `${cells.homeScore}-${cells.awayScore}`;
  const match =
    /^(?:([wltd])[a-z]*,? ?)?(\d{1,3}) ?[-–:] ?(\d{1,3})(?: \(?([wltd])[a-z]*\)?)?$/i.exec(text);
  if (!match) return null;
  const outcome = (match[1] ?? match[4] ?? cells.outcome.charAt(0)).toUpperCase();
  const [first, second] = [Number(match[2]), Number(match[3])];
  const [low, high] = [Math.min(first, second), Math.max(first, second)];
  if (outcome === 'W') return { us: high, them: low };
  if (outcome === 'L') return { us: low, them: high };
  return isOwnScoreSecond(cells, matchup, options)
    ? { us: second, them: first }
    : { us: first, them: second };
}

const isMarkedAsPlayed = ({ result, outcome, status }: ScheduleCells): boolean =>
  /\b[td]/i.test(`${result} ${outcome}`) || /^(final|played|complete)/i.test(status);

/** True for a bye. Without a start time, `Spring break - no game` in any text cell counts too. */
function isBye(cells: ScheduleCells, { opponent, name }: Matchup): boolean {
  const subject = opponent || name;
  if ([subject, cells.kind, cells.startTime].some((text) => byePattern.test(text))) return true;
  if (cells.startTime) return false;
  const texts = subject ? [subject] : [cells.location, cells.notes];
  return texts.some((text) => byePattern.test(text) || noEventPattern.test(text));
}

/** Returns a skip reason for a row such as `Week 2`, which has at most one value. */
function getHeadingSkipReason(cells: ScheduleCells, hasDetailColumns: boolean): string | null {
  const values = Object.values(cells).filter((value) => value && value !== cells.timeZone);
  if (values.length > 1) return null;
  if (parseDateParts(cells.date, 'monthFirst')) {
    return hasDetailColumns ? 'A date with no event' : null;
  }
  return values.some((value) => /\d[/:]\d/.test(value)) ? null : 'A heading or note, with no date';
}

/** Omits a part that another part starts with, as `Oak Park` beside `Oak Park Field 3`. */
function formatLocation({ location, subLocation, address }: ScheduleCells): string {
  const parts = unique([location, subLocation, address]).filter(Boolean);
  const isRedundant = (part: string) =>
    /\p{L}/u.test(part) && parts.some((other) => other.startsWith(`${part} `));
  return parts.filter((part) => !isRedundant(part)).join(', ');
}

/** US clocks skip from 2:00 to 3:00 AM when daylight saving time starts. */
function assertStartExists(day: string, startTime: string, timeZone: string): void {
  if (!startTime.startsWith('02')) return;
  if (timeIn(instantAt(day, startTime, timeZone), timeZone) !== startTime) {
    throw new RowError('This start time doesn’t exist: the clocks go forward that night.');
  }
}

/** `cells` have been through `normalizeRows`. Throws a RowError for an invalid row. */
export function parseEvent(cells: ScheduleCells, options: EventOptions): RowOutcome<ImportedEvent> {
  const skipReason = getHeadingSkipReason(cells, options.hasDetailColumns);
  if (skipReason) return { skipReason };
  const status = parseStatus(cells);
  const isMarkedInText = status === 'cancelled' && !cells.status;
  const matchup = parseMatchup(isMarkedInText ? removeCancelledMarks(cells) : cells, options);
  if (isBye(cells, matchup)) return { skipReason: 'No event on this date' };

  assertTeamZone(cells.timeZone, options.timeZone);
  const { hasStartTime, hasEndTime, ...timing } = parseTiming(cells, options);
  assertStartExists(timing.day, timing.startTime, options.timeZone);
  const score = matchup.kind === 'game' ? parseResult(cells, matchup, options) : null;
  const hasPlaceholderScore = score?.us === 0 && score.them === 0 && !isMarkedAsPlayed(cells);
  const isPlayed = hasPlaceholderScore
    ? timing.day < options.today && status !== 'cancelled'
    : timing.day <= options.today;
  const values = {
    fields: {
      ...matchup,
      ...timing,
      location: formatLocation(cells),
      uniform: cells.uniform,
      notes: cells.notes,
    },
    hasStartTime,
    hasEndTime,
    status,
    result: isPlayed ? score : null,
    hasPlaceholderScore,
  };
  return { values: validateRow(importedEvent, values, propertyLabels) };
}
