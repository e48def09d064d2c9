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
import {
  addWindow,
  blockDay,
  createConfirmedBooking,
  createFamily,
  getSlotStart,
} from '../support/booking';
import { getDayFromToday } from '../support/dates';
import { freshId, newChildLogin, newParent, newPro } from '../support/people';
import { assertFails, assertSucceeds, getFirestoreAs } from '../support/rules';

let trainer, otherTrainer, mediaPro, parent, stranger, child, bookingId;

const day = getDayFromToday(3);

beforeAll(async () => {
  [trainer, otherTrainer, mediaPro, parent, stranger] = await Promise.all([
    newPro('trainer'),
    newPro('trainer'),
    newPro('media'),
    createFamily('Pat Lee', ['Robin', 'Sky']),
    newParent(),
  ]);
  child = await newChildLogin(parent.childId, { calendar: true });
  bookingId = await createConfirmedBooking(trainer, parent, parent.childId, { day });
});

const getDocument = (person, path) => doc(getFirestoreAs(person), path);
const queryAs = (person, path, ...filter) =>
  getDocs(query(collection(getFirestoreAs(person), path), where(...filter)));

describe('availability', () => {
  const buildWindow = (owner, fields = {}) => ({
    trainerId: owner.uid,
    weekday: 1,
    start: '07:00',
    end: '09:00',
    slotMinutes: 60,
    capacity: 20,
    priceCents: 6000,
    place: 'Milburn Park',
    ...fields,
  });
  const createWindow = (person, window) =>
    setDoc(getDocument(person, `availability/${freshId()}`), window);

  test('a trainer creates a window only for themselves', async () => {
    await assertSucceeds(createWindow(trainer, buildWindow(trainer)));
    await assertFails(createWindow(otherTrainer, buildWindow(trainer)));
  });

  test('other roles cannot create a window', async () => {
    await assertFails(createWindow(parent, buildWindow(parent)));
    await assertFails(createWindow(mediaPro, buildWindow(mediaPro)));
  });

  test.each([
    { weekday: 7 },
    { slotMinutes: 50 },
    { capacity: 0 },
    { capacity: 21 },
    { priceCents: -1 },
    { priceCents: 1.5 },
    { end: '06:00' },
    { start: '7am' },
    { place: 'x'.repeat(201) },
    { featured: true },
  ])('invalid fields are denied (case %#)', async (fields) => {
    await assertFails(createWindow(trainer, buildWindow(trainer, fields)));
  });

  test('only the owner updates a window, and cannot transfer it', async () => {
    const path = `availability/${await addWindow(trainer, day, { start: '05:00', end: '06:00' })}`;
    await assertSucceeds(updateDoc(getDocument(trainer, path), { priceCents: 7500 }));
    await assertFails(setDoc(getDocument(otherTrainer, path), buildWindow(otherTrainer)));
    await assertFails(updateDoc(getDocument(trainer, path), { trainerId: otherTrainer.uid }));
  });

  test('only the owner deletes a window', async () => {
    const path = `availability/${await addWindow(trainer, day, { start: '06:00', end: '07:00' })}`;
    await assertFails(deleteDoc(getDocument(otherTrainer, path)));
    await assertSucceeds(deleteDoc(getDocument(trainer, path)));
  });
});

describe('blocked dates', () => {
  const blockDate = (person, owner, id = `${owner.uid}_${day}`) =>
    setDoc(getDocument(person, `blockedDates/${id}`), { trainerId: owner.uid, date: day });

  test('trainers and media pros block only their own dates', async () => {
    await assertSucceeds(blockDate(otherTrainer, otherTrainer));
    await assertSucceeds(blockDate(mediaPro, mediaPro));
    await assertFails(blockDate(mediaPro, trainer));
    await assertFails(blockDate(mediaPro, mediaPro, `${trainer.uid}_${day}`));
    await assertFails(blockDate(parent, parent));
  });

  test('only the owner unblocks a date', async () => {
    await blockDay(mediaPro, day);
    const path = `blockedDates/${mediaPro.uid}_${day}`;
    await assertFails(deleteDoc(getDocument(trainer, path)));
    await assertSucceeds(deleteDoc(getDocument(mediaPro, path)));
  });
});

test.each([
  ['availability', 'trainerId'],
  ['blockedDates', 'trainerId'],
  ['holds', 'ownerId'],
])('only signed-in adults read %s', async (path, field) => {
  await assertSucceeds(queryAs(stranger, path, field, '==', trainer.uid));
  await assertFails(queryAs(child, path, field, '==', trainer.uid));
  await assertFails(queryAs(null, path, field, '==', trainer.uid));
});

test('no client reads a child’s holds', async () => {
  await assertFails(queryAs(parent, 'childHolds', 'ownerId', '==', parent.childId));
});

test('only the trainer reads their regulars', async () => {
  await trainer.call('setAutoConfirm', { parentId: parent.uid, on: true });
  await assertSucceeds(queryAs(trainer, 'regulars', 'proId', '==', trainer.uid));
  await assertFails(queryAs(parent, 'regulars', 'parentId', '==', parent.uid));
});

test('only the subscriber reads a seat alert', async () => {
  await stranger.call('setSeatAlert', { proId: trainer.uid, start: getSlotStart(day), on: true });
  await assertSucceeds(queryAs(stranger, 'seatAlerts', 'userId', '==', stranger.uid));
  await assertFails(queryAs(trainer, 'seatAlerts', 'proId', '==', trainer.uid));
});

test.each(['bookings', 'holds', 'childHolds', 'regulars', 'seatAlerts'])(
  'no client creates %s',
  async (path) => {
    for (const person of [trainer, parent]) {
      const fields = {
        proId: trainer.uid,
        parentId: parent.uid,
        ownerId: person.uid,
        userId: person.uid,
      };
      await assertFails(setDoc(getDocument(person, `${path}/${freshId()}`), fields));
    }
  },
);

describe('bookings', () => {
  const getBooking = (person) => getDocument(person, `bookings/${bookingId}`);

  test('among adults, only the pro and the guardians read a booking', async () => {
    for (const person of [trainer, parent]) await assertSucceeds(getDoc(getBooking(person)));
    for (const person of [otherTrainer, stranger, null])
      await assertFails(getDoc(getBooking(person)));
  });

  test('neither party updates or deletes a booking', async () => {
    for (const person of [trainer, parent]) {
      await assertFails(updateDoc(getBooking(person), { priceCents: 0 }));
      await assertFails(deleteDoc(getBooking(person)));
    }
  });

  test('a child reads their own booking, not a sibling’s', async () => {
    const sibling = await newChildLogin(parent.childIds[1], { calendar: true });
    await assertSucceeds(getDoc(getBooking(child)));
    await assertFails(getDoc(getBooking(sibling)));
  });

  test('a child without the calendar permission cannot read their booking', async () => {
    await assertFails(getDoc(getBooking(await newChildLogin(parent.childId))));
  });

  test('a rejected pro can no longer list their bookings', async () => {
    const listOwnBookings = () =>
      queryAs(otherTrainer, 'bookings', 'proId', '==', otherTrainer.uid);
    await assertSucceeds(listOwnBookings());
    await ref('proProfiles', otherTrainer.uid).update({ verifyStatus: 'rejected' });
    await assertFails(listOwnBookings());
  });
});
