/** Syncs calendar items to the phone. The phone's entries are the only state, so storage loss is harmless. */
import { parseISO } from 'date-fns/parseISO';
import type { CalendarItem } from '../../data/calendar/items';
import type { PhoneCalendar, PhoneEntry, SavedPhoneEntry } from '../../data/calendar/phoneCalendar';
import { grouped } from '../lists';
import { dayMs, later, shiftDay, type Span } from '../time';
import type { ChildNames } from './clashes';
import { describeItem, findItemLink } from './describe';

/** iOS searches at most four years. */
const searchRadiusMs = 700 * dayMs;

const getSearchSpan = (now: Date): Span => ({
  start: later(now, -searchRadiusMs),
  end: later(now, searchRadiusMs),
});

function buildPhoneEntry(
  item: CalendarItem,
  names: ChildNames,
  allDayZone: PhoneCalendar['allDayZone'],
): PhoneEntry {
  const { days, start, end, timeZone } = item;
  const content = { ...describeItem(item, names), location: item.place, allDay: days !== null };
  if (!days) return { ...content, start, end, timeZone };
  if (allDayZone === 'local') {
    return { ...content, start: parseISO(days.first), end: parseISO(`${days.last}T23:59:59`) };
  }
  const exclusiveEnd = new Date(shiftDay(days.last, 1));
  return { ...content, start: new Date(days.first), end: exclusiveEnd, timeZone: 'UTC' };
}

const serializeEntry = ({ title, location, notes, start, end }: PhoneEntry) =>
  JSON.stringify([title, location, notes, start, end]);

/** Leaves exactly one of `copies`, equal to `expected`. */
async function saveEntry(
  phone: PhoneCalendar,
  calendarId: string,
  expected: PhoneEntry,
  copies: SavedPhoneEntry[],
) {
  // iOS applies an update's dates before its `allDay`, so an entry that changes it is replaced.
  const reused = copies.find(({ allDay }) => allDay === expected.allDay);
  if (!reused) {
    await phone.addEntry(calendarId, expected);
  } else if (serializeEntry(reused) !== serializeEntry(expected)) {
    await phone.updateEntry(reused.id, expected);
  }
  for (const { id } of copies.filter((copy) => copy !== reused)) await phone.deleteEntry(id);
}

async function reconcileEntries(
  phone: PhoneCalendar,
  items: CalendarItem[],
  names: ChildNames,
  now: Date,
) {
  const calendarIds = await phone.listCalendarIds();
  const calendarId = calendarIds[0] ?? (await phone.createCalendar());
  const entries = await Promise.all(
    calendarIds.map((id) => phone.listEntries(id, getSearchSpan(now))),
  );
  const unmatchedByLink = grouped(entries.flat(), ({ notes }) => findItemLink(notes));
  // Entries without a link were created by the user.
  unmatchedByLink.delete(undefined);

  for (const item of items) {
    const expected = buildPhoneEntry(item, names, phone.allDayZone);
    const link = findItemLink(expected.notes);
    const copies = unmatchedByLink.get(link) ?? [];
    unmatchedByLink.delete(link);
    if (item.status === 'cancelled') {
      for (const { id } of copies) await phone.deleteEntry(id);
    } else {
      await saveEntry(phone, calendarId, expected, copies);
    }
  }

  // Past entries stay as history.
  const obsolete = [...unmatchedByLink.values()].flat().filter(({ end }) => end > now);
  for (const { id } of obsolete) await phone.deleteEntry(id);
}

/** Deletes the calendar, or only the synced entries if the user has added others to it. */
async function clearCalendar(phone: PhoneCalendar, calendarId: string, now: Date) {
  const entries = await phone.listEntries(calendarId, getSearchSpan(now));
  const synced = entries.filter(({ notes }) => findItemLink(notes));
  if (synced.length === entries.length) return phone.deleteCalendar(calendarId);
  for (const { id } of synced) await phone.deleteEntry(id);
}

let queue: Promise<unknown> = Promise.resolve();

/** Runs tasks one at a time. Two concurrent syncs would both add the same entries. */
function enqueueTask(task: () => Promise<void>): Promise<void> {
  const result = queue.then(task);
  queue = result.catch(() => undefined);
  return result;
}

export const syncCalendar = (...args: Parameters<typeof reconcileEntries>) =>
  enqueueTask(() => reconcileEntries(...args));

export const discardCalendar = (phone: PhoneCalendar, now: Date) =>
  enqueueTask(async () => {
    if ((await phone.getAccess()) !== 'granted') return;
    for (const id of await phone.listCalendarIds()) await clearCalendar(phone, id, now);
  });
