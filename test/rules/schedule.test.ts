import { getDayFromToday } from '../support/dates';
import { newChildLogin, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';
import { addEvent } from '../support/schedule';
import { newFamilyOn, newTeam, removeFromTeam } from '../support/teams';

let team, parent, otherParent, otherCoach, eventId, playerRecordPaths;

const readDocument = (person, path) => getFirestoreAs(person).doc(path).get();
const queryByTeam = (person, name) =>
  getFirestoreAs(person).collection(name).where('teamId', '==', team.id);

beforeAll(async () => {
  [team, otherCoach] = await Promise.all([newTeam(), newPro('coach')]);
  parent = await newFamilyOn(team);
  otherParent = await newFamilyOn(team, { children: ['Sky'] });
  eventId = await addEvent(team.coach, team.id, { day: getDayFromToday(-1) });
  const playerId = `${team.id}_${parent.childId}`;
  await team.coach.call('markAttendance', { eventId, marks: [{ playerId, mark: 'excused' }] });
  await parent.call('saveAnswerNote', { eventId, childId: parent.childId, text: 'Has a cold' });
  playerRecordPaths = {
    attendance: `attendance/${eventId}_${playerId}`,
    attendanceTotals: `attendanceTotals/${playerId}`,
    answerNotes: `answerNotes/${eventId}_${parent.childId}`,
  };
});

describe('events', () => {
  test('the team’s staff and guardians can list them', async () => {
    await assertSucceeds(queryByTeam(team.coach, 'events').get());
    await assertSucceeds(queryByTeam(parent, 'events').get());
  });

  test('another team’s coach and a signed-out client cannot read them', async () => {
    for (const person of [otherCoach, null]) {
      await assertFails(readDocument(person, `events/${eventId}`));
      await assertFails(queryByTeam(person, 'events').get());
    }
  });

  test('a child needs the calendar permission', async () => {
    const allowedChild = await newChildLogin(parent.childId, { calendar: true });
    const deniedChild = await newChildLogin(otherParent.childId, { announcements: true });
    await assertSucceeds(readDocument(allowedChild, `events/${eventId}`));
    await assertFails(readDocument(deniedChild, `events/${eventId}`));
  });

  test('a removed family loses access', async () => {
    const removedParent = await newFamilyOn(team, { children: ['Lou'] });
    await assertSucceeds(readDocument(removedParent, `events/${eventId}`));
    await removeFromTeam(team, removedParent.childId);
    await assertFails(readDocument(removedParent, `events/${eventId}`));
  });
});

describe.each(['attendance', 'attendanceTotals', 'answerNotes'])('%s', (name) => {
  test('only staff can list the whole team', async () => {
    await assertSucceeds(queryByTeam(team.coach, name).get());
    await assertFails(queryByTeam(parent, name).get());
    await assertFails(queryByTeam(otherCoach, name).get());
  });

  test('a guardian reads only their own child’s', async () => {
    await assertSucceeds(queryByTeam(parent, name).where('childId', '==', parent.childId).get());
    await assertSucceeds(readDocument(parent, playerRecordPaths[name]));
    await assertFails(readDocument(otherParent, playerRecordPaths[name]));
  });
});

test('only staff can list attendance by player id', async () => {
  const readHistory = (person) =>
    queryByTeam(person, 'attendance')
      .where('playerId', '==', `${team.id}_${parent.childId}`)
      .orderBy('start', 'desc')
      .get();
  await assertSucceeds(readHistory(team.coach));
  await assertFails(readHistory(otherParent));
});

test('no client writes a schedule record', async () => {
  for (const firestore of [team.coach, parent].map(getFirestoreAs)) {
    for (const path of [`events/${eventId}`, ...Object.values(playerRecordPaths)]) {
      await assertFails(firestore.doc(`${path}-new`).set({ teamId: team.id }));
      await assertFails(firestore.doc(path).update({ teamId: team.id }));
      await assertFails(firestore.doc(path).delete());
    }
  }
});
