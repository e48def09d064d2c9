/**
 * Calls on one record whose tasks are all still pending, with the result once the tasks have run.
 * A request is `[uid, name, input]`.
 */
import { getBookingThreadId, getMessagesPath } from '../../data/messages/ids';
import { collection, readAll } from '../../functions/core/store';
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
    title: 'two renames of a team',
    listRequests: () =>
      ['First', 'Second'].map((name) => ['coach', 'updateTeam', { ...teamFields, teamId, name }]),
    readResult: async () => (await readStored('listings', 'team-team')).title,
    expected: 'Second',
  },
];
