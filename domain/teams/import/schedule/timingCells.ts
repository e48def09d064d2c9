/** Separates a row's dates and times, which files combine in one cell or spread over four. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ScheduleField } from '../../../../data/teams/import/columns';
import { dayIn, timeIn } from '../../../time';
import { formatTimeOfDay } from '../../../timeLabels';
import { collapseWhitespace, containsDate } from '../values';
import { splitDateRange } from './dates';
import { splitZoneSuffix } from './times';

export type ScheduleCells = Record<ScheduleField, string>;

const maxCellLength = 100;
const isoInstantPattern = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const timeStartPattern = /(,? (at|@) |,? |T)(?=\d{1,2}(:\d\d|( ?[-–] ?[\d:]{1,5})? ?[ap]\.?m?\b))/i;

function splitDateTime(cell: string, defaultPart: 'date' | 'time', timeZone: string) {
  const { text, zoneName } = splitZoneSuffix(collapseWhitespace(cell.slice(0, maxCellLength)));
  if (isoInstantPattern.test(text) && isValid(parseISO(text))) {
    const instant = parseISO(text);
    const time = formatTimeOfDay(timeIn(instant, timeZone));
    return { date: dayIn(instant, timeZone), time, zoneName };
  }
  if (defaultPart === 'time' && !containsDate(text)) return { date: '', time: text, zoneName };
  const match = timeStartPattern.exec(text);
  if (!match) return { date: text, time: '', zoneName };
  const time = text.slice(match.index + match[0].length);
  return { date: text.slice(0, match.index), time, zoneName };
}

/** Returns `cells` with exactly one value in each of `date`, `startTime`, `endDate` and `endTime`. */
export function separateTimingCells(
  cells: ScheduleCells,
  timeZone: string,
  headerZoneName: string,
): ScheduleCells {
  const dateCell = splitDateTime(cells.date, 'date', timeZone);
  const startCell = splitDateTime(cells.startTime, 'time', timeZone);
  const endDateCell = splitDateTime(cells.endDate, 'date', timeZone);
  const endCell = splitDateTime(cells.endTime, 'time', timeZone);

  const [date, rangeEndDate] = splitDateRange(startCell.date || dateCell.date);
  const timeText = (startCell.time || dateCell.time).replace(/^all-day$/i, 'All day');
  const [startTime = '', ...rangeEnd] = timeText.split(/ ?[-–—] ?| to /i);
  return {
    ...cells,
    date,
    startTime,
    endDate: endCell.date || endDateCell.date || rangeEndDate,
    endTime: endCell.time || endDateCell.time || rangeEnd.join('-'),
    timeZone: startCell.zoneName || dateCell.zoneName || cells.timeZone || headerZoneName,
  };
}
