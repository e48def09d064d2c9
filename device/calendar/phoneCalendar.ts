import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarAccess, PhoneCalendar, PhoneEntry } from '../../data/calendar/phoneCalendar';
import { brand } from '../../theme';

const title = 'Pinnie';

const accessFrom = ({ granted, canAskAgain }: Calendar.PermissionResponse): CalendarAccess =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied';

const ownCalendars = async () =>
  (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(
    (calendar) => calendar.title === title && calendar.allowsModifications,
  );

const whereToKeep = async (): Promise<Partial<Calendar.Calendar>> =>
  Platform.OS === 'ios'
    ? { sourceId: await writableSourceId() }
    : {
        source: { isLocalAccount: true, name: title, type: Calendar.SourceType.LOCAL },
        name: title,
        ownerAccount: title,
        accessLevel: Calendar.CalendarAccessLevel.OWNER,
        isVisible: true,
        isSynced: true,
      };

/** iOS hides local calendars while iCloud is on, and other accounts may refuse a new one. */
async function writableSourceId() {
  const sources = await Calendar.getSourcesAsync();
  const source =
    sources.find(({ type, name }) => type === Calendar.SourceType.CALDAV && name === 'iCloud') ??
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL) ??
    (await Calendar.getDefaultCalendarAsync()).source;
  return source.id;
}

const asEvent = ({ start, end, ...rest }: PhoneEntry) => ({
  ...rest,
  startDate: start,
  endDate: end,
});

export const phoneCalendar: PhoneCalendar = {
  wholeDays: Platform.OS === 'android' ? 'utc' : 'local',

  access: async () =>
    (await Calendar.isAvailableAsync())
      ? accessFrom(await Calendar.getCalendarPermissionsAsync())
      : 'unavailable',

  requestAccess: async () => accessFrom(await Calendar.requestCalendarPermissionsAsync()),

  async open() {
    const [existing] = await ownCalendars();
    if (existing) return existing.id;
    const look = { title, color: brand.accent, entityType: Calendar.EntityTypes.EVENT };
    return Calendar.createCalendarAsync({ ...look, ...(await whereToKeep()) });
  },

  entries: async (calendarId, from, to) =>
    (await Calendar.getEventsAsync([calendarId], from, to)).map((event) => ({
      id: event.id,
      title: event.title,
      location: event.location ?? '',
      notes: event.notes ?? '',
      allDay: event.allDay,
      start: new Date(event.startDate),
      end: new Date(event.endDate),
    })),

  add: (calendarId, entry) => Calendar.createEventAsync(calendarId, asEvent(entry)),
  update: (entryId, entry) => Calendar.updateEventAsync(entryId, asEvent(entry)),
  remove: (entryId) => Calendar.deleteEventAsync(entryId),

  async discard() {
    for (const { id } of await ownCalendars()) await Calendar.deleteCalendarAsync(id);
  },
};
