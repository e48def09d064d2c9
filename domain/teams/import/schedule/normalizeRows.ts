/** Rearranges a table's cells so that each field holds one value, whatever the file's layout. */
import type { ScheduleField } from '../../../../data/teams/import/columns';
import type { ImportAnswers, PreviewOptions } from '../../../../data/teams/import/preview';
import { getNameKey } from '../names';
import { getDataCells, isDataRow } from '../parseRows';
import { applyAnswer, yesNoOptions } from '../questions';
import type { Table, TableRow } from '../table';
import { parseDateParts } from './dates';
import { splitZoneSuffix } from './times';
import { separateTimingCells, type ScheduleCells } from './timingCells';
import { findKind, findTeamIndex, isNonGameName, splitTitle } from './titles';

type ScheduleTable = Table<ScheduleField>;
type ScheduleRow = TableRow<ScheduleField>;

const maxTitleLength = 60;
const opponentFields: ScheduleField[] = ['matchup', 'opponent', 'awayTeam'];
const surfaceNames = ['Field', 'Court', 'Rink', 'Gym', 'Pitch', 'Diamond'];

const findColumn = ({ columns }: ScheduleTable, field: ScheduleField) =>
  columns.find((column) => column.field === field);

/** Returns the two teams of `Hawks vs. Rovers`, or null for other text. */
function splitTeams(title: string) {
  const parts = splitTitle(title);
  return parts?.left && !findKind(parts.left) && !isNonGameName(parts.left) ? parts : null;
}

/** True if a third of the event names are games between other teams, as in a league's calendar. */
function hasLeagueTitles(table: ScheduleTable, teamName: string): boolean {
  const names = getDataCells(table.rows).map(({ name }) => name);
  const otherGames = names.filter((name) => {
    const teams = / (vs?\.?|@) /i.test(name) && splitTeams(name);
    return teams && findTeamIndex([teams.left, teams.right], [getNameKey(teamName)]) < 0;
  });
  return otherGames.length >= names.length / 3;
}

/** Moves a `matchup` such as `Hawks vs. Rovers` to the team columns. */
function separateMatchupCell(cells: ScheduleCells): ScheduleCells {
  // A `Game` column often holds only a number.
  if (!/\p{L}{3}/u.test(cells.matchup) || cells.opponent || cells.awayTeam) return cells;
  const teams = splitTeams(cells.matchup);
  if (!teams) return { ...cells, name: cells.name || cells.matchup };
  return teams.isLeftAway
    ? { ...cells, team: teams.left, opponent: teams.right, homeOrAway: 'Away' }
    : { ...cells, team: teams.left, opponent: teams.right };
}

/** Moves the place out of a name such as `Game vs. Rovers at Oak Park`. */
function separateTitlePlace(cells: ScheduleCells): ScheduleCells {
  const [, name, place] = /^(.{0,80}?\bvs?\.? .{1,80}?) (?:at|@) (\D.*)$/i.exec(cells.name) ?? [];
  if (!name || !place) return cells;
  return { ...cells, name, location: cells.location || place };
}

/** Uses a short description such as `Game vs. Rovers` as the name. */
function moveDescriptionToName(cells: ScheduleCells): ScheduleCells {
  const isTitle = /^(game|scrimmage|practice|tournament|vs)\b|^@| vs\b/i.test(cells.notes);
  if (!isTitle || cells.notes.length > maxTitleLength) return cells;
  return { ...cells, name: cells.notes, notes: '' };
}

/** Asks whether a row without a date takes the date above it, as under a merged cell. */
function fillMissingDates(rows: ScheduleRow[], answers: ImportAnswers) {
  let previousDate = '';
  const filledRows = rows.map((row) => {
    if (!isDataRow(row)) return row;
    previousDate = row.cells.date || previousDate;
    const canFill =
      !row.cells.date && row.cells.startTime && parseDateParts(previousDate, 'monthFirst');
    return canFill ? { ...row, cells: { ...row.cells, date: previousDate } } : row;
  });
  if (filledRows.every((row, index) => row === rows[index])) return { rows, questions: [] };

  const prompt = 'Some lines have no date. Are they on the date above them?';
  const question = applyAnswer(
    { id: 'fillDates', prompt, options: yesNoOptions, answer: null },
    answers,
  );
  return { rows: question.answer === 'Yes' ? filledRows : rows, questions: [question] };
}

export function normalizeRows(table: ScheduleTable, options: PreviewOptions) {
  const headerZoneName = splitZoneSuffix(findColumn(table, 'startTime')?.header ?? '').zoneName;
  const surfaceHeader = findColumn(table, 'subLocation')?.header.toLowerCase() ?? '';
  const surfaceName = surfaceNames.find((name) => surfaceHeader.includes(name.toLowerCase()));
  const hasTeamsInTitles = !opponentFields.some((field) => findColumn(table, field));
  const areNamesMatchups = hasTeamsInTitles && hasLeagueTitles(table, options.teamName);
  const hasDescriptions = /description/i.test(findColumn(table, 'notes')?.header ?? '');
  const areNotesTitles = hasTeamsInTitles && hasDescriptions && !findColumn(table, 'name');

  const rows = table.rows.map((row) => {
    let cells = areNotesTitles ? moveDescriptionToName(row.cells) : row.cells;
    if (hasTeamsInTitles) cells = separateTitlePlace(cells);
    if (areNamesMatchups) cells = { ...cells, matchup: cells.name, name: '' };
    if (surfaceName && /^#?(\d{1,2}[a-z]?|[a-z])$/i.test(cells.subLocation)) {
      cells = { ...cells, subLocation: `${surfaceName} ${cells.subLocation}` };
    }
    cells = separateMatchupCell(cells);
    return { ...row, cells: separateTimingCells(cells, options.timeZone, headerZoneName) };
  });
  return fillMissingDates(rows, options.answers);
}

/** Facts about the columns that decide how a row's cells are read. */
export function getColumnLayout(table: ScheduleTable) {
  const awayColumn = findColumn(table, 'awayTeam');
  const homeColumn = findColumn(table, 'homeTeam');
  return {
    isAwayListedFirst: Boolean(awayColumn && homeColumn && awayColumn.index < homeColumn.index),
    hasOpponentColumn: findColumn(table, 'opponent') !== undefined,
    hasKindColumn: findColumn(table, 'kind') !== undefined,
    hasDetailColumns: table.columns.some(({ field }) => field && field !== 'date'),
  };
}
