import { email } from '../../../../data/fields';
import { importedPlayer, type ImportedPlayer } from '../../../../data/teams/import/calls';
import type { RosterField } from '../../../../data/teams/import/columns';
import { unique } from '../../../lists';
import { validateRow, type RowOutcome } from '../parseRows';
import { getNameKey } from '../questions';
import { collapseWhitespace, parseBoolean, quoteCell, RowError } from '../values';

export type RosterCells = Record<RosterField, string>;

export interface ParsedPlayer {
  player: ImportedPlayer;
  /** Includes the full last name, to tell two rows apart. It is never sent or stored. */
  identityKey: string;
}

// One year above the age limit of a child's profile, since the birthday may not have passed.
const maxAge = 19;
const nonPlayerRolePattern = /coach|manager|staff|parent|guardian|volunteer|admin|non.?player/i;
const nameSuffixPattern = /,? (jr|sr|ii|iii|iv)\.?$/i;
const surnameParticlePattern = /^(de|del|della|di|da|dos|la|le|van|von|st\.?|al|el|bin)$/i;
const propertyLabels = { firstName: 'First name', lastInitial: 'Last name', jersey: 'Jersey' };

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

function parseName(cells: RosterCells) {
  const firstName = collapseWhitespace(cells.firstName);
  const lastName = collapseWhitespace(cells.lastName);
  const fullName = collapseWhitespace(cells.fullName);
  const parts = splitFullName(fullName);
  // Beside a last name column, a `Name` column can hold only the first name.
  const isFirstNameOnly = lastName && !getNameKey(fullName).includes(getNameKey(lastName));
  return {
    firstName: firstName || (isFirstNameOnly ? fullName : parts.firstName),
    lastName: lastName || parts.lastName,
  };
}

/** Only the year is kept, so the order of day and month does not matter. */
function parseBirthYear(cell: string, currentYear: number): number | null {
  if (!cell) return null;
  const yearText =
    /\b(?:19|20)\d\d\b/.exec(cell)?.[0] ?? /^\w{1,9}[/. -]\w{1,9},?[/. -](\d\d)$/.exec(cell)?.[1];
  if (!yearText) {
    throw new RowError(`${quoteCell(cell)} isn’t a birth date. Write it like 4/2/2017, or 2017.`);
  }
  const year = Number(yearText.padStart(4, '20'));
  if (year > currentYear || currentYear - year > maxAge) {
    throw new RowError(`${quoteCell(cell)} isn’t the birth date of a player aged up to 18.`);
  }
  return year;
}

/** Accepts several addresses in one cell, and the form `Pat Lee <pat@example.com>`. */
function parseEmails(cell: string): string[] {
  const entries = cell
    .split(/[,;/\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);
  const addresses = entries.flatMap((entry) => {
    const words = entry.split(/[ <>]|mailto:/).filter((word) => word.includes('@'));
    return words.length > 1 || entry.includes('<') ? words : [entry.replace('mailto:', '')];
  });
  return unique(
    addresses.map((address) => {
      const result = email.safeParse(address);
      if (!result.success) throw new RowError(`${quoteCell(address)} isn’t an email address.`);
      return result.data;
    }),
  );
}

/** Throws a RowError for an invalid row. */
export function parsePlayer(cells: RosterCells, currentYear: number): RowOutcome<ParsedPlayer> {
  if (parseBoolean(cells.isNonPlayer, 'Non-player') || nonPlayerRolePattern.test(cells.role)) {
    return { skipReason: 'Not a player' };
  }
  const { firstName, lastName } = parseName(cells);
  if (!firstName) throw new RowError('The first name is missing.');
  if (!/\p{L}/u.test(firstName) || /^totals?\b/i.test(firstName)) {
    throw new RowError(`${quoteCell(firstName)} isn’t a player’s name.`);
  }
  const values = {
    firstName,
    lastInitial: lastName.normalize('NFKC'),
    jersey: cells.jersey.normalize('NFKC').replace(/\.0+$|^tb[ad]$/i, ''),
    birthYear: parseBirthYear(cells.birthDate, currentYear),
    emails: parseEmails(cells.email).sort(),
  };
  const player = validateRow(importedPlayer, values, propertyLabels);
  const identityKey = [
    getNameKey(`${firstName}|${lastName}`),
    player.birthYear,
    player.jersey,
  ].join();
  return { values: { player, identityKey } };
}
