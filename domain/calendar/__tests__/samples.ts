import { buildCalendarItems } from '../items';

export const now = new Date('2027-01-10T12:00:00Z');
export const names = { maya: 'Maya', leo: 'Leo' };

const teams = [
  { id: 'hawks', name: 'Cedar Hawks', childIds: ['maya', 'nadia'] },
  { id: 'cubs', name: 'Creek Cubs', childIds: ['leo'] },
];

export const game = (id, start, changes = {}) => ({
  id,
  teamId: 'hawks',
  kind: 'game',
  start: new Date(start),
  end: new Date(Date.parse(start) + 3_600_000),
  allDay: false,
  timeZone: 'America/New_York',
  location: 'Oak Park',
  title: '',
  name: '',
  opponent: 'Río Rovers',
  homeOrAway: 'home',
  status: 'scheduled',
  sequence: 0,
  answers: {},
  rides: [],
  duties: [],
  ...changes,
});

export const program = (type, startDate, endDate, changes = {}) => ({
  id: type,
  childId: 'maya',
  status: 'accepted',
  sequence: 0,
  program: {
    type,
    title: `Summer ${type}`,
    address: 'Lake Road',
    timeZone: 'America/Los_Angeles',
    startDate,
    endDate,
    startTime: null,
    endTime: null,
    ...changes,
  },
});

export const camp = program('camp', '2027-07-12', '2027-07-16');

export const buildBooking = (start, changes = {}) => ({
  id: 'booking',
  kind: 'training',
  status: 'confirmed',
  proId: 'jo',
  proName: 'Jo Park',
  childIds: ['maya'],
  childNames: { maya: 'Maya' },
  start: new Date(start),
  end: new Date(Date.parse(start) + 3_600_000),
  timeZone: 'America/New_York',
  place: 'Oak Park',
  sequence: 0,
  ...changes,
});

export const itemsOf = (events, registrations = [], { bookings = [], listings = [] } = {}) =>
  buildCalendarItems(
    { events, registrations, bookings, listings },
    { uid: 'dana', childIds: ['maya', 'leo'], teams },
    now,
  );
