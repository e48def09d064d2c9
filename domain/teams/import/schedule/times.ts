/** Times of day and lengths, as minutes. */
import { timeZoneLabels } from '../../../../data/timeZones';
import { folded } from '../../../words';
import { quoteCell, RowError } from '../values';

export const noonMinutes = 12 * 60;
export const dayMinutes = 24 * 60;

const timePattern = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?::[0-5]\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?)?$/;
const namedTimes = new Map([
  ['noon', noonMinutes],
  ['12 noon', noonMinutes],
  ['midnight', 0],
]);

/**
 * Returns each time that `cell` can mean, as minutes after midnight: `[AM, PM]` when it is
 * ambiguous, one value when it is not, and none when `cell` is not a time.
 */
export function parseTimeCandidates(cell: string): number[] {
  const text = folded(cell);
  const namedTime = namedTimes.get(text);
  if (namedTime !== undefined) return [namedTime];

  const match = timePattern.exec(text);
  if (!match) return [];
  const [, hourText = '', minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const morningTime = (hour % 12) * 60 + Number(minuteText);
  if (hour > 23 || (hour > 12 && meridiem === 'a')) return [];
  if (hour > 12 || meridiem === 'p') return [morningTime + noonMinutes];
  // A leading zero stays ambiguous: a spreadsheet pads a typed `6:00` that meant 6 PM.
  if (hour === 0 || meridiem === 'a') return [morningTime];
  return [morningTime, morningTime + noonMinutes];
}

export function requireTimeCandidates(cell: string): [number, ...number[]] {
  const [first, ...rest] = parseTimeCandidates(cell);
  if (first === undefined)
    throw new RowError(`${quoteCell(cell)} isn’t a time. Write it like 6:30 PM.`);
  return [first, ...rest];
}

/** Parses `1:15`, `75 min` or `1h 15m`. Returns null for anything else, a bare number included. */
function parseLengthWithUnit(text: string): number | null {
  const match =
    /^(\d{1,3}):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(?:([\d.]{1,5}) ?(?:h|hrs?|hours?)\.?)? ?(?:(\d{1,4}) ?(?:m|mins?|minutes?)\.?)?$/.exec(text);
  if (!match) return null;
  const minutes = Math.round(Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0));
  return Number.isFinite(minutes) ? minutes : null;
}

const maxBareHours = 8;
const maxDurationMinutes = 14 * dayMinutes;

/** A bare number up to `maxBareHours` is hours, since no event lasts that few minutes. */
export function parseDurationMinutes(cell: string): number {
  const text = folded(cell).replace(/^(\d),(\d\d?)(?!\d)/, '$1.$2');
  const bareNumber = Number(text);
  const minutes =
    parseLengthWithUnit(text) ?? Math.round(bareNumber * (bareNumber <= maxBareHours ? 60 : 1));
  if (minutes >= 0 && minutes <= maxDurationMinutes) return minutes;
  throw new RowError(`${quoteCell(cell)} isn’t a length. Write it like 1:30 or 90 min.`);
}

/** `cell` is a time of day, or a length before `startMinutes`. Returns minutes before the start. */
export function parseArrivalMinutes(
  cell: string,
  startMinutes: number,
  maxMinutes: number,
): number {
  const text = folded(cell).replace(/ (early|before|prior)$/, '');
  const offsets = Number.isInteger(Number(text))
    ? [Number(text)]
    : [...parseTimeCandidates(text).map((time) => startMinutes - time), parseLengthWithUnit(text)];
  const offset = offsets.find((value) => value !== null && value >= 0 && value <= maxMinutes);
  if (typeof offset === 'number') return offset;
  throw new RowError(
    `Arrival: ${quoteCell(cell)} isn’t a time or a number of minutes in the ${maxMinutes / 60} hours before the start.`,
  );
}

const zoneSuffixPattern =
  / \(?((?:[ecmp]|ak|h)[sd]?t|eastern|central|mountain|pacific|utc|gmt)\)?$/i;

/** Splits `6:00 PM CST` into `6:00 PM` and `CST`. */
export function splitZoneSuffix(cell: string): { text: string; zoneName: string } {
  const zoneName = zoneSuffixPattern.exec(cell)?.[1] ?? '';
  return { text: cell.replace(zoneSuffixPattern, ''), zoneName };
}

const zoneNamePatterns: Record<string, RegExp> = {
  'America/New_York': /^e[sd]?t$|eastern/,
  'America/Chicago': /^c[sd]?t$|central/,
  'America/Denver': /^m[sd]?t$|mountain/,
  'America/Phoenix': /^mst$|arizona/,
  'America/Los_Angeles': /^p[sd]?t$|pacific( |$)/,
  'America/Anchorage': /^ak[sd]?t$|alaska/,
  'Pacific/Honolulu': /^hs?t$|hawaii/,
};

/** Throws a RowError unless `zoneName` is empty or names `timeZone`. */
export function assertTeamZone(zoneName: string, timeZone: string): void {
  const name = folded(zoneName);
  if (!name || name === folded(timeZone) || zoneNamePatterns[timeZone]?.test(name)) return;
  const teamZone = timeZoneLabels[timeZone] ?? timeZone;
  throw new RowError(
    `This time is in ${quoteCell(zoneName)}. Write it in the team’s zone, ${teamZone}.`,
  );
}
