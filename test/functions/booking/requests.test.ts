import { getBookingThreadId } from '../../../data/messages/ids';
import { range } from '../../../domain/lists';
import { shiftDay } from '../../../domain/time';
import * as holdBuckets from '../../../functions/booking/holdBuckets';
import { bookingLifecycle } from '../../../functions/booking/lifecycle';
import { ref } from '../../../functions/core/store';
import { expectRefusal } from '../../support/backend';
import {
  addWindow,
  blockDay,
  buildSessionRequest,
  createFamily,
  createPermanentPro,
  getSlotStart,
} from '../../support/booking';
import { addGuardian } from '../../support/family';
import { readConversation, writeBlock } from '../../support/messages';
import { addChild, freshId, newPro } from '../../support/people';
import {
  createMondayAllocator,
  bookSession,
  callAs,
  firstMonday,
  getOutcome,
  readBooking,
  readNoticeTitles,
  requestSession,
} from './helpers';

const allocateMonday = createMondayAllocator();

let trainer, groupTrainer, pat, sam;

beforeAll(async () => {
  [trainer, groupTrainer, pat, sam] = await Promise.all([
    createPermanentPro(),
    createPermanentPro(),
    createFamily(
      'Pat Lee',
      range(6).map((index) => `Robin ${index}`),
    ),
    createFamily('Sam Diaz', ['Alex']),
  ]);
  await Promise.all([
    addWindow(trainer, firstMonday),
    addWindow(groupTrainer, firstMonday, { capacity: 3 }),
  ]);
});

test('a request stores the slot’s terms and the price for all its children', async () => {
  const day = allocateMonday();
  const childIds = pat.childIds.slice(0, 2);
  const bookingId = await requestSession(groupTrainer, pat, getSlotStart(day), { childIds });
  expect(await readBooking(bookingId)).toMatchObject({
    status: 'requested',
    priceCents: 12000,
    place: 'Milburn Park',
    end: new Date(getSlotStart(day, '18:00')),
    invoiceId: null,
  });
});

test('B1: of two concurrent requests for one seat, one is told that the slot is full', async () => {
  const start = getSlotStart(allocateMonday());
  const outcomes = await Promise.all(
    [pat, sam].map((family) => getOutcome(requestSession(trainer, family, start))),
  );
  expect(outcomes.sort()).toEqual(['ok', 'slot-full']);
});

test('concurrent requests fill every seat of a group slot', async () => {
  const start = getSlotStart(allocateMonday());
  const outcomes = await Promise.all(
    pat.childIds.map((childId) =>
      getOutcome(requestSession(groupTrainer, pat, start, { childIds: [childId] })),
    ),
  );
  expect(outcomes.sort()).toEqual(['ok', 'ok', 'ok', 'slot-full', 'slot-full', 'slot-full']);
});

test('a request sent twice concurrently notifies the trainer once', async () => {
  const request = buildSessionRequest(trainer, [pat.childId], getSlotStart(allocateMonday()));
  await Promise.all([callAs(pat)('createBooking', request), callAs(pat)('createBooking', request)]);
  expect(await readNoticeTitles(trainer, `/booking/${request.bookingId}`)).toEqual([
    'New booking request',
  ]);
});

test('a request succeeds if its duplicate commits just before the holds are read', async () => {
  const request = buildSessionRequest(trainer, [pat.childId], getSlotStart(allocateMonday()));
  const { readBuckets } = holdBuckets;
  const spy = vi.spyOn(holdBuckets, 'readBuckets').mockImplementation(async (bookings) => {
    spy.mockRestore();
    await callAs(pat)('createBooking', request);
    return readBuckets(bookings);
  });
  expect(await getOutcome(callAs(pat)('createBooking', request))).toBe('ok');
});

test('a request resent with another child is refused', async () => {
  const start = getSlotStart(allocateMonday());
  const bookingId = await requestSession(groupTrainer, pat, start);
  const childIds = pat.childIds.slice(0, 2);
  await expectRefusal(
    'already-requested',
    requestSession(groupTrainer, pat, start, { bookingId, childIds }),
  );
});

test('a request resent with another note is refused', async () => {
  const start = getSlotStart(allocateMonday());
  const bookingId = await requestSession(trainer, pat, start);
  await expectRefusal(
    'already-requested',
    requestSession(trainer, pat, start, { bookingId, note: 'Robin has asthma.' }),
  );
});

test('a request resent as a weekly series is refused', async () => {
  const day = allocateMonday(2);
  const seriesId = await requestSession(trainer, pat, getSlotStart(day));
  const starts = [getSlotStart(day), getSlotStart(shiftDay(day, 7))];
  await expectRefusal(
    'already-requested',
    callAs(pat)('createSeries', { seriesId, proId: trainer.uid, childIds: [pat.childId], starts }),
  );
});

test('a child’s export omits a booking that their parent cannot read', async () => {
  const day = allocateMonday();
  const childIds = [await addChild(pat)];
  const readableId = await requestSession(trainer, pat, getSlotStart(day), { childIds });
  const unreadableId = await requestSession(trainer, pat, getSlotStart(day, '18:00'), { childIds });
  await ref('bookings', unreadableId).update({ guardianIds: [sam.uid] });

  const { bookings } = await bookingLifecycle.exportChild({ id: childIds[0], parentId: pat.uid });

  expect(bookings.map(({ id }) => id)).toEqual([readableId]);
});

test('another family’s booking id cannot be reused', async () => {
  const day = allocateMonday();
  const bookingId = await requestSession(trainer, pat, getSlotStart(day));
  await expectRefusal(
    'not-found',
    requestSession(trainer, sam, getSlotStart(day, '18:00'), { bookingId }),
  );
});

test('a child cannot be booked with two pros at the same time', async () => {
  const start = getSlotStart(allocateMonday());
  const outcomes = await Promise.all(
    [trainer, groupTrainer].map((pro) => getOutcome(requestSession(pro, sam, start))),
  );
  expect(outcomes.sort()).toEqual(['child-busy', 'ok']);
});

test.each([
  ['slot-past', getSlotStart('2027-01-18'), {}],
  ['too-far-ahead', getSlotStart('2028-01-31'), {}],
  ['slot-unavailable', getSlotStart('2027-12-06', '17:30'), {}],
  ['price-changed', getSlotStart('2027-12-06'), { quotedCents: 5000 }],
  ['invalid-input', getSlotStart('2027-12-06'), { childIds: [] }],
  ['invalid-input', getSlotStart('2027-12-06'), { note: 'x'.repeat(501) }],
])('a request refused with %s stores nothing', async (reason, start, fields) => {
  const bookingId = freshId();
  await expectRefusal(reason, requestSession(trainer, pat, start, { bookingId, ...fields }));
  expect(await readBooking(bookingId)).toBeUndefined();
});

test('a parent cannot book another family’s child', async () => {
  const start = getSlotStart(allocateMonday());
  await expectRefusal('not-found', requestSession(trainer, pat, start, { childIds: sam.childIds }));
});

test('a trainer cannot book themselves', async () => {
  const family = { ...trainer, childId: await addChild(trainer) };
  await expectRefusal(
    'own-listing',
    requestSession(trainer, family, getSlotStart(allocateMonday())),
  );
});

test('a trainer whose check is pending cannot be booked', async () => {
  const pending = await newPro('trainer', { verifyStatus: 'pending' });
  await addWindow(pending, firstMonday);
  await expectRefusal(
    'pro-unavailable',
    requestSession(pending, pat, getSlotStart(allocateMonday())),
  );
});

test('a slot that overlaps a booking of another length is full', async () => {
  const tuesday = shiftDay(allocateMonday(), 1);
  await addWindow(groupTrainer, tuesday, { capacity: 3 });
  await requestSession(groupTrainer, pat, getSlotStart(tuesday));
  await addWindow(groupTrainer, tuesday, { capacity: 3, slotMinutes: 30 });
  await expectRefusal(
    'slot-full',
    requestSession(groupTrainer, sam, getSlotStart(tuesday, '17:30')),
  );
});

describe('B2: after the trainer blocks a booked date and raises the price', () => {
  let wednesday, bookingId;

  beforeAll(async () => {
    wednesday = shiftDay(allocateMonday(2), 2);
    await addWindow(trainer, wednesday);
    bookingId = await bookSession(trainer, pat, getSlotStart(wednesday));
    await Promise.all([
      blockDay(trainer, wednesday),
      addWindow(trainer, wednesday, { priceCents: 7500 }),
    ]);
  });

  test('the booking stays confirmed at its original price', async () => {
    expect(await readBooking(bookingId)).toMatchObject({ status: 'confirmed', priceCents: 6000 });
  });

  test('a new request for that date is refused', async () => {
    await expectRefusal(
      'date-blocked',
      requestSession(trainer, sam, getSlotStart(wednesday, '18:00')),
    );
  });

  test('a request for another date has the new price', async () => {
    const nextId = await requestSession(trainer, sam, getSlotStart(shiftDay(wednesday, 7)));
    expect((await readBooking(nextId)).priceCents).toBe(7500);
  });
});

describe('media gigs', () => {
  let mediaPro;

  beforeAll(async () => {
    mediaPro = await createPermanentPro('media');
  });

  const requestGig = (family, day, startTime, endTime, fields) =>
    requestSession(mediaPro, family, getSlotStart(day, startTime), {
      kind: 'media',
      end: getSlotStart(day, endTime),
      place: 'Field 4',
      ...fields,
    });

  test('a gig is priced by the hour', async () => {
    const bookingId = await requestGig(pat, allocateMonday(), '10:00', '11:30');
    expect(await readBooking(bookingId)).toMatchObject({ priceCents: 9000, place: 'Field 4' });
  });

  test('of two concurrent gigs that overlap across midnight UTC, one is refused', async () => {
    const day = '2027-01-30';
    const requests = [
      requestGig(pat, day, '17:00', '19:00'),
      requestGig(sam, day, '18:30', '20:00'),
    ];
    expect((await Promise.all(requests.map(getOutcome))).sort()).toEqual(['ok', 'slot-full']);
  });

  test.each([
    { change: 'end', endTime: '12:00', place: 'Field 4' },
    { change: 'place', endTime: '11:00', place: 'Field 9' },
  ])('a gig resent with another $change is refused', async ({ endTime, place }) => {
    const day = allocateMonday();
    const bookingId = await requestGig(pat, day, '10:00', '11:00');
    await expectRefusal(
      'already-requested',
      requestGig(pat, day, '10:00', endTime, { bookingId, place }),
    );
  });

  test('a gig may start when another ends', async () => {
    const day = allocateMonday();
    await requestGig(pat, day, '10:00', '11:00');
    expect(await getOutcome(requestGig(sam, day, '11:00', '12:00'))).toBe('ok');
  });

  test('a gig on a blocked date is refused', async () => {
    const day = allocateMonday();
    await blockDay(mediaPro, day);
    await expectRefusal('date-blocked', requestGig(pat, day, '10:00', '11:00'));
  });

  test('a gig that ends before it starts is refused', async () => {
    await expectRefusal('invalid-input', requestGig(pat, allocateMonday(), '11:00', '10:00'));
  });
});

describe('after a window with a booking at 17:00 moves from the park to the gym', () => {
  let pro, monday;

  beforeEach(async () => {
    pro = await createPermanentPro();
    monday = allocateMonday();
    await addWindow(pro, monday, { capacity: 3, place: 'Park' });
    await requestSession(pro, pat, getSlotStart(monday, '17:00'));
    await addWindow(pro, monday, { capacity: 3, place: 'Gym' });
  });

  test.each([
    ['17:00', 'Park'],
    ['18:00', 'Gym'],
  ])('a request for %s is at the %s', async (time, place) => {
    const bookingId = await requestSession(pro, sam, getSlotStart(monday, time));
    expect(await readBooking(bookingId)).toMatchObject({ place });
  });

  test('a move to 17:00 is to the park', async () => {
    const bookingId = await bookSession(pro, sam, getSlotStart(monday, '18:00'));
    await callAs(sam)('requestMove', { bookingId, start: getSlotStart(monday, '17:00') });
    expect(await readBooking(bookingId)).toMatchObject({ place: 'Gym', move: { place: 'Park' } });
  });
});

test('a parent whom the pro has blocked cannot request a session', async () => {
  const family = await createFamily();
  await writeBlock(trainer, family);
  await expectRefusal('blocked', requestSession(trainer, family, getSlotStart(allocateMonday())));
});

test('a confirmed move retitles the booking’s thread', async () => {
  const monday = allocateMonday();
  const bookingId = await bookSession(trainer, sam, getSlotStart(monday, '17:00'));
  const move = { bookingId, start: getSlotStart(monday, '18:00') };
  await callAs(sam)('requestMove', move);

  await callAs(trainer)('respondMove', { ...move, decision: 'confirm' });

  expect((await readConversation(getBookingThreadId(bookingId))).title).toContain('6:00 PM');
});

test('a family’s cancellation notifies only the guardian who did not cancel', async () => {
  const parent = await createFamily();
  const guardian = await addGuardian(parent, parent.childIds);
  const bookingId = await requestSession(trainer, parent, getSlotStart(allocateMonday()));

  await callAs(parent)('cancelBooking', { bookingId });

  expect(await readNoticeTitles(guardian, bookingId)).toEqual(['Booking cancelled']);
  expect(await readNoticeTitles(parent, bookingId)).toEqual([]);
});
