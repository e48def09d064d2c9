/** How an item reads in another calendar, which has none of Pinnie's context around it. */
import type { CalendarItem } from '../../data/calendar/items';
import { linkBase } from '../../data/links';
import { formatTimeOfDay } from '../timeLabels';
import { listed } from '../words';
import type { ChildNames } from './clashes';

const linkPrefix = 'Open in Pinnie: ';

export function describeItem(item: CalendarItem, names: ChildNames) {
  const who = listed(item.childIds.flatMap((id) => names[id] ?? [])) || item.teamName;
  const { dailyHours: hours } = item;
  return {
    title: [who && `${who}:`, item.title, item.status === 'requested' && '(requested)']
      .filter(Boolean)
      .join(' '),
    notes: [
      item.teamName,
      hours && `${formatTimeOfDay(hours.from)} to ${formatTimeOfDay(hours.to)} each day`,
      ...item.notes,
      linkPrefix + linkBase + item.path,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

/** Returns the link that `describeItem` put in `notes`, or undefined for a user's own entry. */
export const findItemLink = (notes: string): string | undefined =>
  [...notes.matchAll(new RegExp(`${linkPrefix}(\\S+)`, 'g'))].at(-1)?.[1];
