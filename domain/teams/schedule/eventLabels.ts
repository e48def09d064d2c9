/** An event's dates, times and changes, in words. */
import { eventKindLabels, sideLabels, type EventKind } from '../../../data/teams/schedule/records';
import { later, minuteMs } from '../../time';
import { formatDay, formatSpan, formatTime, formatWhen } from '../../timeLabels';
import { toEventFields, type EventDetails } from './wallClock';

export const canSpanDays = (kind: EventKind): boolean => kind === 'tournament' || kind === 'camp';

/** A game or practice without a time is waiting for one. */
export const getUntimedLabel = (kind: EventKind): string =>
  canSpanDays(kind) ? 'All day' : 'Time to be set';

export function formatEventDays(event: EventDetails): string {
  const { day, lastDay } = toEventFields(event);
  return (lastDay ? [day, lastDay] : [day]).map((one) => formatDay(one, 'short')).join(' – ');
}

export const formatEventTime = (event: EventDetails): string =>
  event.allDay ? getUntimedLabel(event.kind) : formatSpan(event, event.timeZone);

/** `Sat, Mar 13 at 9:00 AM`, or only the days where there is no time. */
export const formatEventStart = (event: EventDetails): string =>
  event.allDay ? formatEventDays(event) : formatWhen(event.start, event.timeZone);

export const formatArrival = (event: EventDetails): string =>
  event.allDay || event.arriveMinutesEarly === 0
    ? ''
    : formatTime(later(event.start, -event.arriveMinutesEarly * minuteMs), event.timeZone);

const fieldFormatters: Record<string, (event: EventDetails) => string> = {
  Type: ({ kind }) => eventKindLabels[kind],
  Name: ({ name }) => name,
  Date: formatEventDays,
  Time: formatEventTime,
  Place: ({ location }) => location,
  Opponent: ({ opponent }) => opponent,
  Side: ({ homeOrAway }) => (homeOrAway ? sideLabels[homeOrAway] : ''),
  Arrival: ({ arriveMinutesEarly: early }) => (early ? `${early} minutes early` : ''),
  Uniform: ({ uniform }) => uniform,
};

/** One sentence for each difference. Empty when nothing changed. */
export function describeChanges(before: EventDetails, after: EventDetails): string {
  const sentences = Object.entries(fieldFormatters).flatMap(([aspect, formatValue]) => {
    const [was, now] = [formatValue(before), formatValue(after)];
    if (was === now) return [];
    if (!now) return `${aspect} is no longer ${was}.`;
    return was ? `${aspect} is now ${now} (was ${was}).` : `${aspect} is now ${now}.`;
  });
  if (before.notes !== after.notes) sentences.push('The notes changed.');
  return sentences.join(' ');
}
