/** File-wide decisions about dates and times, each with the question that exposes it. */
import type { ImportQuestion, PreviewOptions } from '../../../../data/teams/import/preview';
import { unique } from '../../../lists';
import { applyAnswer, toOptions } from '../questions';
import { quoteCell } from '../values';
import { parseDateParts, type DateOptions, type DateOrder } from './dates';
import { noonMinutes, parseTimeCandidates } from './times';
import type { ScheduleCells } from './timingCells';

type Meridiem = 'AM' | 'PM';

export interface TimingOptions extends DateOptions {
  /** For times without AM or PM, by hour from 0 (12 o'clock) to 11. Null when unanswered. */
  meridiemByHour: (Meridiem | null)[];
  defaultDurationMinutes: number;
}

// prettier-ignore
const daytimeMeridiems: (Meridiem | null)[] =
  ['PM', 'PM', 'PM', 'PM', 'PM', 'PM', null, null, null, 'AM', 'AM', 'AM'];
// prettier-ignore
const twentyFourHourMeridiems: (Meridiem | null)[] =
  ['PM', null, null, null, null, null, null, null, 'AM', 'AM', 'AM', 'AM'];
const earliestUsualHour = 7;

function resolveDateOrder(dates: string[], { answers }: PreviewOptions) {
  const numericDates = dates.flatMap((text) => {
    const parts = parseDateParts(text, 'monthFirst');
    return parts?.dependsOnOrder ? { text, first: parts.month, second: parts.day } : [];
  });
  const hasMonthFirst = numericDates.some(({ first, second }) => first <= 12 && second > 12);
  const hasDayFirst = numericDates.some(({ first, second }) => first > 12 && second <= 12);
  const detectedOrder: DateOrder = hasDayFirst && !hasMonthFirst ? 'dayFirst' : 'monthFirst';
  const ambiguous = numericDates.find(
    ({ first, second }) => first <= 12 && second <= 12 && first !== second,
  );
  if (!ambiguous || (hasMonthFirst && !hasDayFirst)) {
    return { dateOrder: detectedOrder, questions: [] };
  }
  const question = applyAnswer(
    {
      id: 'dateOrder',
      prompt: `In dates like ${quoteCell(ambiguous.text)}, which comes first?`,
      options: [
        { value: 'monthFirst', label: 'The month' },
        { value: 'dayFirst', label: 'The day' },
      ],
      answer: detectedOrder,
    },
    answers,
  );
  return { dateOrder: question.answer as DateOrder, questions: [question] };
}

/** A season starts after the longest run of months without events. `months` is sorted. */
function findSeasonBounds(months: number[]) {
  const gaps = months.map((month, index) => (month - (months.at(index - 1) ?? 0) + 12) % 12);
  const startIndex = gaps.indexOf(Math.max(...gaps));
  return { firstMonth: months[startIndex] ?? 1, lastMonth: months.at(startIndex - 1) ?? 12 };
}

function resolveSeasonStart(dates: string[], dateOrder: DateOrder, options: PreviewOptions) {
  const months = dates.flatMap((text) => {
    const parts = parseDateParts(text, dateOrder);
    return parts?.year === null && parts.month <= 12 ? parts.month : [];
  });
  const { firstMonth, lastMonth } = findSeasonBounds(unique(months).sort((a, b) => a - b));
  const [currentYear = 0, currentMonth = 0] = options.today.split('-').map(Number);
  // Preselects the earliest season that has not ended.
  const endYear = lastMonth < currentMonth ? currentYear + 1 : currentYear;
  const startYear = firstMonth > lastMonth ? endYear - 1 : endYear;
  const question = applyAnswer(
    {
      id: 'year',
      prompt: 'Some dates have no year. In which year do they start?',
      options: toOptions([startYear - 1, startYear, startYear + 1].map(String)),
      answer: String(startYear),
    },
    options.answers,
  );
  return {
    seasonStart: { year: Number(question.answer), month: firstMonth },
    questions: months.length > 0 ? [question] : [],
  };
}

function isTwentyFourHourClock(times: string[]): boolean {
  if (times.some((time) => /\d ?[ap]/i.test(time))) return false;
  return times.some((time) => (parseTimeCandidates(time)[0] ?? 0) >= noonMinutes + 60);
}

/** Returns one time for each hour, from 0 to 11, that has no AM or PM and that its row does not decide. */
function collectAmbiguousTimes(rows: ScheduleCells[]): Map<number, string> {
  const times = rows.flatMap(({ date, endDate, startTime, endTime }) => {
    if (endDate && endDate !== date) return [startTime, endTime];
    return parseTimeCandidates(endTime).length === 1 ? [] : [startTime];
  });
  const sampleByHour = new Map<number, string>();
  for (const time of unique(times)) {
    const [morningTime = 0, eveningTime] = parseTimeCandidates(time);
    if (eveningTime !== undefined) sampleByHour.set(Math.floor(morningTime / 60), time);
  }
  return sampleByHour;
}

/** No sign is enough by itself: typed sheets mix `5:30` with `13:00`, and spreadsheets pad hours. */
function preselectMeridiem(sample: string, hour: number, isTwentyFourHour: boolean) {
  const morningSigns = [isTwentyFourHour, sample.startsWith('0'), hour >= earliestUsualHour];
  return morningSigns.filter(Boolean).length >= 2 ? 'AM' : null;
}

function resolveMeridiems(
  rows: ScheduleCells[],
  isTwentyFourHour: boolean,
  { answers }: PreviewOptions,
) {
  const sampleByHour = collectAmbiguousTimes(rows);
  const meridiemByHour = [...(isTwentyFourHour ? twentyFourHourMeridiems : daytimeMeridiems)];
  const questions: ImportQuestion[] = [];
  for (const [hour, sample] of sampleByHour) {
    // An XLSX cell that shows 5:30 AM is read as `05:30`, like one typed as `5:30`.
    const isPaddedAfternoon = meridiemByHour[hour] === 'PM' && sample.startsWith('0');
    if (meridiemByHour[hour] && !isPaddedAfternoon) continue;
    const question = applyAnswer(
      {
        id: `hour-${hour}`,
        prompt: `Are times like ${quoteCell(sample)} AM or PM?`,
        options: toOptions(['AM', 'PM']),
        answer: meridiemByHour[hour] ?? preselectMeridiem(sample, hour, isTwentyFourHour),
      },
      answers,
    );
    meridiemByHour[hour] = question.answer as Meridiem | null;
    questions.push(question);
  }
  const assumptions =
    !isTwentyFourHour && sampleByHour.size > questions.length
      ? ['Times without AM or PM are read as daytime, from 9:00 AM to 5:59 PM.']
      : [];
  return { meridiemByHour, questions, assumptions };
}

function resolveDefaultDuration(rows: ScheduleCells[], { answers }: PreviewOptions) {
  const question = applyAnswer(
    {
      id: 'duration',
      prompt: 'How long are the events that have no end time?',
      options: [
        { value: '60', label: '1 hour' },
        { value: '90', label: '1½ hours' },
        { value: '120', label: '2 hours' },
      ],
      answer: '60',
    },
    answers,
  );
  const isNeeded = rows.some(
    ({ startTime, endTime, duration }) =>
      parseTimeCandidates(startTime).length > 0 &&
      parseTimeCandidates(endTime).length === 0 &&
      !/[1-9]/.test(duration),
  );
  return { minutes: Number(question.answer), questions: isNeeded ? [question] : [] };
}

/** Formats are detected from `allRows`. Only `teamRows` raise questions about times. */
export function resolveTimingOptions(
  allRows: ScheduleCells[],
  teamRows: ScheduleCells[],
  options: PreviewOptions,
) {
  const times = unique(allRows.flatMap(({ startTime, endTime }) => [startTime, endTime]));
  const dates = unique(allRows.flatMap(({ date, endDate }) => [date, endDate]));
  const order = resolveDateOrder(dates, options);
  const season = resolveSeasonStart(dates, order.dateOrder, options);
  const meridiems = resolveMeridiems(teamRows, isTwentyFourHourClock(times), options);
  const duration = resolveDefaultDuration(teamRows, options);
  const timingOptions: TimingOptions = {
    dateOrder: order.dateOrder,
    seasonStart: season.seasonStart,
    meridiemByHour: meridiems.meridiemByHour,
    defaultDurationMinutes: duration.minutes,
  };
  return {
    timingOptions,
    questions: [order, season, meridiems, duration].flatMap(({ questions }) => questions),
    assumptions: meridiems.assumptions,
  };
}
