import { getTallyPath } from '../../../data/money/records';
import { compareByStart } from '../../../domain/booking/series';
import { range, sum } from '../../../domain/lists';
import { hourMs, later, shiftDay } from '../../../domain/time';
import { callAt, expectRefusal, readStored, runJob } from '../../support/backend';
import { addWindow, createFamily, createPermanentPro, getSlotStart } from '../../support/booking';
import { freshId } from '../../support/people';
import {
  createMondayAllocator,
  bookSession,
  callAs,
  firstMonday,
  getOutcome,
  now,
  readBooking,
  readInvoice,
  readNoticeTitles,
  readWhere,
  requestSession,
} from './helpers';

const allocateMonday = createMondayAllocator();

let trainer, pat, sam, regular;

const afterExpiry = later(new Date(now), 49 * hourMs);

beforeAll(async () => {
  [trainer, pat, sam, regular] = await Promise.all([
    createPermanentPro(),
    createFamily(),
    createFamily('Sam Diaz', ['Alex']),
    createFamily('Kim Cho', ['Jun']),
  ]);
  await Promise.all([
    addWindow(trainer, firstMonday),
    addWindow(trainer, firstMonday, { start: '19:00', end: '20:00', priceCents: 7500 }),
  ]);
});

const listStarts = (day, weekCount) =>
  range(weekCount).map((index) => getSlotStart(shiftDay(day, index * 7)));

async function requestSeries(starts, seriesId = freshId()) {
  await callAs(pat)('createSeries', {
    seriesId,
    proId: trainer.uid,
    childIds: pat.childIds,
    starts,
  });
  return seriesId;
}

const readWeeks = async (seriesId) =>
  (await readWhere('bookings', 'seriesId', seriesId)).sort(compareByStart);
const readStatuses = async (seriesId) => (await readWeeks(seriesId)).map(({ status }) => status);
const confirmSeries = (seriesId) =>
  callAs(trainer)('respondSeries', { seriesId, decision: 'confirm' });

describe('a weekly series', () => {
  const requestThreeWeeks = () => requestSeries(listStarts(allocateMonday(3), 3));

  test('runs for twelve weeks across a DST transition', async () => {
    const tuesday = '2027-02-02';
    await addWindow(trainer, tuesday);
    const starts = listStarts(tuesday, 12);
    const weeks = await readWeeks(await requestSeries(starts));
    expect(weeks.map(({ start }) => start.toISOString())).toEqual(starts);
  });

  test('cannot span thirteen weeks', async () => {
    const starts = listStarts(firstMonday, 13);
    await expectRefusal('invalid-input', requestSeries([starts[0], starts[12]]));
  });

  test('has holds that do not contain its id, which a review reveals', async () => {
    const seriesId = await requestThreeWeeks();
    const buckets = await readWhere('holds', 'ownerId', trainer.uid);
    expect(buckets).not.toEqual([]);
    expect(JSON.stringify(buckets)).not.toContain(seriesId);
  });

  test('has a different holdId for each week', async () => {
    const weeks = await readWeeks(await requestThreeWeeks());
    expect(new Set(weeks.map(({ holdId }) => holdId)).size).toBe(3);
  });

  test('stores no week if one is full', async () => {
    const [starts, seriesId] = [listStarts(allocateMonday(3), 3), freshId()];
    await requestSession(trainer, sam, starts[1]);
    await expectRefusal('slot-full', requestSeries(starts, seriesId));
    expect(await readWeeks(seriesId)).toEqual([]);
  });

  test('is confirmed in one call, except for cancelled weeks', async () => {
    const seriesId = await requestThreeWeeks();
    await callAs(pat)('cancelBooking', { bookingId: `${seriesId}-week2` });
    await confirmSeries(seriesId);
    expect(await readStatuses(seriesId)).toEqual(['confirmed', 'cancelled', 'confirmed']);
  });

  test('sends one confirmation notice', async () => {
    const seriesId = await requestThreeWeeks();
    await Promise.all([confirmSeries(seriesId), confirmSeries(seriesId)]);
    expect(await readNoticeTitles(pat, `/booking/${seriesId}`)).toEqual(['Booking confirmed']);
  });

  test('announces only the first week’s invoice', async () => {
    const seriesId = await requestThreeWeeks();
    await confirmSeries(seriesId);
    const titlesByWeek = await Promise.all(
      (await readWeeks(seriesId)).map((week) =>
        readNoticeTitles(pat, `/invoice/${week.invoiceId}`),
      ),
    );
    expect(titlesByWeek.flat()).toEqual([expect.stringContaining('New invoice')]);
  });

  test('sends one expiry notice', async () => {
    const seriesId = await requestThreeWeeks();
    await runJob(
      'settleBookings',
      afterExpiry,
      (await readWeeks(seriesId)).map(({ id }) => id),
    );
    expect(await readNoticeTitles(pat, `/booking/${seriesId}`)).toEqual(['Request expired']);
  });

  test('can be cancelled from one week onward', async () => {
    const seriesId = await requestThreeWeeks();
    await confirmSeries(seriesId);
    await callAs(trainer)('cancelBooking', { bookingId: `${seriesId}-week2`, andLaterWeeks: true });
    expect(await readStatuses(seriesId)).toEqual(['confirmed', 'cancelled', 'cancelled']);
  });
});

describe('cancelling all three weeks of a confirmed series', () => {
  // Wednesdays, because the other tests use most Mondays of the 12-month booking horizon.
  const allocateWeeks = createMondayAllocator();
  let seriesId;

  beforeEach(async () => {
    const wednesday = shiftDay(allocateWeeks(3), 2);
    await addWindow(trainer, wednesday);
    seriesId = await requestSeries(listStarts(wednesday, 3));
    await confirmSeries(seriesId);
  });

  const cancelSeries = () =>
    callAs(trainer)('cancelBooking', { bookingId: seriesId, andLaterWeeks: true });
  const readInvoiceNoticeTitles = () => readNoticeTitles(pat, `/invoice/booking-${seriesId}`);

  test('voids every invoice', async () => {
    await cancelSeries();
    const invoices = await Promise.all(
      (await readWeeks(seriesId)).map(({ id }) => readInvoice(id)),
    );
    expect(invoices.map(({ status }) => status)).toEqual(['void', 'void', 'void']);
  });

  test('subtracts every invoice from the open total', async () => {
    const readOpenCents = async () =>
      sum(Object.values((await readStored(...getTallyPath(trainer.uid))).open));
    const centsBefore = await readOpenCents();
    await cancelSeries();
    expect(centsBefore - (await readOpenCents())).toBe(18000);
  });

  test('sends one notice for the voided invoices', async () => {
    await cancelSeries();
    expect(await readInvoiceNoticeTitles()).toEqual([
      '3 invoices voided',
      'New invoice from Jo Park',
    ]);
  });

  test('still announces the refund of a paid week', async () => {
    const invoiceId = `booking-${seriesId}-week2`;
    await callAs(pat)('reportInvoicePaid', { invoiceId, method: 'venmo' });
    await cancelSeries();
    expect(await readInvoiceNoticeTitles()).toEqual([
      '2 invoices voided',
      'New invoice from Jo Park',
      'Refund due',
    ]);
  });
});

describe('moving a session', () => {
  let day, oldStart, newStart, bookingId;

  beforeEach(async () => {
    day = allocateMonday(2);
    [oldStart, newStart] = listStarts(day, 2);
    bookingId = await bookSession(trainer, pat, oldStart);
    await callAs(pat)('requestMove', { bookingId, start: newStart });
  });

  const respondToMove = (decision) =>
    callAs(trainer)('respondMove', { bookingId, start: newStart, decision });

  const requestBothSlots = async (clock = now) => ({
    oldSlot: await getOutcome(requestSession(trainer, sam, oldStart, { clock })),
    newSlot: await getOutcome(requestSession(trainer, sam, newStart, { clock })),
  });

  test('holds both seats until the trainer responds', async () => {
    expect(await requestBothSlots()).toEqual({ oldSlot: 'slot-full', newSlot: 'slot-full' });
  });

  test('releases the old seat when confirmed', async () => {
    await respondToMove('confirm');
    expect(await requestBothSlots()).toEqual({ oldSlot: 'ok', newSlot: 'slot-full' });
  });

  test('releases the new seat when declined', async () => {
    await respondToMove('decline');
    expect(await requestBothSlots()).toEqual({ oldSlot: 'slot-full', newSlot: 'ok' });
  });

  test('releases the new seat when it expires', async () => {
    expect(await requestBothSlots(afterExpiry)).toEqual({ oldSlot: 'slot-full', newSlot: 'ok' });
  });

  test('keeps the invoice and updates its due date', async () => {
    await respondToMove('confirm');
    expect(await readWhere('invoices', 'bookingId', bookingId)).toMatchObject([
      { status: 'open', totalCents: 6000, dueDate: shiftDay(day, 7) },
    ]);
  });

  test('cannot be confirmed after the family withdraws it', async () => {
    await callAs(pat)('withdrawMove', { bookingId });
    await expectRefusal('move-closed', respondToMove('confirm'));
  });

  test('is refused for a slot at another price', async () => {
    await expectRefusal(
      'price-differs',
      callAs(pat)('requestMove', { bookingId, start: getSlotStart(day, '19:00') }),
    );
  });
});

describe('automatic confirmation', () => {
  const setAutoConfirm = (family, on) =>
    callAs(trainer)('setAutoConfirm', { parentId: family.uid, on });

  beforeAll(() => bookSession(trainer, regular, getSlotStart(allocateMonday())));
  beforeEach(() => setAutoConfirm(regular, true));

  test('confirms and invoices a regular’s request', async () => {
    const bookingId = await requestSession(trainer, regular, getSlotStart(allocateMonday()));
    expect((await readBooking(bookingId)).status).toBe('confirmed');
    expect((await readInvoice(bookingId)).status).toBe('open');
  });

  test('stops when it is turned off', async () => {
    await setAutoConfirm(regular, false);
    const bookingId = await requestSession(trainer, regular, getSlotStart(allocateMonday()));
    expect((await readBooking(bookingId)).status).toBe('requested');
  });

  test.each([
    [25, '18:00'],
    [23, '17:00'],
  ])(
    'a move to 18:00 requested %i hours ahead leaves the session at %s',
    async (hoursAhead, expectedTime) => {
      const day = allocateMonday();
      const bookingId = await requestSession(trainer, regular, getSlotStart(day));
      const clock = later(new Date(getSlotStart(day)), -hoursAhead * hourMs);
      await callAt(clock, regular)('requestMove', { bookingId, start: getSlotStart(day, '18:00') });
      expect((await readBooking(bookingId)).start).toEqual(
        new Date(getSlotStart(day, expectedTime)),
      );
    },
  );

  test('is refused for a family that is not a client', async () => {
    await expectRefusal('not-found', setAutoConfirm(sam, true));
  });
});

describe('a seat alert on a full slot', () => {
  let day, bookingId;

  const setSeatAlert = (fields) =>
    callAs(sam)('setSeatAlert', { proId: trainer.uid, start: getSlotStart(day), ...fields });
  const releaseSeat = () => callAs(pat)('cancelBooking', { bookingId });
  const readAlertNotices = () => readNoticeTitles(sam, `/book/${trainer.uid}?day=${day}`);

  beforeEach(async () => {
    day = allocateMonday();
    bookingId = await requestSession(trainer, pat, getSlotStart(day));
    await setSeatAlert({ on: true });
  });

  test('notifies once when the seat is released', async () => {
    await Promise.all([releaseSeat(), releaseSeat()]);
    expect(await readAlertNotices()).toEqual(['A seat has opened']);
  });

  test('notifies when the request holding the seat expires', async () => {
    await runJob('settleBookings', afterExpiry, [bookingId]);
    expect(await readAlertNotices()).toEqual(['A seat has opened']);
  });

  test('does not notify when too few seats are released', async () => {
    await setSeatAlert({ on: true, seats: 2 });
    await releaseSeat();
    expect(await readAlertNotices()).toEqual([]);
  });

  test('does not notify after it is turned off', async () => {
    await setSeatAlert({ on: false });
    await releaseSeat();
    expect(await readAlertNotices()).toEqual([]);
  });
});
