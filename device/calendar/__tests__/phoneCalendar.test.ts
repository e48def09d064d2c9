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
      'createCalendar',
      'updateCalendar',
      'deleteCalendar',
      'getEvents',
      'getEvent',
      'createEvent',
      'updateEvent',
      'deleteEvent',
      'isAvailable',
      'getCalendarPermissions',
    ].map((name) => [`${name}Async`, jest.fn()]),
  ),
}));

const personalSource = { id: 'icloud', type: 'caldav', name: 'iCloud' };
const dentist = {
  id: 'dentist',
  calendarId: 'personal',
  title: 'Dentist',
  startDate: '2027-03-13T15:00:00Z',
  endDate: '2027-03-13T16:00:00Z',
};
const saturdayGame = game('a', '2027-03-13T15:00:00Z');
let calendars, events;

const findById = (records, id) => records.find((record) => record.id === id);

/** Reproduces the behavior of expo-calendar's native modules on in-memory arrays. */
beforeEach(() => {
  jest.clearAllMocks();
  const calendarDefaults = { source: personalSource, allowsModifications: true };
  calendars = [{ ...calendarDefaults, id: 'personal', title: 'Personal' }];
  events = [dentist];
  let lastId = 0;
  function addRecord(records, fields) {
    const id = String(++lastId);
    records.push({ ...fields, id });
    return id;
  }
  Calendar.isAvailableAsync.mockResolvedValue(true);
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  Calendar.getCalendarsAsync.mockImplementation(async () => calendars);
  Calendar.createCalendarAsync.mockImplementation(async (fields) =>
    addRecord(calendars, { ...calendarDefaults, ...fields }),
  );
  Calendar.updateCalendarAsync.mockImplementation(async (id, fields) => {
    Object.assign(findById(calendars, id), fields);
  });
  Calendar.deleteCalendarAsync.mockImplementation(async (id) => {
    calendars = calendars.filter((calendar) => calendar.id !== id);
    events = events.filter((event) => event.calendarId !== id);
  });
  Calendar.getEventsAsync.mockImplementation(async ([calendarId]) => {
    if (findById(calendars, calendarId).isVisible === false) return [];
    return events.filter((event) => event.calendarId === calendarId);
  });
  Calendar.getEventAsync.mockImplementation(async (id) => findById(events, id));
  Calendar.createEventAsync.mockImplementation(async (calendarId, fields) =>
    addRecord(events, { ...fields, calendarId }),
  );
  Calendar.updateEventAsync.mockImplementation(async (id, fields) => {
    Object.assign(findById(events, id), { alarms: [], ...fields });
  });
  Calendar.deleteEventAsync.mockImplementation(async (id) => {
    events = events.filter((event) => event.id !== id);
  });
});

const runSync = (...records) => syncCalendar(phoneCalendar, itemsOf(...records), names, now);
const getSyncedEvents = () => events.filter(({ calendarId }) => calendarId !== 'personal');
const getCalendarTitles = () => calendars.map(({ title }) => title);
const addUserEvent = () => events.push({ ...dentist, id: 'own', calendarId: calendars[1].id });

test('C5: syncs keep one calendar with no duplicates, and leave the user’s own entries alone', async () => {
  const games = ['13', '20', '27'].map((day) => game(day, `2027-03-${day}T15:00:00Z`));
  await Promise.all([runSync(games), runSync(games)]);
  expect(getSyncedEvents()).toHaveLength(3);

  // Sync reads nothing from the app's storage, so this is also the run after clearing it.
  await runSync(games);
  expect(getSyncedEvents()).toHaveLength(3);
  expect(Calendar.updateEventAsync).not.toHaveBeenCalled();

  const movedGame = game('13', '2027-03-14T18:00:00Z');
  await runSync([movedGame, { ...games[1], status: 'cancelled' }, games[2]]);
  expect(getSyncedEvents().map(({ startDate }) => startDate.toISOString())).toEqual([
    '2027-03-14T18:00:00.000Z',
    '2027-03-27T15:00:00.000Z',
  ]);
  expect(getCalendarTitles()).toEqual(['Personal', 'Pinnie']);
  expect(events).toContainEqual(dentist);
});

test('C2: a camp takes July 12–16 in this platform’s all-day format', async () => {
  await runSync([], [camp]);
  expect(getSyncedEvents()).toMatchObject([
    Platform.select({
      android: {
        allDay: true,
        timeZone: 'UTC',
        endTimeZone: 'UTC',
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

test('an entry without an item is deleted, unless it is in the past', async () => {
  await runSync([game('past', '2027-01-02T15:00:00Z'), saturdayGame]);
  await runSync([]);
  expect(getSyncedEvents()).toMatchObject([{ startDate: new Date('2027-01-02T15:00:00Z') }]);
});

test('a sync keeps an entry that the user added to the Pinnie calendar', async () => {
  await runSync([]);
  addUserEvent();
  await runSync([]);
  expect(getSyncedEvents()).toMatchObject([{ title: 'Dentist' }]);
});

test('a moved game keeps the alert that the user set on it', async () => {
  await runSync([saturdayGame]);
  getSyncedEvents()[0].alarms = [{ relativeOffset: -30 }];
  await runSync([game('a', '2027-03-14T18:00:00Z')]);
  expect(getSyncedEvents()).toMatchObject([{ alarms: [{ relativeOffset: -30 }] }]);
});

test('an entry that is in two Pinnie calendars is kept once', async () => {
  await runSync([saturdayGame]);
  calendars.push({ ...calendars[1], id: 'second' });
  events.push({ ...getSyncedEvents()[0], id: 'copy', calendarId: 'second' });
  await runSync([saturdayGame]);
  expect(getSyncedEvents()).toHaveLength(1);
});

describe('a calendar that the user has hidden', () => {
  beforeEach(async () => {
    await runSync([saturdayGame]);
    calendars[1].isVisible = false;
    await runSync([saturdayGame]);
  });

  test('gets no duplicates', () => expect(getSyncedEvents()).toHaveLength(1));

  test('stays hidden', () => expect(calendars[1].isVisible).toBe(false));
});

describe('turning sync off', () => {
  beforeEach(() => runSync([saturdayGame]));

  test('deletes only the Pinnie calendar', async () => {
    await discardCalendar(phoneCalendar, now);
    expect(getCalendarTitles()).toEqual(['Personal']);
  });

  test('keeps an entry that the user added to the Pinnie calendar', async () => {
    addUserEvent();
    await discardCalendar(phoneCalendar, now);
    expect(getSyncedEvents()).toMatchObject([{ title: 'Dentist' }]);
  });
});

test.each([
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, access) => {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue(response);
  expect(await phoneCalendar.getAccess()).toBe(access);
});
