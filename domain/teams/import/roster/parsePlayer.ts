import { email } from '../../../../data/fields';
import { importedPlayer, type ImportedPlayer } from '../../../../data/teams/import/calls';
import { unique } from '../../../lists';
import { validateRow, type RowOutcome } from '../parseRows';
import { getNameKey } from '../names';
import {
  collapseWhitespace,
  convertSerialDate,
  parseBoolean,
  quoteCell,
  RowError,
} from '../values';
import { parseName, type RosterCells } from './playerNames';

export interface ParsedPlayer {
  player: ImportedPlayer;
  /** Includes the full last name, to tell two rows apart. It is never sent or stored. */
  identityKey: string;
}

// One year above the age limit of a child's profile, since the birthday may not have passed.
const maxAge = 19;
export const nonPlayerMessage = 'Not a player';
export const nonPlayerRolePattern =
  /coach|manager|staff|parent|guardian|volunteer|admin|non.?player/i;
const adultTitlePattern = /^((head|assistant|asst\.?|team) )?(coach|manager)\b/i;
const inactiveStatusPattern = /withdr[ae]w|wait.?list|inactive|cancel|declined|removed|dropped/i;
// Answers that people give in place of an address.
const noEmailPattern = /^(none|na|no( email)?|yes|same|tb[ad]|unknown|\W*)$/i;
const propertyLabels = { firstName: 'First name', lastInitial: 'Last name', jersey: 'Jersey' };

/** Only the year is kept, so the order of day and month does not matter. */
function parseBirthYear(cell: string, currentYear: number): number | null {
  if (!cell) return null;
  const yearText =
    /\b(?:19|20)\d\d\b/.exec(convertSerialDate(cell))?.[0] ??
    /^\w{1,9}[/. -]\w{1,9},?[/. -](\d\d)$/.exec(cell)?.[1];
  if (!yearText) {
    throw new RowError(`${quoteCell(cell)} isn’t a birth date. Write it like 4/2/2017, or 2017.`);
  }
  const year = Number(yearText.padStart(4, '20'));
  if (year > currentYear || currentYear - year > maxAge) {
    throw new RowError(`${quoteCell(cell)} isn’t the birth date of a player aged up to 18.`);
  }
  return year;
}

/** Accepts several addresses in one cell, `Lee, Pat <pat@example.com>` and `pat@example.com (mom)`. */
function parseEmails(cell: string): string[] {
  const entries = cell
    .replace(/\([^()@]*\)|"[^"@]*"/g, '')
    .split(/[,;/\n]/)
    .map(collapseWhitespace)
    .filter((entry) => (cell.includes('<') ? entry.includes('@') : !noEmailPattern.test(entry)));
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

function getSkipReason(cells: RosterCells): string | null {
  const isAdult =
    parseBoolean(cells.isNonPlayer, 'Non-player') ||
    nonPlayerRolePattern.test(cells.role) ||
    adultTitlePattern.test(cells.firstName || cells.fullName);
  if (isAdult) return nonPlayerMessage;
  return inactiveStatusPattern.test(cells.status) ? `Marked ${quoteCell(cells.status)}` : null;
}

/** Throws a RowError for an invalid row. */
export function parsePlayer(cells: RosterCells, currentYear: number): RowOutcome<ParsedPlayer> {
  const skipReason = getSkipReason(cells);
  if (skipReason) return { skipReason };
  const { firstName, lastName, jersey } = parseName(cells);
  const values = {
    firstName,
    lastInitial: lastName.normalize('NFKC'),
    jersey: (cells.jersey || jersey).normalize('NFKC').replace(/\.0+$|^tb[ad]$/i, ''),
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
