import { isFeeRetained, isPostponement } from '../programs/signUp';

const camp = {
  type: 'camp',
  timeZone: 'America/Chicago',
  startDate: '2027-07-12',
  endDate: '2027-07-16',
  startTime: null,
  endTime: null,
};

describe('isFeeRetained', () => {
  test.each([
    ['before the first day', '2027-06-01T12:00Z', '2027-07-12T04:59Z', false],
    ['from the first day', '2027-06-01T12:00Z', '2027-07-12T05:00Z', true],
    ['within 24 hours of a late acceptance', '2027-07-12T04:50Z', '2027-07-13T04:49Z', false],
    ['24 hours after a late acceptance', '2027-07-12T04:50Z', '2027-07-13T04:50Z', true],
  ])('%s', (_, acceptedAt, now, expected) => {
    const registration = { status: 'accepted', program: camp, acceptedAt: new Date(acceptedAt) };
    expect(isFeeRetained(registration, new Date(now))).toBe(expected);
  });
});

describe('isPostponement', () => {
  const listing = { ...camp, enrolledCount: 3, waitlist: [] };
  const laterDates = { startDate: '2027-08-09', endDate: '2027-08-13' };
  const afterCamp = new Date('2027-07-20T12:00Z');

  test('is true when a finished program with sign-ups gets future dates', () => {
    expect(isPostponement(listing, laterDates, afterCamp)).toBe(true);
  });

  test('is true for a tryout, whose form changes only startDate', () => {
    const tryout = { ...listing, type: 'tryout', endDate: camp.startDate };
    expect(isPostponement(tryout, { startDate: '2027-08-09' }, afterCamp)).toBe(true);
  });

  test('is false without sign-ups', () => {
    expect(isPostponement({ ...listing, enrolledCount: 0 }, laterDates, afterCamp)).toBe(false);
  });

  test('is false before the program has finished', () => {
    expect(isPostponement(listing, laterDates, new Date('2027-07-01T12:00Z'))).toBe(false);
  });

  test('is false when the dates stay in the past', () => {
    expect(isPostponement(listing, camp, afterCamp)).toBe(false);
  });
});
