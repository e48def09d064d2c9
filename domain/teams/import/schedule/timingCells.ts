/** Separates a row's dates and times, which files combine in one cell or spread over four. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ScheduleField } from '../../../../data/teams/import/columns';
import { dayIn, timeAt, timeIn } from '../../../time';
import { formatTimeOfDay } from '../../../timeLabels';
import { collapseWhitespace, containsDate } from '../values';
import { splitDateRange } from './dates';
import { dayMinutes, splitZoneSuffix } from './times';

export type ScheduleCells = Record<ScheduleField, string>;

const maxCellLength = 100;
// After a space the seconds are required, since `2027-03-09 09:00-10:00` is a range.
const isoInstantPattern =
  /^(\d{4}-\d\d-\d\d(?:T[\d:.]+| \d\d:\d\d:[\d.]+)) ?(Z|[+-]\d\d(?::?\d\d)?)$/;
// Databases and spreadsheets export a date as its midnight, and a time on the day of their epoch.
const midnightSuffixPattern = /[ T](0?0:00(:00(\.0+)?)?|12:00:00 ?AM)$/i;
const epochPrefixPattern = /^(1899-12-3[01]|12\/3[01]\/1899)[ T]/;
// A time cell that has lost its format holds a fraction of a day, after any serial date.
const serialTimePattern = /^(?:0|([45]\d{4}))(\.\d+)$/;
const timeStartPattern = /(,? (at|@) |,? |T)(?=\d{1,2}(:\d\d|( ?[-–] ?[\d:]{1,5})? ?[ap]\.?m?\b))/i;

function splitDateTime(cell: string, defaultPart: 'date' | 'time', timeZone: string) {
  if (!cell) return { date: '', time: '', zoneName: '' };
  const { text, zoneName } = splitZoneSuffix(collapseWhitespace(cell.slice(0, maxCellLength)));
  const [, serialDate = '', dayFraction] = serialTimePattern.exec(text) ?? [];
  if (dayFraction) {
    const minutes = Math.round(Number(dayFraction) * dayMinutes) % dayMinutes;
    return { date: serialDate, time: timeAt(minutes), zoneName };
  }
  const instant = isoInstantPattern.test(text) && parseISO(text.replace(isoInstantPattern, '$1$2'));
  if (instant && isValid(instant)) {
    const time = formatTimeOfDay(timeIn(instant, timeZone));
    return { date: dayIn(instant, timeZone), time, zoneName };
  }
  if (defaultPart === 'time' && !containsDate(text)) return { date: '', time: text, zoneName };
  const match = timeStartPattern.exec(text);
  if (!match) return { date: text, time: '', zoneName };
  const time = text.slice(match.index + match[0].length);
  return { date: text.slice(0, match.index), time, zoneName };
}

/** Beside a time column, a date at midnight UTC is a calendar date and not an instant. */
function removeMidnight(dateCell: string, timeCell: string): string {
  const text = timeCell ? dateCell.replace(/(T00:00:00[.0]*)Z$/, '$1') : dateCell;
  return text.replace(midnightSuffixPattern, '');
}

const removeEpoch = (timeCell: string): string => timeCell.replace(epochPrefixPattern, '');

/** Returns `cells` with exactly one value in each of `date`, `startTime`, `endDate` and `endTime`. */
export function separateTimingCells(
  cells: ScheduleCells,
  timeZone: string,
  headerZoneName: string,
): ScheduleCells {
  const dateCell = splitDateTime(removeMidnight(cells.date, cells.startTime), 'date', timeZone);
  const startCell = splitDateTime(removeEpoch(cells.startTime), 'time', timeZone);
  const endDateCell = splitDateTime(cells.endDate, 'date', timeZone);
  const endCell = splitDateTime(removeEpoch(cells.endTime), 'time', timeZone);

  const [date, rangeEndDate] = splitDateRange(startCell.date || dateCell.date);
  const timeText = (startCell.time || dateCell.time).replace(/^all-day$/i, 'All day');
  const [startTime = '', ...rangeEnd] = timeText.split(/ ?[-–—] ?| to /i);
  return {
    ...cells,
    date,
    startTime: /\d$/.test(startTime) ? `${startTime} ${cells.meridiem}`.trim() : startTime,
    endDate: endCell.date || endDateCell.date || rangeEndDate,
    endTime: endCell.time || endDateCell.time || rangeEnd.join('-'),
    timeZone: startCell.zoneName || dateCell.zoneName || cells.timeZone || headerZoneName,
  };
}
