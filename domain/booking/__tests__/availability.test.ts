import {
  findBookingsInWindow,
  findBookingsOutsideSchedule,
  validateWindows,
} from '../availability';
import { mergeConsecutiveDays } from '../days';
import { buildSchedule, buildSession, buildWindow } from './fixtures';

const now = new Date('2027-01-21T12:00Z');
const session = buildSession();

test('an overlapping window is refused, naming the existing one', () => {
  const edited = buildWindow({ id: 'new', start: '18:30', end: '20:00' });
  expect(() => validateWindows([edited], [buildWindow()])).toThrow(
    'This overlaps your Monday hours, 5:00 PM – 7:00 PM.',
  );
});

test.each([
  ['an adjacent window', { id: 'new', start: '19:00', end: '20:00' }],
  ['an edit of the same window', { end: '20:00' }],
])('%s is accepted', (_, fields) => {
  expect(() => validateWindows([buildWindow(fields)], [buildWindow()])).not.toThrow();
});

test.each([
  ['the date is blocked', { blockedDays: ['2027-02-01'] }],
  ['the window is removed', { windows: [] }],
  ['the slot length changes', { windows: [buildWindow({ slotMinutes: 30 })] }],
])('a session is outside the schedule when %s', (_, fields) => {
  expect(findBookingsOutsideSchedule([session], buildSchedule(fields), now)).toEqual([session]);
});

test('a gig needs no weekly window', () => {
  const gig = buildSession({ kind: 'media' });
  expect(findBookingsOutsideSchedule([gig], buildSchedule({ windows: [] }), now)).toEqual([]);
});

test('the bookings in a window exclude cancelled ones', () => {
  const bookings = [session, buildSession({ status: 'cancelled' })];
  expect(findBookingsInWindow(bookings, buildWindow(), session.timeZone, now)).toEqual([session]);
});

test('consecutive blocked dates merge into ranges', () => {
  expect(mergeConsecutiveDays(['2027-03-05', '2027-03-01', '2027-02-28'])).toEqual([
    { first: '2027-02-28', last: '2027-03-01' },
    { first: '2027-03-05', last: '2027-03-05' },
  ]);
});
