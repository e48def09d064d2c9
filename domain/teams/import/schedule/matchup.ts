/** One row's kind, name, opponent and side. */
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import { eventKindLabels, type EventKind } from '../../../../data/teams/schedule/records';
import { folded } from '../../../words';
import { getNameKey } from '../questions';
import { collapseWhitespace, quoteCell, RowError } from '../values';
import type { ScheduleCells } from './timingCells';

type Side = EventFields['homeOrAway'];
type Matchup = Pick<EventFields, 'name' | 'opponent' | 'homeOrAway'>;

// In order of precedence: a `Training match` is a game.
const kindPatterns: [EventKind, RegExp][] = [
  ['game', /\b(games?|match|scrimmage|friendly|playoffs?|(semi|quarter)finals?|vs)\b/],
  ['tournament', /\b(tournament|tourney|cup|jamboree|showcase)\b/],
  ['camp', /\b(camp|clinic)\b/],
  ['practice', /\b(practi[cs]es?|training|workout)\b/],
];

export function findKind(text: string): EventKind | undefined {
  const foldedText = folded(text);
  return kindPatterns.find(([, pattern]) => pattern.test(foldedText))?.[0];
}

function findSide(cell: string): Side {
  const text = folded(cell);
  if (/^(h|home( game| match)?|vs\.?|1|y|yes|true)$/.test(text)) return 'home';
  if (/^(a|away( game| match)?|visitor|road|@|at|0|no|false)$/.test(text)) return 'away';
  return null;
}

function parseSide(cell: string): Side {
  const side = findSide(cell);
  if (side || /^(n|neutral|neither|tb[acd])?$/i.test(cell)) return side;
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

function parseTeamColumns(cells: ScheduleCells, teamKey: string): Omit<Matchup, 'name'> {
  const [first, second = ''] = getTeamNames(cells);
  const statedSide =
    parseSide(cells.homeOrAway) ?? getSideFromHomeColumn(cells) ?? findSide(cells.kind);
  if (first === undefined) {
    return { opponent: collapseWhitespace(cells.opponent), homeOrAway: statedSide };
  }
  const isFirst = getNameKey(first) === teamKey;
  const opponent = isFirst ? second : first;
  if (!opponent) return { opponent, homeOrAway: null };
  const firstSide = first === collapseWhitespace(cells.homeTeam) ? 'home' : statedSide;
  if (isFirst || !firstSide) return { opponent, homeOrAway: firstSide };
  return { opponent, homeOrAway: firstSide === 'home' ? 'away' : 'home' };
}

const titlePattern = /^(?:(.{1,80}?) )?(?:(vs?\.?|at) |(@) ?)(.+)$/i;

/** Returns `cells` with a `matchup` such as `Hawks vs. Rovers` moved to the team columns. */
export function separateMatchupCell(cells: ScheduleCells): ScheduleCells {
  // A `Game` column often holds only a number.
  if (!/\p{L}{3}/u.test(cells.matchup) || cells.opponent || cells.awayTeam) return cells;
  const [, left, word, symbol, right = ''] =
    titlePattern.exec(collapseWhitespace(cells.matchup)) ?? [];
  if (!left || findKind(left)) return { ...cells, name: cells.name || cells.matchup };
  if (symbol || word?.toLowerCase() === 'at') return { ...cells, awayTeam: left, homeTeam: right };
  return { ...cells, team: left, opponent: right };
}

/** Parses `@ Rovers`, `Game vs. Rovers` or `Rovers at Hawks`. Returns null for other text. */
function parseTitle(title: string, teamKey: string): Matchup | null {
  const [, left = '', word, symbol, right = ''] = titlePattern.exec(title) ?? [];
  if (!right) return null;
  const isLeftAway = Boolean(symbol) || word?.toLowerCase() === 'at';
  if (left && getNameKey(right) === teamKey) {
    return { name: '', opponent: left, homeOrAway: isLeftAway ? 'home' : null };
  }
  const homeOrAway = isLeftAway ? 'away' : null;
  if (!left || getNameKey(left) === teamKey) return { name: '', opponent: right, homeOrAway };
  return findKind(left) === 'game' ? { name: left, opponent: right, homeOrAway } : null;
}

function parseNames(cells: ScheduleCells, teamKey: string): Matchup {
  const name = collapseWhitespace(cells.name);
  const { opponent, homeOrAway } = parseTeamColumns(cells, teamKey);
  const side =
    homeOrAway ?? (/^(home|away)$/i.test(cells.location) ? findSide(cells.location) : null);
  if (/^(team )?(practice|training|tournament|camp)$/i.test(opponent)) {
    return { name: name || opponent, opponent: '', homeOrAway: null };
  }
  const title = parseTitle(opponent || name, teamKey);
  if (!title) return { name, opponent, homeOrAway: side };
  return { ...title, name: opponent ? name : title.name, homeOrAway: side ?? title.homeOrAway };
}

/** `teamKey` is the `getNameKey` of the importing team, as the file spells it. */
export function parseMatchup(cells: ScheduleCells, teamKey: string): Matchup & { kind: EventKind } {
  const matchup = parseNames(cells, teamKey);
  const statedKind = findKind(cells.kind);
  if (statedKind) return { ...matchup, kind: statedKind };

  const defaultKind = matchup.homeOrAway ? 'game' : 'practice';
  const kind = matchup.opponent ? 'game' : (findKind(matchup.name) ?? defaultKind);
  // A type without an EventKind, such as `Picture day`, is kept as the name.
  const name = matchup.name || (matchup.opponent ? '' : collapseWhitespace(cells.kind));
  return { ...matchup, kind, name: folded(name) === folded(eventKindLabels[kind]) ? '' : name };
}
