/** One row's kind, name, opponent and side. */
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import { eventKindLabels, type EventKind } from '../../../../data/teams/schedule/records';
import { folded } from '../../../words';
import { getNameKey } from '../names';
import { collapseWhitespace, quoteCell, RowError } from '../values';
import type { ScheduleCells } from './timingCells';
import { findKind, isNonGameName, parseTitle, type Matchup } from './titles';

type Side = EventFields['homeOrAway'];

interface MatchupOptions {
  /** The `getNameKey` of each of the importing team's spellings in the file. */
  teamKeys: string[];
  hasOpponentColumn: boolean;
}

const sideSuffixPattern = / ?\((h|a|home|away)\)$/i;

function findSide(cell: string): Side {
  const text = folded(cell);
  if (/^(h|home( game| match)?|vs\.?|1|y|yes|true)$/.test(text)) return 'home';
  if (/^(a|away( game| match)?|visitor|road|@|at|0|no|false)$/.test(text)) return 'away';
  return null;
}

function parseSide(cell: string): Side {
  const side = findSide(cell);
  if (side || /^(n|neutral|neither|unknown|tb[acd])?$/i.test(cell)) return side;
  throw new RowError(`${quoteCell(cell)} isn’t Home or Away.`);
}

/** A lone `Home` column can hold the side, as in `Yes` or `H`, instead of a team's name. */
const getSideFromHomeColumn = (cells: ScheduleCells): Side =>
  cells.awayTeam ? null : findSide(cells.homeTeam);

/** Returns both teams of a row that does not assume whose schedule it is, else an empty list. */
export function getTeamNames(cells: ScheduleCells): string[] {
  const first = getSideFromHomeColumn(cells) ? cells.team : cells.homeTeam || cells.team;
  if (!first && !cells.awayTeam) return [];
  return [first, cells.awayTeam || cells.opponent || cells.opponentId].map(collapseWhitespace);
}

/** True if the row names two teams, and the importing team is not the first of `getTeamNames`. */
export function isTeamListedSecond(cells: ScheduleCells, teamKeys: string[]): boolean {
  const [first] = getTeamNames(cells);
  return first !== undefined && !teamKeys.includes(getNameKey(first));
}

function parseTeamColumns(cells: ScheduleCells, teamKeys: string[]): Omit<Matchup, 'name'> {
  const [first, second = ''] = getTeamNames(cells);
  const statedSide =
    parseSide(cells.homeOrAway) ?? getSideFromHomeColumn(cells) ?? findSide(cells.kind);
  if (first === undefined) {
    const opponent = collapseWhitespace(cells.opponent);
    const suffixSide = findSide(sideSuffixPattern.exec(opponent)?.[1] ?? '');
    if (statedSide || !suffixSide) return { opponent, homeOrAway: statedSide };
    return { opponent: opponent.replace(sideSuffixPattern, ''), homeOrAway: suffixSide };
  }
  const isFirst = !isTeamListedSecond(cells, teamKeys);
  const opponent = isFirst ? second : first;
  if (!opponent) return { opponent, homeOrAway: null };
  const firstSide = first === collapseWhitespace(cells.homeTeam) ? 'home' : statedSide;
  if (isFirst || !firstSide) return { opponent, homeOrAway: firstSide };
  return { opponent, homeOrAway: firstSide === 'home' ? 'away' : 'home' };
}

function parseNames(
  cells: ScheduleCells,
  { teamKeys, hasOpponentColumn }: MatchupOptions,
): Matchup {
  const name = collapseWhitespace(cells.name);
  const { opponent, homeOrAway } = parseTeamColumns(cells, teamKeys);
  const side =
    homeOrAway ?? (/^(home|away)$/i.test(cells.location) ? findSide(cells.location) : null);
  if (isNonGameName(opponent) && findKind(cells.kind) !== 'game') {
    return { name: name || opponent, opponent: '', homeOrAway: null };
  }
  // Beside its own type and opponent columns, as in Pinnie's export, a name is kept as typed.
  const isNameLiteral = hasOpponentColumn && findKind(cells.kind) !== undefined;
  const title = parseTitle(isNameLiteral ? opponent : opponent || name, teamKeys);
  if (!title) return { name, opponent, homeOrAway: side };
  return { ...title, name: opponent ? name : title.name, homeOrAway: side ?? title.homeOrAway };
}

/** Drops a name such as `vs. Rovers`, which only repeats the opponent. */
function removeRedundantName(matchup: Matchup, teamKeys: string[]): Matchup {
  const title = parseTitle(matchup.name, teamKeys);
  if (!title || title.name || title.opponent !== matchup.opponent) return matchup;
  return { ...title, homeOrAway: matchup.homeOrAway ?? title.homeOrAway };
}

export function parseMatchup(
  cells: ScheduleCells,
  options: MatchupOptions,
): Matchup & { kind: EventKind } {
  const matchup = removeRedundantName(parseNames(cells, options), options.teamKeys);
  const statedKind = findKind(cells.kind);
  if (statedKind) return { ...matchup, kind: statedKind };

  const defaultKind = matchup.homeOrAway ? 'game' : 'practice';
  const kind = matchup.opponent ? 'game' : (findKind(matchup.name) ?? defaultKind);
  // A type without an EventKind, such as `Picture day`, is kept as the name.
  const isTypeUseful = !matchup.opponent && !/^(event|other)$/i.test(cells.kind);
  const name = matchup.name || (isTypeUseful ? collapseWhitespace(cells.kind) : '');
  return { ...matchup, kind, name: folded(name) === folded(eventKindLabels[kind]) ? '' : name };
}
