/**
 * Calls on one record whose tasks are all still pending, with the result once the tasks have run.
 * A request is `[uid, name, input]`.
 */
import { getBookingThreadId, getMessagesPath } from '../../data/messages/ids';
import { collection, readAll } from '../../functions/core/store';
import { sessionFields } from '../access/fixture/bookings';
import { getDay, getStart } from '../access/fixture/context';
import { teamFields } from '../access/fixture/team';
import { readStored } from '../support/backend';

const bookingId = 'requested';
const teamId = 'team';
const confirmation = ['trainer', 'respondBooking', { bookingId, decision: 'confirm' }];

async function readOpenDueDates(field, id) {
  const query = collection('invoices').where(field, '==', id).where('status', '==', 'open');
  return (await readAll(query)).map(({ dueDate }) => dueDate);
}

async function readThreadBodies() {
  const messages = collection(getMessagesPath(getBookingThreadId(bookingId))).orderBy('sentAt');
  return (await readAll(messages)).map(({ body }) => body);
}

const buildDecision = (ids, decision) => [
  'coach',
  'decideRegistration',
  { registrationId: ids.registration, decision },
];

export const taskSequences = [
  {
    title: 'a confirmation and a cancellation',
    listRequests: () => [confirmation, ['owner', 'cancelBooking', { bookingId }]],
    readResult: async () => ({
      dueDates: await readOpenDueDates('bookingId', bookingId),
      thread: await readThreadBodies(),
    }),
    expected: {
      dueDates: [],
      thread: [/^Requested/, /^Confirmed/, /^Cancelled/].map((text) => expect.stringMatching(text)),
    },
  },
  {
    title: 'a confirmation and a move',
    listRequests: () => [confirmation, ['owner', 'requestMove', { bookingId, start: getStart(9) }]],
    readResult: () => readOpenDueDates('bookingId', bookingId),
    expected: [getDay(9)],
  },
  {
    title: 'accepting, declining and accepting a registration',
    listRequests: (ids) => ['accept', 'decline', 'accept'].map((one) => buildDecision(ids, one)),
    readResult: (ids) => readOpenDueDates('registrationId', ids.registration),
    expected: [expect.any(String)],
  },
  {
    title: 'removing a player and adding them again',
    listRequests: () => [
      ['coach', 'removePlayer', { teamId, playerId: 'team_child' }],
      ['coach', 'addChildToTeam', { teamId, childId: 'child' }],
    ],
    readResult: async (ids) => (await readStored('conversations', ids.teamChat)).memberIds,
    expected: expect.arrayContaining(['owner', 'guardian']),
  },
  {
    title: 'an acceptance and a removal from the roster',
    listRequests: (ids) => [
      ['coach', 'addChildToTeam', { teamId, childId: 'sibling' }],
      ['coach', 'decideRegistration', { registrationId: ids.teamRegistration, decision: 'accept' }],
      ['coach', 'removePlayer', { teamId, playerId: 'team_sibling' }],
    ],
    readResult: async (ids) => ({
      childIds: (await readStored('teams', teamId)).childIds,
      status: (await readStored('registrations', ids.teamRegistration)).status,
    }),
    expected: { childIds: ['child', 'teammate'], status: 'withdrawn' },
  },
  {
    title: 'a confirmation and the removal of the guardian who booked',
    listRequests: () => [
      ['guardian', 'createBooking', { ...sessionFields, bookingId: 'new', start: getStart(9) }],
      ['trainer', 'respondBooking', { bookingId: 'new', decision: 'confirm' }],
      ['owner', 'removeGuardian', { childId: 'child', guardianId: 'guardian' }],
    ],
    readResult: async () => (await readStored('invoices', 'booking-new')).payerId,
    expected: 'owner',
  },
  {
    title: 'a request and the rejection of its pro',
    listRequests: () => [
      ['owner', 'createBooking', { ...sessionFields, bookingId: 'new', start: getStart(9) }],
      [
        'moderator',
        'decideVerification',
        { proId: 'trainer', checkResult: 'records', decision: 'reject', reason: 'See the report.' },
      ],
    ],
    readResult: async () =>
      (await readAll(collection('notices').where('userId', '==', 'trainer'))).map(
        ({ topic }) => topic,
      ),
    expected: ['account'],
  },
  {
    title: 'two renames of a team',
    listRequests: () =>
      ['First', 'Second'].map((name) => ['coach', 'updateTeam', { ...teamFields, teamId, name }]),
    readResult: async () => (await readStored('listings', 'team-team')).title,
    expected: 'Second',
  },
];
