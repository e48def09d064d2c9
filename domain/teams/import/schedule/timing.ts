/** One row's days and times. */
import { maxMinutesEarly, type EventFields } from '../../../../data/teams/schedule/eventFields';
import { daysBetween, shiftDay, timeAt } from '../../../time';
import { parseBoolean, quoteCell, RowError } from '../values';
import { parseDay } from './dates';
import {
  dayMinutes,
  parseArrivalMinutes,
  parseDurationMinutes,
  requireTimeCandidates,
} from './times';
import type { ScheduleCells } from './timingCells';
import type { TimingOptions } from './timingOptions';

type Timing = Pick<
  EventFields,
  'day' | 'lastDay' | 'allDay' | 'startTime' | 'endTime' | 'arriveMinutesEarly'
> & { hasStartTime: boolean; hasEndTime: boolean };

const untimedPattern = /^(tb[acd]|all ?day)?$/i;

function resolveTime(cell: string, { meridiemByHour }: TimingOptions): number {
  const [firstTime, eveningTime] = requireTimeCandidates(cell);
  if (eveningTime === undefined) return firstTime;
  const meridiem = meridiemByHour[Math.floor(firstTime / 60)];
  if (!meridiem) throw new RowError(`${quoteCell(cell)} could be AM or PM. Say which it is.`);
  return meridiem === 'AM' ? firstTime : eveningTime;
}

/** An unambiguous end on the same day decides an ambiguous start, as in `6:00–7:15 PM`. */
function resolveStart(startCell: string, sameDayEndCell: string, options: TimingOptions): number {
  const [endTime, otherEndTime] = sameDayEndCell ? requireTimeCandidates(sameDayEndCell) : [];
  if (endTime === undefined || otherEndTime !== undefined) return resolveTime(startCell, options);
  const [firstTime, eveningTime] = requireTimeCandidates(startCell);
  return eveningTime !== undefined && eveningTime < (endTime || dayMinutes)
    ? eveningTime
    : firstTime;
}

/** Returns minutes after the midnight that begins the event's first day. */
function resolveEnd(cell: string, start: number, extraDayCount: number, options: TimingOptions) {
  if (extraDayCount > 0) return extraDayCount * dayMinutes + resolveTime(cell, options);
  const candidates = requireTimeCandidates(cell);
  const end = candidates.find((time) => time > start);
  if (end !== undefined) return end;
  if (candidates.includes(0)) return dayMinutes;
  throw new RowError(`The end, ${quoteCell(cell)}, isn’t after the start.`);
}

/** `cells` have been through `separateTimingCells`. Throws a RowError for an invalid value. */
export function parseTiming(cells: ScheduleCells, options: TimingOptions): Timing {
  if (!cells.date) throw new RowError('The date is missing.');
  const day = parseDay(cells.date, options);
  const extraDayCount = cells.endDate ? daysBetween(day, parseDay(cells.endDate, options)) : 0;
  if (extraDayCount < 0) throw new RowError('The end date is before the start date.');
  const getLastDay = (dayOffset: number) => (dayOffset > 0 ? shiftDay(day, dayOffset) : '');

  const isAllDay = parseBoolean(cells.allDay, 'All day');
  if (isAllDay || untimedPattern.test(cells.startTime)) {
    const untimed = { allDay: true, startTime: '', endTime: '', arriveMinutesEarly: 0 };
    const hasStartTime = Boolean(isAllDay || cells.startTime);
    return { ...untimed, day, lastDay: getLastDay(extraDayCount), hasStartTime, hasEndTime: true };
  }

  const endCell = untimedPattern.test(cells.endTime) ? '' : cells.endTime;
  const start = resolveStart(cells.startTime, extraDayCount === 0 ? endCell : '', options);
  const duration = endCell ? 0 : parseDurationMinutes(cells.duration);
  const end = endCell
    ? resolveEnd(endCell, start, extraDayCount, options)
    : extraDayCount * dayMinutes + start + (duration || options.defaultDurationMinutes);
  return {
    day,
    lastDay: getLastDay(Math.floor(end / dayMinutes)),
    allDay: false,
    startTime: timeAt(start),
    endTime: timeAt(end % dayMinutes),
    arriveMinutesEarly: parseArrivalMinutes(cells.arrival, start, maxMinutesEarly),
    hasStartTime: true,
    hasEndTime: Boolean(endCell || duration),
  };
}
