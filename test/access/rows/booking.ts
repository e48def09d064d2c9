import { activePros, adults, guardians, unbarredPros } from '../actors';
import { sessionFields } from '../fixture/bookings';
import { getDay, getStart } from '../fixture/context';

export const defaultPro = 'trainer';

const writableByOwner = { create: activePros, update: activePros, delete: activePros };
const pendingMove = { bookingId: 'confirmed', start: getStart(4, '12:00') };

export const collectionRows = [
  { path: 'availability/weekday-1', read: adults, ...writableByOwner },
  {
    path: `blockedDates/trainer_${getDay(40)}`,
    newId: `trainer_${getDay(41)}`,
    newFields: { date: getDay(41) },
    read: adults,
    ...writableByOwner,
  },
  { path: 'holds/{holds}', read: adults },
  { path: 'childHolds/{childHolds}' },
  { path: 'bookings/confirmed', read: [...guardians, ...unbarredPros, 'childWithCalendar'] },
  { path: 'regulars/trainer_owner', read: unbarredPros },
  { path: 'seatAlerts/{seatAlert}', read: ['owner'] },
  { path: 'reviews/reviewed', read: adults },
];

export const callRows = [
  {
    name: 'createBooking',
    input: { ...sessionFields, bookingId: 'new', start: getStart(9) },
    allowed: guardians,
  },
  {
    name: 'createSeries',
    input: { ...sessionFields, seriesId: 'new-series', starts: [getStart(10), getStart(17)] },
    allowed: guardians,
  },
  {
    name: 'respondBooking',
    variant: 'confirm',
    input: { bookingId: 'requested', decision: 'confirm' },
    allowed: ['clearPro'],
  },
  {
    name: 'respondBooking',
    variant: 'decline',
    input: { bookingId: 'requested', decision: 'decline' },
    allowed: unbarredPros,
  },
  {
    name: 'respondSeries',
    input: { seriesId: 'series', decision: 'confirm' },
    allowed: ['clearPro'],
  },
  {
    name: 'cancelBooking',
    input: { bookingId: 'confirmed' },
    allowed: [...guardians, ...unbarredPros],
  },
  {
    name: 'decideLateFee',
    input: { bookingId: 'cancelled-late', lateFee: 'waived' },
    allowed: unbarredPros,
  },
  {
    name: 'requestMove',
    input: { bookingId: 'confirmed', start: getStart(4, '15:00') },
    allowed: guardians,
  },
  { name: 'respondMove', input: { ...pendingMove, decision: 'confirm' }, allowed: ['clearPro'] },
  { name: 'withdrawMove', input: { bookingId: 'confirmed' }, allowed: guardians },
  { name: 'setAutoConfirm', input: { parentId: 'owner', on: false }, allowed: unbarredPros },
  {
    name: 'setSeatAlert',
    input: { proId: 'trainer', start: getStart(3), on: true },
    allowed: adults.filter((name) => !activePros.includes(name)),
  },
  {
    name: 'submitReview',
    input: { bookingId: 'completed', stars: 5 },
    refusalOnRepeat: 'already-reviewed',
    allowed: guardians,
  },
  {
    name: 'replyToReview',
    input: { bookingId: 'reviewed', reply: 'Thank you.' },
    allowed: ['clearPro'],
  },
];
