/** Reads the kind and the teams in text such as `Game vs. Rovers`. */
import type { EventFields } from '../../../../data/teams/schedule/eventFields';
import type { EventKind } from '../../../../data/teams/schedule/records';
import { folded } from '../../../words';
import { getNameKey, isNameVariant } from '../names';
import { collapseWhitespace } from '../values';

export type Matchup = Pick<EventFields, 'name' | 'opponent' | 'homeOrAway'>;

// In order of precedence: a `Pre-game practice` is a practice, and a `Training match` is a game.
const kindPatterns: [EventKind, RegExp][] = [
  ['practice', / practice$|^p$/],
  ['game', /\b(games?|match|scrimmage|friendly|playoffs?|(semi|quarter)finals?|vs)\b|^g$/],
  ['tournament', /\b(tournament|tourney|cup|jamboree|showcase)\b/],
  ['camp', /\b(camp|clinic)\b/],
  ['practice', /\b(practi[cs]es?|training|workout)\b/],
];
const nonGamePatterns = [
  /\b(practice|tournament|tryouts?)\b/i,
  /\b(pictures?|photos?|party|dinner|banquet|meeting)( (day|night|at)\b| *($|[^\w ]))/i,
  /^(team )?(training|camp)$/i,
];
const titlePattern = /^(?:(.{1,80}?) )?(?:(vs?\.?|at) |(@) ?)(.+)$/i;
const placePattern = /\b(park|fields?|gym|complex|center|stadium|arena|rink|court|home)\b/i;

export function findKind(text: string): EventKind | undefined {
  const foldedText = folded(text);
  return kindPatterns.find(([, pattern]) => pattern.test(foldedText))?.[0];
}

/** Splits `title` at `vs.`, `at` or `@`. `left` is empty for a title like `@ Rovers`. */
export function splitTitle(title: string) {
  const [, left = '', word, symbol, right] = titlePattern.exec(collapseWhitespace(title)) ?? [];
  return right ? { left, right, isLeftAway: Boolean(symbol) || folded(word ?? '') === 'at' } : null;
}

/** Returns the index of the team in `names`, or -1 unless exactly one of them fits. */
export function findTeamIndex(names: string[], teamKeys: string[]): number {
  const exactIndex = names.findIndex((name) => name && teamKeys.includes(getNameKey(name)));
  if (exactIndex >= 0) return exactIndex;
  const isVariant = (name: string) => teamKeys.some((key) => isNameVariant(name, key));
  return names.filter(isVariant).length === 1 ? names.findIndex(isVariant) : -1;
}

/** Parses `@ Rovers`, `Game vs. Rovers` or `Rovers at Hawks`. Returns null for other text. */
export function parseTitle(title: string, teamKeys: string[]): Matchup | null {
  const parts = splitTitle(title);
  if (!parts) return null;
  const { left, right, isLeftAway } = parts;
  const homeOrAway = isLeftAway ? 'away' : null;
  if (!left) return { name: '', opponent: right, homeOrAway };

  const teamIndex = findTeamIndex([left, right], teamKeys);
  const isLeftExact = teamKeys.includes(getNameKey(left));
  const leftKind = isLeftExact ? undefined : findKind(left);
  // `Hawks practice at Oak Park` and `Game at Oak Park` name a place, not an opponent.
  const namesPlace = placePattern.test(right) || (leftKind ?? 'game') !== 'game';
  if (isLeftAway && !isLeftExact && (namesPlace || isNonGameName(left))) return null;

  if (teamIndex === 0) return { name: '', opponent: right, homeOrAway };
  if (teamIndex === 1) return { name: '', opponent: left, homeOrAway: isLeftAway ? 'home' : null };
  return leftKind === 'game' ? { name: left, opponent: right, homeOrAway } : null;
}

/** True for text that names an event and not a team: `Team party`, but not `Party Animals`. */
export const isNonGameName = (text: string): boolean =>
  nonGamePatterns.some((pattern) => pattern.test(text));
