import { importedEvent, type ImportedEvent } from '../../../../data/teams/import/calls';
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import type { Score } from '../../../../data/teams/schedule/records';
import { unique } from '../../../lists';
import { validateRow, type RowOutcome } from '../parseRows';
import { parseBoolean } from '../values';
import { parseDateParts } from './dates';
import { parseMatchup } from './matchup';
import { assertTeamZone } from './times';
import { parseTiming } from './timing';
import type { ScheduleCells } from './timingCells';
import type { TimingOptions } from './timingOptions';

interface EventOptions extends TimingOptions {
  teamKey: string;
  timeZone: string;
  today: string;
}

const propertyLabels = {
  name: 'Event name',
  opponent: 'Opponent',
  location: 'Place',
  uniform: 'Uniform',
  notes: 'Notes',
};

function parseStatus({ status, isCancelled, name, notes }: ScheduleCells): ImportedEvent['status'] {
  if (parseBoolean(isCancelled, 'Cancelled')) return 'cancelled';
  if (/cancel|postpone|rain(ed)? ?out|called off|deleted/i.test(status)) return 'cancelled';
  if (status || isCancelled) return 'scheduled';
  return /\bcancell?ed\b/i.test(name) || /^cancell?ed\W*$/i.test(notes) ? 'cancelled' : null;
}

/** A leading W or L decides whose score is whose. Otherwise a league file lists the home team first. */
function parseResult(cells: ScheduleCells, side: EventFields['homeOrAway']): Score | null {
  const text = cells.result || `${cells.homeScore}-${cells.awayScore}`;
  const match =
    /^(?:([wltd])[a-z]*,? ?)?(\d{1,3}) ?[-–:] ?(\d{1,3})(?: \(?([wltd])[a-z]*\)?)?$/i.exec(text);
  if (!match) return null;
  const outcome = (match[1] ?? match[4])?.toUpperCase();
  const [first, second] = [Number(match[2]), Number(match[3])];
  const [low, high] = [Math.min(first, second), Math.max(first, second)];
  if (outcome === 'W') return { us: high, them: low };
  if (outcome === 'L') return { us: low, them: high };
  const isHomeFirst = Boolean(cells.awayTeam || cells.awayScore);
  return isHomeFirst && side === 'away' ? { us: second, them: first } : { us: first, them: second };
}

/** True for a row such as `Week 2`, which has at most one value and no date. */
function isSectionHeading(cells: ScheduleCells): boolean {
  const values = Object.values({ ...cells, timeZone: '' }).filter(Boolean);
  if (values.length > 1 || parseDateParts(cells.date, 'monthFirst')) return false;
  return !values.some((value) => /\d[/:]\d/.test(value));
}

/** `cells` have been through `separateTimingCells`. Throws a RowError for an invalid row. */
export function parseEvent(cells: ScheduleCells, options: EventOptions): RowOutcome<ImportedEvent> {
  if (isSectionHeading(cells)) return { skipReason: 'A heading or note, with no date' };
  const matchup = parseMatchup(cells, options.teamKey);
  if (/^(bye( week)?$|no (game|practice)s?\b)/i.test(matchup.opponent || matchup.name)) {
    return { skipReason: 'No event on this date' };
  }

  assertTeamZone(cells.timeZone, options.timeZone);
  const { hasEndTime, ...timing } = parseTiming(cells, options);
  const locationParts = unique([cells.location, cells.subLocation, cells.address]);
  // League software exports 0-0 for games that have not been played.
  const canHaveResult = matchup.kind === 'game' && timing.day <= options.today;
  const values = {
    fields: {
      ...matchup,
      ...timing,
      location: locationParts.filter(Boolean).join(', '),
      uniform: cells.uniform,
      notes: cells.notes,
    },
    hasEndTime,
    status: parseStatus(cells),
    result: canHaveResult ? parseResult(cells, matchup.homeOrAway) : null,
  };
  return { values: validateRow(importedEvent, values, propertyLabels) };
}
