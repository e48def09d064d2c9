/** Brings the phone's Pinnie calendar in line with the items. All it knows, it reads from there. */
import { parseISO } from 'date-fns/parseISO';
import type { CalendarItem } from '../../data/calendar/items';
import type { PhoneCalendar, PhoneEntry } from '../../data/calendar/phoneCalendar';
import { grouped } from '../lists';
import { dayMs, later, shiftDay } from '../time';
import type { ChildNames } from './clashes';
import { describe, linkIn } from './describe';

/** Further than anything is planned, in both directions; iOS searches at most four years. */
const searchMs = 700 * dayMs;

function phoneEntryOf(
  item: CalendarItem,
  names: ChildNames,
  wholeDays: PhoneCalendar['wholeDays'],
): PhoneEntry {
  const { days, start, end, timeZone } = item;
  const content = { ...describe(item, names), location: item.place, allDay: days !== null };
  if (!days) return { ...content, start, end, timeZone };
  return wholeDays === 'utc'
    ? {
        ...content,
        start: new Date(days.first),
        end: new Date(shiftDay(days.last, 1)),
        timeZone: 'UTC',
      }
    : { ...content, start: parseISO(days.first), end: parseISO(`${days.last}T23:59:59`) };
}

const fingerprint = ({ title, location, notes, allDay, start, end }: PhoneEntry) =>
  JSON.stringify([title, location, notes, allDay, start, end]);

async function reconcile(
  phone: PhoneCalendar,
  items: CalendarItem[],
  names: ChildNames,
  now: Date,
) {
  const calendarId = await phone.open();
  const saved = await phone.entries(calendarId, later(now, -searchMs), later(now, searchMs));
  const byLink = grouped(saved, ({ notes }) => linkIn(notes));
  byLink.delete(undefined);

  for (const item of items) {
    const wanted = phoneEntryOf(item, names, phone.wholeDays);
    const copies = byLink.get(linkIn(wanted.notes)) ?? [];
    byLink.delete(linkIn(wanted.notes));
    if (item.status !== 'cancelled') {
      const kept = copies.shift();
      if (!kept) await phone.add(calendarId, wanted);
      else if (fingerprint(kept) !== fingerprint(wanted)) await phone.update(kept.id, wanted);
    }
    for (const extra of copies) await phone.remove(extra.id);
  }
  // What is over stays as history. What lies ahead and is no longer an item has been called off.
  for (const left of [...byLink.values()].flat()) if (left.end > now) await phone.remove(left.id);
}

let queue: Promise<unknown> = Promise.resolve();

/** Two runs at once would each add what the other is adding, so they take turns. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = queue.then(work);
  queue = turn.catch(() => undefined);
  return turn;
}

export const syncCalendar = (...given: Parameters<typeof reconcile>) =>
  inTurn(() => reconcile(...given));

export const discardCalendar = (phone: PhoneCalendar) =>
  inTurn(async () => {
    if ((await phone.access()) === 'granted') await phone.discard();
  });
