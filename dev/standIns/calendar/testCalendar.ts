import { createStore } from 'zustand/vanilla';
import type { PhoneCalendar, SavedPhoneEntry } from '../../../data/calendar/phoneCalendar';

/** A phone's calendar, in memory, for where there is none. */
export function createTestCalendar(wholeDays: PhoneCalendar['wholeDays']) {
  const store = createStore(() => ({ denied: false, entries: [] as SavedPhoneEntry[] }));
  let added = 0;

  const access = async () => (store.getState().denied ? ('denied' as const) : ('granted' as const));
  const change = async (edit: (entries: SavedPhoneEntry[]) => SavedPhoneEntry[]) =>
    store.setState(({ entries }) => ({ entries: edit(entries) }));

  const phoneCalendar: PhoneCalendar = {
    wholeDays,
    access,
    requestAccess: access,
    open: async () => 'pinnie',
    entries: async () => store.getState().entries,
    add: (_, entry) => change((all) => [...all, { ...entry, id: String(++added) }]),
    update: (id, entry) =>
      change((all) => all.map((one) => (one.id === id ? { ...entry, id } : one))),
    remove: (id) => change((all) => all.filter((one) => one.id !== id)),
    discard: () => change(() => []),
  };
  return { store, phoneCalendar };
}
