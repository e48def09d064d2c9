import { buildBooking } from '../transitions';

export const buildWindow = (fields = {}) => ({
  id: 'window',
  trainerId: 'trainer',
  weekday: 1,
  start: '17:00',
  end: '19:00',
  slotMinutes: 60,
  capacity: 1,
  priceCents: 6000,
  place: 'Milburn Park',
  ...fields,
});

export const buildSchedule = (fields = {}) => ({
  timeZone: 'America/Chicago',
  windows: [buildWindow()],
  blockedDays: [],
  ...fields,
});

/** Confirmed for Monday 2027-02-01 at 17:00 in Chicago. */
export const buildSession = (fields = {}) =>
  buildBooking({
    id: 'booking',
    holdId: 'hold',
    kind: 'training',
    status: 'confirmed',
    childIds: ['robin'],
    start: new Date('2027-02-01T23:00Z'),
    end: new Date('2027-02-02T00:00Z'),
    timeZone: 'America/Chicago',
    priceCents: 6000,
    requestedAt: new Date('2027-01-20T12:00Z'),
    ...fields,
  });
