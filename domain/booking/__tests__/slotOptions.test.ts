import { getBookingHolds } from '../holds';
import { formatSlotState, getSeriesDays, listSlotOptions, previewSeries } from '../slotOptions';
import { buildSchedule, buildSession, buildWindow } from './fixtures';

const now = new Date('2027-01-21T12:00Z');
const session = buildSession();

const listOptions = (sources, request = {}, weekCount = 1) =>
  listSlotOptions(
    buildSchedule({ holds: [], familyBookings: [], ...sources }),
    getSeriesDays('2027-02-01', weekCount),
    { childIds: ['robin'], ignoredBookingIds: [], ...request },
    now,
  );

const listLabels = (sources, request) => listOptions(sources, request).map(formatSlotState);

test('a held slot is full', () => {
  expect(listLabels({ holds: getBookingHolds(session) })).toEqual(['Full', '1 seat left']);
});

test('an expired request holds no seat', () => {
  const expired = buildSession({ status: 'requested', requestedAt: new Date('2027-01-19T12:00Z') });
  expect(listLabels({ holds: getBookingHolds(expired) })[0]).toBe('1 seat left');
});

test('a slot with fewer seats than children cannot be picked', () => {
  const [slot] = listOptions({}, { childIds: ['robin', 'sky'] });
  expect([slot.state, formatSlotState(slot)]).toEqual(['full', 'Only 1 seat left']);
});

test('a slot that overlaps the same child’s booking is marked', () => {
  expect(listLabels({ familyBookings: [session] })).toEqual(['Already booked', '1 seat left']);
});

test('the booking being submitted does not fill its own slot', () => {
  const sources = { holds: getBookingHolds(session), familyBookings: [session] };
  expect(listLabels(sources, { ignoredBookingIds: [session.id] })[0]).toBe('1 seat left');
});

test('another family’s hold counts while a booking is being submitted', () => {
  const otherSession = buildSession({ id: 'other-booking', holdId: 'other-hold' });
  const sources = { holds: getBookingHolds(otherSession), familyBookings: [session] };
  expect(listLabels(sources, { ignoredBookingIds: [session.id] })[0]).toBe('Full');
});

test('a move excludes the current slot and slots at another price', () => {
  const windows = [buildWindow({ priceCents: 7500 })];
  expect(listLabels({ windows }, { movingBooking: session })).toEqual([
    'Current time',
    'Different price',
  ]);
});

test('a series preview gives the reason for each unavailable week', () => {
  const secondWeek = buildSession({
    start: new Date('2027-02-08T23:00Z'),
    end: new Date('2027-02-09T00:00Z'),
  });
  const options = listOptions(
    { holds: getBookingHolds(secondWeek), blockedDays: ['2027-02-15'] },
    {},
    4,
  );
  expect(previewSeries(options, session.start, 4, session.timeZone)).toMatchObject({
    openSlots: [{ day: '2027-02-01' }, { day: '2027-02-22' }],
    unavailableWeeks: [
      { day: '2027-02-08', reason: 'Full' },
      { day: '2027-02-15', reason: 'Not offered' },
    ],
  });
});

test('only a slot with a booking keeps the window’s earlier place', () => {
  const holds = getBookingHolds(buildSession({ place: 'Earlier Park' }));
  expect(listOptions({ holds }).map(({ place }) => place)).toEqual([
    'Earlier Park',
    'Milburn Park',
  ]);
});

test('the hold of a gig does not reveal its place', () => {
  const [hold] = getBookingHolds(buildSession({ kind: 'media', place: '12 Home Street' }));
  expect(hold).not.toHaveProperty('place');
});
