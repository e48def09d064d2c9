import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { ref } from '../../functions/core/store';
import { addGuardian } from '../support/family';
import { freshId, newChildLogin, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';
import { addEvent } from '../support/schedule';
import { newAssistantOn, newFamilyOn, newTeam, removeFromTeam } from '../support/teams';

const medicalNote = { contactName: 'Pat Lee', contactPhone: '+15125550134', allergies: 'Peanuts' };

const people = { signedOut: null };
let team, childId, eventId;

beforeAll(async () => {
  team = await newTeam();
  people.coach = team.coach;
  people.otherCoach = await newPro('coach');
  people.assistant = await newAssistantOn(team);
  people.parent = await newFamilyOn(team, { children: ['Robin', 'Kit', 'Ash'] });
  people.teammateParent = await newFamilyOn(team);
  people.removedParent = await newFamilyOn(team);
  const { childIds } = people.parent;
  childId = childIds[0];
  people.guardian = await addGuardian(people.parent, [childId]);
  people.teammatesChild = await newChildLogin(childIds[0], { msgTeammates: true });
  people.calendarChild = await newChildLogin(childIds[1], { calendar: true });
  people.restrictedChild = await newChildLogin(childIds[2]);
  people.removedChild = await newChildLogin(people.removedParent.childId, {
    calendar: true,
    msgTeammates: true,
  });
  await removeFromTeam(team, people.removedParent.childId);
  eventId = await addEvent(team.coach, team.id);
});

/** Asserts that `operation` is permitted for exactly the keys of `people` in `allowedNames`. */
async function expectAllowedOnly(allowedNames, operation) {
  const actualNames = [];
  for (const [name, person] of Object.entries(people)) {
    try {
      await operation(getFirestoreAs(person));
      actualNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  expect(actualNames.sort()).toEqual([...allowedNames].sort());
}

const staff = ['coach', 'assistant'];
const adults = [...staff, 'parent', 'guardian', 'teammateParent'];

const queryByTeam = (db, path, ...filters) =>
  getDocs(query(collection(db, path), where('teamId', '==', team.id), ...filters));

const getNoteRef = (db, id = childId) => doc(db, `teams/${team.id}/medicalNotes/${id}`);

describe('reads', () => {
  test('a team is readable by its adults and by children with a team permission', () =>
    expectAllowedOnly([...adults, 'teammatesChild', 'calendarChild'], (db) =>
      getDoc(doc(db, 'teams', team.id)),
    ));

  test('an event is readable by the team’s adults and by children with the calendar', () =>
    expectAllowedOnly([...adults, 'calendarChild'], (db) => getDoc(doc(db, 'events', eventId))));

  test('the current roster is readable by adults and by children who may message teammates', () =>
    expectAllowedOnly([...adults, 'teammatesChild'], (db) =>
      queryByTeam(db, 'rosters', where('status', 'in', ['invited', 'active'])),
    ));

  test('removed players are readable by staff', () =>
    expectAllowedOnly(staff, (db) => queryByTeam(db, 'rosters')));

  test('invitations are readable by the head coach', () =>
    expectAllowedOnly(['coach'], (db) => queryByTeam(db, 'invitations')));

  test('a medical note is readable by staff and the child’s guardians', () =>
    expectAllowedOnly([...staff, 'parent', 'guardian'], (db) => getDoc(getNoteRef(db))));

  test('the list of medical notes is readable by staff', () =>
    expectAllowedOnly(staff, (db) => getDocs(collection(db, `teams/${team.id}/medicalNotes`))));

  test('a rejected coach cannot read their own team', async () => {
    const { id, coach } = await newTeam();
    await assertSucceeds(getDoc(doc(getFirestoreAs(coach), 'teams', id)));
    await ref('proProfiles', coach.uid).update({ verifyStatus: 'rejected' });
    await assertFails(getDoc(doc(getFirestoreAs(coach), 'teams', id)));
  });
});

describe('writes', () => {
  test('a medical note is writable by the owning parent', () =>
    expectAllowedOnly(['parent'], (db) => setDoc(getNoteRef(db), medicalNote)));

  test('a removed family cannot write a medical note', () => {
    const { removedParent } = people;
    const noteRef = getNoteRef(getFirestoreAs(removedParent), removedParent.childId);
    return assertFails(setDoc(noteRef, medicalNote));
  });

  test.each([
    ['an unknown key', { insurer: 'Acme' }],
    ['an unnormalized phone number', { contactPhone: '512-555-0134' }],
    ['501 characters of allergies', { allergies: 'x'.repeat(501) }],
  ])('a medical note with %s is rejected', (_, fields) =>
    assertFails(setDoc(getNoteRef(getFirestoreAs(people.parent)), { ...medicalNote, ...fields })),
  );

  test('no client can change the staff', () =>
    expectAllowedOnly([], (db) => updateDoc(doc(db, 'teams', team.id), { staffIds: [] })));

  test('no client can delete a roster entry', () =>
    expectAllowedOnly([], (db) => deleteDoc(doc(db, 'rosters', `${team.id}_${childId}`))));

  test.each(['teams', 'rosters', 'invitations'])('the head coach cannot create in %s', (path) => {
    const fields = { teamId: team.id, coachId: team.coach.uid };
    return assertFails(setDoc(doc(getFirestoreAs(team.coach), path, freshId()), fields));
  });
});
