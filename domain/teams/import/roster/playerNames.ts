/** Separates a row's first name, last name and any jersey typed beside them. */
import type { RosterField } from '../../../../data/teams/import/columns';
import { getNameKey } from '../names';
import { collapseWhitespace, quoteCell, RowError } from '../values';

export type RosterCells = Record<RosterField, string>;

const nameSuffixPattern = /,? (jr|sr|ii|iii|iv)\.?$/i;
const surnameParticlePattern = /^(de|del|della|di|da|dos|la|le|van|von|st\.?|al|el|bin)$/i;
const jerseyPattern = /# ?(\d{1,3})\b/;
// A list number such as `3.`, a remark such as `(GK)`, or a footnote mark.
const annotationPattern = /^\d{1,3}[.)] |\([^()]*\)|\*/g;

export const removeAnnotations = (name: string): string =>
  collapseWhitespace(name.replace(jerseyPattern, '').replace(annotationPattern, ''));

/** Splits `First Last` or `Last, First`. */
function splitFullName(fullName: string): { firstName: string; lastName: string } {
  const name = fullName.replace(nameSuffixPattern, '');
  const [beforeComma = '', afterComma] = name.split(/ ?, ?/);
  if (afterComma) return { firstName: afterComma, lastName: beforeComma };

  const words = beforeComma.split(' ');
  const particleIndex = words.findIndex(
    (word, index) => index > 0 && surnameParticlePattern.test(word),
  );
  const lastNameIndex = particleIndex > 0 ? particleIndex : Math.max(1, words.length - 1);
  return {
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}

/** In `Eli Ross 12` or `Ava & Eli Ross`, splitting would put a last name into `firstName`. */
function assertSingleName(fullName: string): void {
  const words = fullName.split(' ');
  const isForeignWord = (word: string) => !/\p{L}/u.test(word) || /@|^and$/i.test(word);
  if (words.length > 2 && words.some(isForeignWord)) {
    throw new RowError(
      `${quoteCell(fullName)} holds more than one player’s name. Give each player a line, and each detail a column.`,
    );
  }
}

/** Throws a RowError unless the row has a first name. */
export function parseName(cells: RosterCells) {
  const givenFirstName = removeAnnotations(cells.firstName);
  const givenLastName = removeAnnotations(cells.lastName);
  const fullName = removeAnnotations(cells.fullName);
  if (!givenFirstName) assertSingleName(fullName);
  const parts = splitFullName(fullName);
  // Beside a last name column, a `Name` column can hold only the first name.
  const isFirstNameOnly =
    givenLastName && !getNameKey(fullName).includes(getNameKey(givenLastName));
  const firstName = givenFirstName || (isFirstNameOnly ? fullName : parts.firstName);

  if (!firstName) throw new RowError('The first name is missing.');
  if (!/\p{L}/u.test(firstName) || /^totals?\b|\w@/i.test(firstName)) {
    throw new RowError(`${quoteCell(firstName)} isn’t a player’s name.`);
  }
  return {
    firstName,
    lastName: givenLastName || parts.lastName,
    jersey: jerseyPattern.exec(cells.fullName)?.[1] ?? '',
  };
}
