import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { range } from '../../../lists';
import { weekdayOf } from '../../../time';
import { formatDay, weekdayNames } from '../../../timeLabels';
import { folded } from '../../../words';
import { convertSerialDate, quoteCell, RowError } from '../values';

export type DateOrder = 'monthFirst' | 'dayFirst';

interface DateParts {
  year: number | null;
  /** 1 to 12 when valid. */
  month: number;
  day: number;
  /** 0 is Sunday. Null when the cell names no weekday. */
  weekday: number | null;
  /** True for forms like `3/9`, where `month` and `day` depend on the DateOrder. */
  dependsOnOrder: boolean;
}

export interface DateOptions {
  dateOrder: DateOrder;
  /** A date without a year falls in the 12 months that begin with this one. */
  seasonStart: { year: number; month: number };
}

const maxDateLength = 60;
const weekdayPattern = /\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*/;
const monthNames = range(12).map((index) => format(new Date(2000, index), 'MMMM'));

/** `token` is lower case, and at least the first three letters of a month. Returns 1 to 12. */
function parseMonthName(token: string): number | null {
  const index = monthNames.findIndex((name) => name.toLowerCase().startsWith(token));
  return token.length >= 3 && index >= 0 ? index + 1 : null;
}

/** Returns the `[year, month, day]` tokens of `text`. The year is undefined when absent. */
function orderTokens(text: string, dateOrder: DateOrder) {
  const compactIso = /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  const [first = '', second = '', third, ...extra] =
    compactIso?.slice(1) ?? text.match(/[a-z]+|\d+/g) ?? [];
  if (extra.length > 0) return null;
  if (/^\d{4}$/.test(first)) return { tokens: [first, second, third], dependsOnOrder: false };
  if (/[a-z]/.test(first)) return { tokens: [third, first, second], dependsOnOrder: false };
  if (/[a-z]/.test(second)) return { tokens: [third, second, first], dependsOnOrder: false };
  const tokens = dateOrder === 'dayFirst' ? [third, second, first] : [third, first, second];
  return { tokens, dependsOnOrder: true };
}

/** Returns null when `cell` does not have the shape of a date. The parts may be out of range. */
export function parseDateParts(cell: string, dateOrder: DateOrder): DateParts | null {
  if (cell.length > maxDateLength) return null;
  const text = folded(convertSerialDate(cell)).replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const ordered = orderTokens(text.replace(weekdayPattern, '').trim(), dateOrder);
  if (!ordered) return null;

  const [year, monthToken = '', day = ''] = ordered.tokens;
  const month = /^\d{1,2}$/.test(monthToken) ? Number(monthToken) : parseMonthName(monthToken);
  if (month === null || !/^\d{1,2}$/.test(day)) return null;
  if (year && !/^(\d\d){1,2}$/.test(year)) return null;

  const weekday = weekdayPattern.exec(text)?.[1];
  return {
    year: year ? Number(year.padStart(4, '20')) : null,
    month,
    day: Number(day),
    weekday: weekday ? weekdayNames.findIndex((name) => folded(name).startsWith(weekday)) : null,
    dependsOnOrder: ordered.dependsOnOrder,
  };
}

const toIsoDay = (year: number, month: number, day: number): string =>
  new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

/** Returns `YYYY-MM-DD`, or throws a RowError. */
export function parseDay(cell: string, { dateOrder, seasonStart }: DateOptions): string {
  const parts = parseDateParts(cell, dateOrder);
  if (!parts) throw new RowError(`${quoteCell(cell)} isn’t a date. Write it like Mar 9, 2027.`);

  const { month, day, weekday } = parts;
  const year = parts.year ?? seasonStart.year + (month < seasonStart.month ? 1 : 0);
  if (month < 1 || month > 12) {
    throw new RowError(
      `${quoteCell(cell)} isn’t a date: there is no month ${month}. Put the month and day in the same order on every line.`,
    );
  }
  if (!isExists(year, month - 1, day)) {
    const monthName = monthNames[month - 1];
    throw new RowError(
      `${quoteCell(cell)} isn’t a date: there is no ${monthName} ${day} in ${year}.`,
    );
  }

  const isoDay = toIsoDay(year, month, day);
  if (weekday !== null && weekday !== weekdayOf(isoDay)) {
    const actual = `${formatDay(isoDay, 'withYear')} is a ${weekdayNames[weekdayOf(isoDay)]}`;
    throw new RowError(`${quoteCell(cell)} doesn’t agree with the calendar: ${actual}.`);
  }
  return isoDay;
}

/** Splits `Jul 12-16, 2027` or `7/12 - 7/16` into two dates. The second is empty for a single date. */
export function splitDateRange(cell: string): [first: string, last: string] {
  const sameMonth = /^([a-z]+\.? |\d{1,2}\/)(\d{1,2}) ?[-–] ?(\d{1,2})(,? \d{4})?$/i.exec(cell);
  if (sameMonth) {
    const [, month, firstDay, lastDay, year = ''] = sameMonth;
    if (!weekdayPattern.test(folded(cell))) {
      return [`${month}${firstDay}${year}`, `${month}${lastDay}${year}`];
    }
  }
  // A hyphen separates a range only when nothing else does, since ISO dates contain hyphens.
  const separator = / - |[–—]| to | through /i.exec(cell)?.[0] ?? '-';
  const [first = '', last = '', ...extra] = cell.split(separator);
  const firstParts = parseDateParts(first, 'monthFirst');
  const lastParts = parseDateParts(last, 'monthFirst');
  if (!firstParts || !lastParts || extra.length > 0) return [cell, ''];
  const sharedYear = firstParts.year === null ? (lastParts.year ?? '') : '';
  return [`${first.trim()} ${sharedYear}`.trim(), last.trim()];
}
