import { createStore } from 'zustand/vanilla';
import type { PhoneCalendar, SavedPhoneEntry } from '../../../data/calendar/phoneCalendar';

/** An in-memory phone calendar. */
export function createTestCalendar(allDayZone: PhoneCalendar['allDayZone']) {
  const store = createStore(() => ({ denied: false, entries: [] as SavedPhoneEntry[] }));
  const calendarId = 'pinnie';
  let lastEntryId = 0;

  const getAccess: PhoneCalendar['getAccess'] = async () =>
    store.getState().denied ? 'denied' : 'granted';
  const updateEntries = async (update: (entries: SavedPhoneEntry[]) => SavedPhoneEntry[]) =>
    store.setState(({ entries }) => ({ entries: update(entries) }));

  const phoneCalendar: PhoneCalendar = {
    allDayZone,
    getAccess,
    requestAccess: getAccess,
    openSettings: async () => store.setState({ denied: false }),
    listCalendarIds: async () => [calendarId],
    createCalendar: async () => calendarId,
    deleteCalendar: () => updateEntries(() => []),
    listEntries: async () => store.getState().entries,
    addEntry: (_, entry) =>
      updateEntries((entries) => [...entries, { ...entry, id: String(++lastEntryId) }]),
    updateEntry: (id, entry) =>
      updateEntries((entries) =>
        entries.map((saved) => (saved.id === id ? { ...entry, id } : saved)),
      ),
    deleteEntry: (id) => updateEntries((entries) => entries.filter((saved) => saved.id !== id)),
  };
  return { store, phoneCalendar };
}
