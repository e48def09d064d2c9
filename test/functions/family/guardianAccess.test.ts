import { doc, getDoc } from 'firebase/firestore/lite';
import { createConfirmedBooking } from '../../support/booking';
import { findDocuments, getCollectionNames } from '../../support/databaseScan';
import { getDayFromToday } from '../../support/dates';
import { addGuardian } from '../../support/family';
import {
  addHistory,
  createAdults,
  createChild,
  generateFullName,
  getPersonalTerms,
} from '../../support/history';
import { newParent } from '../../support/people';
import { getFirestoreAs } from '../../support/rules';
import { addEvent } from '../../support/schedule';

let parent, guardian, stranger, child, sibling, childDocuments;

async function filterReadable(person, documents) {
  const firestore = getFirestoreAs(person);
  async function canRead({ path }) {
    try {
      return (await getDoc(doc(firestore, path))).exists();
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }
  const results = await Promise.all(documents.map(canRead));
  return documents.filter((_, index) => results[index]);
}

/** Returns the documents that contain any of `terms` and that an unrelated adult cannot read. */
async function findPrivateDocuments(terms) {
  const documents = await findDocuments(terms);
  const publicDocuments = await filterReadable(stranger, documents);
  return documents.filter((document) => !publicDocuments.includes(document));
}

beforeAll(async () => {
  const adults = await createAdults();
  parent = adults.parent;
  [child, sibling, stranger] = await Promise.all([
    createChild(parent),
    createChild(parent),
    newParent(),
  ]);
  const { teamId } = await addHistory(adults, child);
  await createConfirmedBooking(adults.trainer, parent, [sibling.id], { day: getDayFromToday(20) });
  guardian = await addGuardian(parent, [child.id], { name: generateFullName() });
  await createConfirmedBooking(adults.mediaPro, parent, [child.id, sibling.id], {
    day: getDayFromToday(21),
  });
  await createConfirmedBooking(adults.trainer, guardian, [child.id], { day: getDayFromToday(22) });
  const eventId = await addEvent(adults.coach, teamId, { day: getDayFromToday(2) });
  childDocuments = await findPrivateDocuments([child.id, child.name, teamId, eventId]);
});

test('a guardian can read the child’s records in every area, including earlier ones', async () => {
  expect(getCollectionNames(await filterReadable(guardian, childDocuments))).toEqual(
    expect.arrayContaining([
      'attendance',
      'bookings',
      'children',
      'conversations',
      'deliveries',
      'events',
      'invoices',
      'mediaItems',
      'medicalNotes',
      'messages',
      'registrations',
      'rosters',
      'teams',
    ]),
  );
});

test('a guardian can read no document that names another child of the family', async () => {
  const siblingDocuments = await findPrivateDocuments([sibling.name]);
  expect(siblingDocuments).not.toEqual([]);
  expect(await filterReadable(guardian, siblingDocuments)).toEqual([]);
});

test('a removed guardian can read none of the child’s records once the call returns', async () => {
  await parent.call('removeGuardian', { childId: child.id, guardianId: guardian.uid });
  expect(await filterReadable(guardian, childDocuments)).toEqual([]);
});

test('no document names a removed guardian who then deletes their account', async () => {
  await guardian.call('deleteAccount', {});
  expect(await findDocuments(getPersonalTerms(guardian))).toEqual([]);
});
