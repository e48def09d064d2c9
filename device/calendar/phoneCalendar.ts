import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import type {
  CalendarAccess,
  PhoneCalendar,
  PhoneEntry,
  SavedPhoneEntry,
} from '../../data/calendar/phoneCalendar';
import type { Span } from '../../domain/time';
import { brand } from '../../theme';

const title = 'Pinnie';

function toAccess({ granted, canAskAgain }: Calendar.PermissionResponse): CalendarAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

const listAllCalendars = () => Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);

/** Android keeps the calendar in an account of Pinnie's own. On iOS only the title identifies it. */
const isOwnCalendar = (calendar: Calendar.Calendar) =>
  Platform.OS === 'android'
    ? calendar.source.name === title
    : calendar.title === title && calendar.allowsModifications;

/** iOS hides local calendars while iCloud is on, and other accounts may refuse a new calendar. */
async function findWritableSourceId() {
  // Reminders has its own source named iCloud, so this one is found through an event calendar.
  const iCloudCalendar = (await listAllCalendars()).find(
    ({ source }) => source.type === Calendar.SourceType.CALDAV && source.name === 'iCloud',
  );
  const source =
    iCloudCalendar?.source ??
    (await Calendar.getSourcesAsync()).find(({ type }) => type === Calendar.SourceType.LOCAL) ??
    (await Calendar.getDefaultCalendarAsync()).source;
  return source.id;
}

async function getAccountFields(): Promise<Partial<Calendar.Calendar>> {
  if (Platform.OS === 'ios') return { sourceId: await findWritableSourceId() };
  return {
    source: { isLocalAccount: true, name: title, type: Calendar.SourceType.LOCAL },
    name: title,
    ownerAccount: title,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  };
}

/** On Android, `getEventsAsync` returns nothing for a calendar that the user has hidden. */
async function listEvents(calendarId: string, { start, end }: Span): Promise<Calendar.Event[]> {
  const calendar = (await listAllCalendars()).find(({ id }) => id === calendarId);
  if (calendar?.isVisible !== false) return Calendar.getEventsAsync([calendarId], start, end);

  await Calendar.updateCalendarAsync(calendarId, { isVisible: true });
  try {
    return await Calendar.getEventsAsync([calendarId], start, end);
  } finally {
    await Calendar.updateCalendarAsync(calendarId, { isVisible: false });
  }
}

const toEntry = (event: Calendar.Event): SavedPhoneEntry => ({
  id: event.id,
  title: event.title,
  location: event.location ?? '',
  notes: event.notes ?? '',
  allDay: event.allDay,
  start: new Date(event.startDate),
  end: new Date(event.endDate),
});

const toEvent = ({ start, end, ...fields }: PhoneEntry) => ({
  ...fields,
  startDate: start,
  endDate: end,
  // Android would default it to the phone's zone.
  endTimeZone: fields.timeZone,
});

export const phoneCalendar: PhoneCalendar = {
  allDayZone: Platform.OS === 'android' ? 'utc' : 'local',

  async getAccess() {
    if (!(await Calendar.isAvailableAsync())) return 'unavailable';
    return toAccess(await Calendar.getCalendarPermissionsAsync());
  },

  requestAccess: async () => toAccess(await Calendar.requestCalendarPermissionsAsync()),

  openSettings: () => Linking.openSettings(),

  listCalendarIds: async () => (await listAllCalendars()).filter(isOwnCalendar).map(({ id }) => id),

  createCalendar: async () =>
    Calendar.createCalendarAsync({
      title,
      color: brand.accent,
      entityType: Calendar.EntityTypes.EVENT,
      ...(await getAccountFields()),
    }),

  deleteCalendar: (calendarId) => Calendar.deleteCalendarAsync(calendarId),

  listEntries: async (calendarId, span) => (await listEvents(calendarId, span)).map(toEntry),

  addEntry: (calendarId, entry) => Calendar.createEventAsync(calendarId, toEvent(entry)),

  async updateEntry(entryId, entry) {
    // On both platforms, an update that omits `alarms` deletes the alerts that the user has set.
    const { alarms } = await Calendar.getEventAsync(entryId);
    await Calendar.updateEventAsync(entryId, { ...toEvent(entry), alarms: alarms ?? [] });
  },

  deleteEntry: (entryId) => Calendar.deleteEventAsync(entryId),
};
