import { clearStaff, guardians, teamParents, teamStaff } from '../actors';
import { buildGame } from '../fixture/team';

export const defaultPro = 'coach';

const teamId = 'team';
const eventId = 'game';
const childId = 'child';
const teamAdults = [...teamParents, ...teamStaff];
const importedEvent = { fields: buildGame(20), hasEndTime: true, status: null, result: null };

export const collectionRows = [
  { path: 'events/game', read: [...teamAdults, 'childWithCalendar'] },
  { path: 'attendance/{attendance}', read: [...guardians, ...teamStaff] },
  { path: 'attendanceTotals/{attendanceTotal}', read: [...guardians, ...teamStaff] },
  { path: 'answerNotes/{answerNote}', read: [...guardians, ...teamStaff] },
];

export const callRows = [
  {
    name: 'createEvent',
    input: { teamId, eventId: 'new', event: buildGame(9) },
    allowed: clearStaff,
  },
  { name: 'importSchedule', input: { teamId, events: [importedEvent] }, allowed: clearStaff },
  { name: 'updateEvent', input: { eventId, event: buildGame(10) }, allowed: clearStaff },
  { name: 'cancelEvent', input: { eventId }, allowed: teamStaff },
  { name: 'restoreEvent', input: { eventId: 'cancelled-game' }, allowed: clearStaff },
  { name: 'deleteEvent', input: { eventId: 'cancelled-game' }, allowed: teamStaff },
  {
    name: 'recordResult',
    input: { eventId: 'past-game', result: { us: 2, them: 1 } },
    allowed: clearStaff,
  },
  {
    name: 'answerEvent',
    input: { eventId, childId, answer: 'maybe' },
    allowed: [...guardians, ...teamStaff],
  },
  {
    name: 'saveAnswerNote',
    input: { eventId, childId, text: 'Leaving early.' },
    allowed: guardians,
  },
  { name: 'nudgeUnanswered', input: { eventId }, allowed: clearStaff },
  {
    name: 'markAttendance',
    input: { eventId: 'past-game', marks: [{ playerId: 'team_child', mark: 'absent' }] },
    allowed: teamStaff,
  },
  { name: 'offerRide', input: { eventId, seats: 3 }, allowed: teamAdults },
  { name: 'withdrawRide', input: { eventId }, allowed: ['owner'] },
  {
    name: 'takeSeat',
    input: { eventId: 'second-game', driverId: 'teammate-parent', childId },
    allowed: guardians,
  },
  { name: 'leaveSeat', input: { eventId, childId }, allowed: guardians },
  { name: 'addDuty', input: { eventId, dutyId: 'new', label: 'Water' }, allowed: teamStaff },
  { name: 'removeDuty', input: { eventId, dutyId: 'unclaimed' }, allowed: teamStaff },
  { name: 'claimDuty', input: { eventId, dutyId: 'unclaimed' }, allowed: teamAdults },
  { name: 'releaseDuty', input: { eventId, dutyId: 'claimed' }, allowed: ['owner', ...teamStaff] },
];
