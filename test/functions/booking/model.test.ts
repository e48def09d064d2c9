/** Runs seeded random operations against the server and `BookingModel`, and compares them. */
import fc from 'fast-check';
import { collectHolds, isHoldActive } from '../../../domain/booking/holds';
import { getBookingStatus } from '../../../domain/booking/status';
import { sum } from '../../../domain/lists';
import { callAt, readStored, runJob } from '../../support/backend';
import { addWindow, createFamily, createPermanentPro, getSlotStart } from '../../support/booking';
import { freshId } from '../../support/people';
import { BookingModel } from './BookingModel';
import { getOutcome, readWhere, requestSession } from './helpers';

const seed = Number(process.env.MODEL_SEED ?? 9);
const operationCount = 90;
const capacity = 3;
const priceCents = 4500;
const days = ['2027-03-12', '2027-03-14', '2027-03-16'];
const starts = days.flatMap((day) => [getSlotStart(day, '17:30'), getSlotStart(day, '18:30')]);

let trainer, families, model;

beforeAll(async () => {
  [trainer, ...families] = await Promise.all([
    createPermanentPro(),
    createFamily('Pat Lee', ['Robin', 'Sky']),
    createFamily('Sam Diaz', ['Alex', 'Bo']),
    createFamily('Kim Cho', ['Jun']),
  ]);
  for (const day of days)
    await addWindow(trainer, day, { start: '17:30', end: '19:30', capacity, priceCents });
  model = new BookingModel({ capacity, priceCents, nowMs: Date.parse('2027-03-10T12:00Z') });
});

const pickItem = (items, index) => items[index % items.length];
const pickRecentBooking = (index) => pickItem(model.bookings.slice(-4), index);

async function expectAcceptance(isExpected, promise) {
  const outcome = await getOutcome(promise);
  expect({ outcome, isAccepted: outcome === 'ok' }).toEqual({ outcome, isAccepted: isExpected });
}

async function respondToBooking(index, decision) {
  const booking = pickRecentBooking(index);
  const input = { bookingId: booking.id, decision };
  await expectAcceptance(
    model.respond(booking, decision),
    callAt(model.nowMs, trainer)('respondBooking', input),
  );
}

const operations = {
  async request({ index, slotIndex, childCount }) {
    const [id, family, start] = [freshId(), pickItem(families, index), starts[slotIndex]];
    const childIds = family.childIds.slice(0, childCount);
    await expectAcceptance(
      model.request({ id, family, childIds, startMs: Date.parse(start) }),
      requestSession(trainer, family, start, { clock: model.nowMs, bookingId: id, childIds }),
    );
  },
  confirm: ({ index }) => respondToBooking(index, 'confirm'),
  decline: ({ index }) => respondToBooking(index, 'decline'),
  async cancel({ index, side }) {
    const booking = pickItem(model.bookings, index);
    const call = callAt(model.nowMs, side === 'pro' ? trainer : booking.family);
    await expectAcceptance(
      model.cancel(booking, side),
      call('cancelBooking', { bookingId: booking.id }),
    );
  },
  async pay({ index }) {
    const booking = pickItem(model.bookings, index);
    const input = { invoiceId: `booking-${booking.id}`, method: 'venmo' };
    await expectAcceptance(
      model.pay(booking),
      callAt(model.nowMs, trainer)('markInvoicePaid', input),
    );
  },
  advanceClock: ({ hours }) => model.advanceClock(hours),
  runJob: () =>
    runJob(
      'settleBookings',
      model.nowMs,
      model.bookings.map(({ id }) => id),
    ),
};

const weights = {
  request: 7,
  confirm: 5,
  decline: 1,
  cancel: 2,
  pay: 3,
  advanceClock: 2,
  runJob: 1,
};

const operationArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(weights).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    index: fc.nat(1000),
    slotIndex: fc.nat(starts.length - 1),
    childCount: fc.constantFrom(1, 2),
    side: fc.constantFrom('family', 'pro'),
    hours: fc.integer({ min: 1, max: 30 }),
  }),
);

/** Each hold has the `bookingId` of the booking that stores its `holdId`. */
async function readActiveHolds(path, ownerId) {
  const [buckets, bookings] = await Promise.all([
    readWhere(path, 'ownerId', ownerId),
    readWhere('bookings', 'proId', trainer.uid),
  ]);
  const bookingIdsByHoldId = new Map(bookings.map(({ holdId, id }) => [holdId, id]));
  return collectHolds(buckets)
    .filter((hold) => isHoldActive(hold, new Date(model.nowMs)) && hold.end > model.nowMs)
    .map((hold) => ({ ...hold, bookingId: bookingIdsByHoldId.get(hold.holdId) }));
}

async function expectStatusesToMatch() {
  const stored = await readWhere('bookings', 'proId', trainer.uid);
  const statuses = stored.map((booking) => [
    booking.id,
    getBookingStatus(booking, new Date(model.nowMs)),
  ]);
  expect(statuses.sort()).toEqual(model.bookings.map(({ id, status }) => [id, status]).sort());
}

async function expectProHoldsToMatch() {
  const holds = await readActiveHolds('holds', trainer.uid);
  expect(holds.map(({ bookingId, start, seats }) => [bookingId, +start, seats]).sort()).toEqual(
    model
      .listOpen()
      .map(({ id, startMs, childIds }) => [id, startMs, childIds.length])
      .sort(),
  );
  for (const start of starts) {
    const slotHolds = holds.filter((hold) => hold.start.toISOString() === start);
    expect(sum(slotHolds.map(({ seats }) => seats))).toBeLessThanOrEqual(capacity);
  }
}

async function expectChildHoldsToMatch(childId) {
  const holds = await readActiveHolds('childHolds', childId);
  const expected = model.listOpen().filter(({ childIds }) => childIds.includes(childId));
  expect(holds.map(({ bookingId }) => bookingId).sort()).toEqual(
    expected.map(({ id }) => id).sort(),
  );
}

async function expectTotalsToMatch() {
  const invoices = await readWhere('invoices', 'issuerId', trainer.uid);
  const tally = await readStored(`proProfiles/${trainer.uid}/tallies`, 'all');
  for (const status of ['open', 'paid']) {
    const matching = invoices.filter((invoice) => invoice.status === status);
    expect(sum(matching.map(({ totalCents }) => totalCents))).toBe(model.getInvoicedCents(status));
    expect(sum(Object.values(tally?.[status] ?? {}))).toBe(model.getInvoicedCents(status));
  }
}

test(`seats, holds and totals match the model after every operation (seed ${seed})`, async () => {
  await operations.request({ index: 0, slotIndex: 0, childCount: 1 });
  for (const operation of fc.sample(operationArbitrary, { seed, numRuns: operationCount })) {
    await operations[operation.name](operation);
    await Promise.all([
      expectStatusesToMatch(),
      expectProHoldsToMatch(),
      expectChildHoldsToMatch(pickItem(families, operation.index).childId),
      expectTotalsToMatch(),
    ]);
  }
  // Guards against a seed that exercises too little.
  expect(model.bookings.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['completed', 'cancelled', 'declined']),
  );
  expect(model.getInvoicedCents('paid')).toBeGreaterThan(0);
});
