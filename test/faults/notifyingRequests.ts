/** Requests that mail or notify someone, for the calls whose row in test/access does neither. */
import { buildInvitee } from '../access/fixture/team';

const rider = { eventId: 'game', childId: 'child' };
const claimedDuty = { eventId: 'game', dutyId: 'claimed' };
const invitee = buildInvitee('imported');
const player = {
  firstName: 'June',
  lastInitial: 'P',
  jersey: '8',
  birthYear: null,
  emails: [invitee.email],
};

export const notifyingRequests = [
  { name: 'answerEvent', uid: 'owner', input: { ...rider, answer: 'notGoing' } },
  { name: 'leaveSeat', uid: 'guardian', input: rider },
  { name: 'removeDuty', uid: 'coach', input: claimedDuty },
  { name: 'releaseDuty', uid: 'coach', input: claimedDuty },
  {
    name: 'importRoster',
    uid: 'coach',
    input: { teamId: 'team', importId: 'new', players: [player], invitees: [invitee] },
  },
];
