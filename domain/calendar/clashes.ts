import type { AgendaEntry, DayEntry } from '../../data/calendar/items';
import { grouped, unique } from '../lists';
import { dayIn, overlaps, type Span } from '../time';
import { folded, listed } from '../words';

export type ChildNames = Record<string, string>;

const takesTime = ({ item }: DayEntry) => item.status !== 'cancelled' && !item.milestone;

const namesOf = (ids: string[], names: ChildNames) => ids.flatMap((id) => names[id] ?? []);

function having(ids: string[], names: ChildNames, title: string) {
  return `${listed(namesOf(ids, names))} ${ids.length === 1 ? 'has' : 'have'} ${title}`;
}

const samePlace = (a: string, b: string) =>
  folded(a).replace(/\W/g, '') === folded(b).replace(/\W/g, '');

interface Plan {
  childIds: string[];
  /** Null for the whole day. */
  hours: Span | null;
  place: string;
}

/** How another entry of the same day gets in a plan's way, if it does. */
function clashWith(plan: Plan, other: DayEntry, names: ChildNames): string | null {
  const { childIds, title, place } = other.item;
  if (!takesTime(other) || plan.childIds.length === 0 || childIds.length === 0) return null;
  if (plan.hours && other.hours && !overlaps(plan.hours, other.hours)) return null;

  const inBoth = childIds.filter((id) => plan.childIds.includes(id));
  const bothTimed = plan.hours && other.hours;
  const together = plan.place !== '' && samePlace(plan.place, place);
  // A game inside an all-day tournament at the same ground is not a clash.
  if (inBoth.length > 0 && (bothTimed || !together)) {
    return `${having(inBoth, names, title)} ${bothTimed ? 'at the same time' : 'that day'}`;
  }
  return bothTimed && !together ? `${having(childIds, names, title)} somewhere else then` : null;
}

/** Marks where a child is in two places, and where siblings overlap at different places. */
export function withClashes(entries: DayEntry[], names: ChildNames): AgendaEntry[] {
  const byDay = grouped(entries, ({ day }) => day);
  return entries.map((entry) => {
    const plan = { ...entry.item, hours: entry.hours };
    const others = takesTime(entry)
      ? (byDay.get(entry.day) ?? []).filter((other) => other !== entry)
      : [];
    return {
      ...entry,
      childNames: namesOf(entry.item.childIds, names),
      clashes: unique(others.flatMap((other) => clashWith(plan, other, names) ?? [])),
    };
  });
}

/** What a slot would clash with if these children took it. Their own clashes come first. */
export function clashOfSlot(
  slot: Plan & { hours: Span },
  entries: DayEntry[],
  names: ChildNames,
): string | null {
  const isTheirs = ({ item }: DayEntry) => item.childIds.some((id) => slot.childIds.includes(id));
  return (
    entries
      .filter(({ day, hours, item }) =>
        hours ? overlaps(hours, slot.hours) : day === dayIn(slot.hours.start, item.timeZone),
      )
      .sort((a, b) => Number(isTheirs(b)) - Number(isTheirs(a)))
      .map((other) => clashWith(slot, other, names))
      .find(Boolean) ?? null
  );
}
