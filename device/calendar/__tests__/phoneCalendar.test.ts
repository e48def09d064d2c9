import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { camp, game, itemsOf, names, now } from '../../../domain/calendar/__tests__/samples';
import { discardCalendar, syncCalendar } from '../../../domain/calendar/sync';
import { phoneCalendar } from '../phoneCalendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  ...Object.fromEntries(
    [
      'getCalendars',
      'getSources',
      'createCalendar',
      'deleteCalendar',
      'getEvents',
      'createEvent',
      'updateEvent',
      'deleteEvent',
      'isAvailable',
      'getCalendarPermissions',
    ].map((name) => [`${name}Async`, jest.fn()]),
  ),
}));

const dentist = {
  id: 'dentist',
  calendarId: 'personal',
  title: 'Dentist',
  startDate: '2027-03-13T15:00:00Z',
  endDate: '2027-03-13T16:00:00Z',
};
let calendars, events;

beforeEach(() => {
  jest.clearAllMocks();
  calendars = [{ id: 'personal', title: 'Personal', allowsModifications: true }];
  events = [dentist];
  let ids = 0;
  const added = (list, record) => list[list.push({ ...record, id: String(++ids) }) - 1].id;
  Calendar.isAvailableAsync.mockResolvedValue(true);
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  Calendar.getSourcesAsync.mockResolvedValue([{ id: 'icloud', type: 'caldav', name: 'iCloud' }]);
  Calendar.getCalendarsAsync.mockImplementation(async () => calendars);
  Calendar.createCalendarAsync.mockImplementation(async (details) =>
    added(calendars, { ...details, allowsModifications: true }),
  );
  Calendar.deleteCalendarAsync.mockImplementation(
    async (id) => (calendars = calendars.filter((one) => one.id !== id)),
  );
  Calendar.getEventsAsync.mockImplementation(async (among) =>
    events.filter((one) => among.includes(one.calendarId)),
  );
  Calendar.createEventAsync.mockImplementation(async (calendarId, event) =>
    added(events, { ...event, calendarId }),
  );
  Calendar.updateEventAsync.mockImplementation(async (id, event) =>
    Object.assign(
      events.find((one) => one.id === id),
      event,
    ),
  );
  Calendar.deleteEventAsync.mockImplementation(
    async (id) => (events = events.filter((one) => one.id !== id)),
  );
});

const sync = (...records) => syncCalendar(phoneCalendar, itemsOf(...records), names, now);
const synced = () => events.filter(({ calendarId }) => calendarId !== 'personal');

test('C5: syncs keep one calendar with no duplicates, and leave the user’s own entries alone', async () => {
  const games = ['13', '20', '27'].map((day) => game(day, `2027-03-${day}T15:00:00Z`));
  await Promise.all([sync(games), sync(games)]);
  expect(synced()).toHaveLength(3);

  await sync(games);
  expect(synced()).toHaveLength(3);
  expect(Calendar.updateEventAsync).not.toHaveBeenCalled();

  await sync([game('13', '2027-03-14T18:00:00Z'), { ...games[1], status: 'cancelled' }, games[2]]);
  expect(synced().map(({ startDate }) => startDate.toISOString())).toEqual([
    '2027-03-14T18:00:00.000Z',
    '2027-03-27T15:00:00.000Z',
  ]);
  expect(calendars.map(({ title }) => title)).toEqual(['Personal', 'Pinnie']);
  expect(events).toContainEqual(dentist);
});

test('what is gone is removed, while past entries and hand-made ones stay', async () => {
  await sync([game('past', '2027-01-02T15:00:00Z'), game('ahead', '2027-03-13T15:00:00Z')]);
  events.push({ ...dentist, id: 'own', calendarId: synced()[0].calendarId });
  await sync([]);
  expect(synced().map(({ notes, title }) => notes?.split('/').at(-1) ?? title)).toEqual([
    'past',
    'Dentist',
  ]);
});

test('C2: a camp takes July 12–16 in this platform’s own way', async () => {
  await sync([], [camp]);
  expect(synced()).toMatchObject([
    Platform.select({
      android: {
        allDay: true,
        timeZone: 'UTC',
        startDate: new Date('2027-07-12T00:00:00Z'),
        endDate: new Date('2027-07-17T00:00:00Z'),
      },
      ios: {
        allDay: true,
        startDate: new Date(2027, 6, 12),
        endDate: new Date(2027, 6, 16, 23, 59, 59),
      },
    }),
  ]);
});

test('turning sync off removes only Pinnie’s calendar', async () => {
  await sync([]);
  await discardCalendar(phoneCalendar);
  expect(calendars.map(({ title }) => title)).toEqual(['Personal']);
});

test.each([
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, access) => {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue(response);
  expect(await phoneCalendar.access()).toBe(access);
});
