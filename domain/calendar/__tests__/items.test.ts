import { buildBooking, camp, game, itemsOf } from './samples';

const start = '2027-07-03T14:00:00Z';

const buildListing = (changes = {}) => ({
  ...camp.program,
  id: 'camp',
  chosenStatus: 'published',
  takenDown: null,
  ...changes,
});

test('an organizer’s own program opens its sign-ups', () => {
  expect(itemsOf([], [], { listings: [buildListing()] })).toMatchObject([
    { kind: 'camp', days: { first: '2027-07-12', last: '2027-07-16' }, path: '/sign-ups/camp' },
  ]);
});

test.each([{ chosenStatus: 'draft' }, { takenDown: 'removed' }])(
  'a listing with %j is omitted',
  (changes) => {
    expect(itemsOf([], [], { listings: [buildListing(changes)] })).toEqual([]);
  },
);

test('a booking of the pro’s own child is listed once', () => {
  const booking = buildBooking(start, { proId: 'dana' });
  expect(itemsOf([], [], { bookings: [booking, booking] })).toHaveLength(1);
});

test('stored records of a child and a team that the viewer no longer has are omitted', () => {
  const events = [game('a', start, { teamId: 'former-team' })];
  const registrations = [{ ...camp, childId: 'former-child' }];
  const bookings = [buildBooking(start, { childIds: ['former-child'] })];
  expect(itemsOf(events, registrations, { bookings })).toEqual([]);
});
