import type { AgendaEntry, DayEntry } from '../../data/calendar/items';
import { daysBetween } from '../time';
import { formatRelativeDay, formatSpan } from '../timeLabels';
import { listed } from '../words';

export const joinLabels = (labels: (string | undefined)[]): string =>
  labels.filter(Boolean).join(' · ');

function formatDayNumber({ day, item: { days } }: DayEntry): string | undefined {
  if (!days || days.first === days.last) return undefined;
  return `Day ${daysBetween(days.first, day) + 1} of ${daysBetween(days.first, days.last) + 1}`;
}

/** For example `Tomorrow · 9:00 AM – 3:00 PM · Day 2 of 5`. The day is omitted without `today`. */
export function formatEntryTime(entry: DayEntry, today?: string): string {
  return joinLabels([
    today && formatRelativeDay(entry.day, today),
    entry.hours ? formatSpan(entry.hours, entry.item.timeZone) : 'All day',
    formatDayNumber(entry),
  ]);
}

/** For example `Maya and Leo · Cedar Hawks`. */
export const formatEntryPeople = ({ childNames, item }: AgendaEntry): string =>
  joinLabels([listed(childNames), item.teamName]);
