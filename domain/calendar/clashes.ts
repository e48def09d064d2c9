import type { AgendaEntry, CalendarItem, DayEntry } from '../../data/calendar/items';
import { grouped, unique } from '../lists';
import { dayIn, overlaps, type Span } from '../time';
import { folded, listed } from '../words';

export type ChildNames = Record<string, string>;

interface Activity extends Pick<CalendarItem, 'kind' | 'childIds' | 'place'> {
  /** Null for the whole day. */
  hours: Span | null;
}

const canClash = ({ item }: DayEntry) => item.status !== 'cancelled' && !item.milestone;

const getNames = (childIds: string[], names: ChildNames) =>
  childIds.flatMap((id) => names[id] ?? []);

function formatAttendance(childIds: string[], names: ChildNames, title: string) {
  return `${listed(getNames(childIds, names))} ${childIds.length === 1 ? 'has' : 'have'} ${title}`;
}

const splitWords = (place: string): string[] => folded(place).match(/[\p{L}\p{N}]+/gu) ?? [];

/** True if one name starts with the other's words, as in `Oak Park` and `Oak Park, Field 3`. */
function isSamePlace(firstPlace: string, secondPlace: string): boolean {
  const firstWords = splitWords(firstPlace);
  const secondWords = splitWords(secondPlace);
  const prefix = firstWords.slice(0, secondWords.length);
  return prefix.length > 0 && prefix.every((word, index) => word === secondWords[index]);
}

/** Returns how `other`, an entry on the same day, clashes with `activity`, or null. */
function describeClash(activity: Activity, other: DayEntry, names: ChildNames): string | null {
  const { kind, childIds, title, place } = other.item;
  if (!canClash(other) || activity.childIds.length === 0 || childIds.length === 0) return null;
  const sharedChildIds = childIds.filter((id) => activity.childIds.includes(id));
  const isColocated = isSamePlace(activity.place, place);

  if (!activity.hours || !other.hours) {
    // A game inside an all-day tournament at the same place is not a clash.
    if (sharedChildIds.length === 0 || isColocated) return null;
    return `${formatAttendance(sharedChildIds, names, title)} that day`;
  }
  if (!overlaps(activity.hours, other.hours)) return null;
  if (sharedChildIds.length === 0) {
    return isColocated ? null : `${formatAttendance(childIds, names, title)} somewhere else then`;
  }
  // A photographer is booked for the time and place of the game that they cover.
  if (isColocated && (kind === 'media' || activity.kind === 'media')) return null;
  return `${formatAttendance(sharedChildIds, names, title)} at the same time`;
}

/** Marks where a child is in two places, and where siblings overlap at different places. */
export function markClashes(entries: DayEntry[], names: ChildNames): AgendaEntry[] {
  const entriesByDay = grouped(entries, ({ day }) => day);
  return entries.map((entry) => {
    const activity = { ...entry.item, hours: entry.hours };
    const others = canClash(entry)
      ? (entriesByDay.get(entry.day) ?? []).filter((other) => other !== entry)
      : [];
    return {
      ...entry,
      childNames: getNames(entry.item.childIds, names),
      clashes: unique(others.flatMap((other) => describeClash(activity, other, names) ?? [])),
    };
  });
}

/** Returns a training slot's clash, if any. One of `slot.childIds` is reported before a sibling. */
export function findSlotClash(
  slot: { childIds: string[]; hours: Span; place: string },
  entries: DayEntry[],
  names: ChildNames,
): string | null {
  const sharesChild = ({ item }: DayEntry) =>
    item.childIds.some((id) => slot.childIds.includes(id));
  return (
    entries
      .filter(({ day, hours, item }) =>
        hours ? overlaps(hours, slot.hours) : day === dayIn(slot.hours.start, item.timeZone),
      )
      .sort((a, b) => Number(sharesChild(b)) - Number(sharesChild(a)))
      .map((other) => describeClash({ ...slot, kind: 'training' }, other, names))
      .find(Boolean) ?? null
  );
}
