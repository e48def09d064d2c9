import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { getDayFromToday } from '../support/dates';
import { newChildLogin, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';
import { addEvent } from '../support/schedule';
import { newFamilyOn, newTeam, removeFromTeam } from '../support/teams';

let team, parent, otherParent, otherCoach, eventId, playerRecordPaths;

const readDocument = (person, path) => getDoc(doc(getFirestoreAs(person), path));
const queryByTeam = (person, name) =>
  query(collection(getFirestoreAs(person), name), where('teamId', '==', team.id));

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
    await assertSucceeds(getDocs(queryByTeam(team.coach, 'events')));
    await assertSucceeds(getDocs(queryByTeam(parent, 'events')));
  });

  test('another team’s coach and a signed-out client cannot read them', async () => {
    for (const person of [otherCoach, null]) {
      await assertFails(readDocument(person, `events/${eventId}`));
      await assertFails(getDocs(queryByTeam(person, 'events')));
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
    await assertSucceeds(getDocs(queryByTeam(team.coach, name)));
    await assertFails(getDocs(queryByTeam(parent, name)));
    await assertFails(getDocs(queryByTeam(otherCoach, name)));
  });

  test('a guardian reads only their own child’s', async () => {
    await assertSucceeds(
      getDocs(query(queryByTeam(parent, name), where('childId', '==', parent.childId))),
    );
    await assertSucceeds(readDocument(parent, playerRecordPaths[name]));
    await assertFails(readDocument(otherParent, playerRecordPaths[name]));
  });
});

test('only staff can list attendance by player id', async () => {
  const readHistory = (person) =>
    getDocs(
      query(
        queryByTeam(person, 'attendance'),
        where('playerId', '==', `${team.id}_${parent.childId}`),
        orderBy('start', 'desc'),
      ),
    );
  await assertSucceeds(readHistory(team.coach));
  await assertFails(readHistory(otherParent));
});

test('no client writes a schedule record', async () => {
  for (const firestore of [team.coach, parent].map(getFirestoreAs)) {
    for (const path of [`events/${eventId}`, ...Object.values(playerRecordPaths)]) {
      await assertFails(setDoc(doc(firestore, `${path}-new`), { teamId: team.id }));
      await assertFails(updateDoc(doc(firestore, path), { teamId: team.id }));
      await assertFails(deleteDoc(doc(firestore, path)));
    }
  }
});
