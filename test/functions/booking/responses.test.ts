import { dayMs, hourMs, later } from '../../../domain/time';
import { bookingLifecycle } from '../../../functions/booking/lifecycle';
import { ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored, runJob } from '../../support/backend';
import { addWindow, createFamily, createPermanentPro, getSlotStart } from '../../support/booking';
import { getDayFromToday } from '../../support/dates';
import {
  createMondayAllocator,
  bookSession,
  callAs,
  firstMonday,
  getOutcome,
  readBooking,
  readInvoice,
  readNoticeTitles,
  requestSession,
} from './helpers';

const allocateMonday = createMondayAllocator();

let trainer, easternTrainer, pat, sam;

beforeAll(async () => {
  [trainer, easternTrainer, pat, sam] = await Promise.all([
    createPermanentPro(),
    createPermanentPro('trainer', 'America/New_York'),
    createFamily(),
    createFamily('Sam Diaz', ['Alex']),
  ]);
  await Promise.all([
    addWindow(trainer, firstMonday),
    addWindow(easternTrainer, '2027-03-22', { start: '09:00', end: '13:00' }),
    addWindow(easternTrainer, '2027-03-14', { start: '10:00', end: '11:00' }),
  ]);
});

const allocateStart = () => getSlotStart(allocateMonday());
const addHours = (instant, hours) => later(new Date(instant), hours * hourMs);

describe('responding', () => {
  test('confirming issues the invoice, due on the day of the session', async () => {
    const day = allocateMonday();
    const bookingId = await bookSession(trainer, pat, getSlotStart(day));
    expect(await readInvoice(bookingId)).toMatchObject({
      status: 'open',
      totalCents: 6000,
      dueDate: day,
      payerId: pat.uid,
    });
  });

  test('confirming twice concurrently notifies the family once', async () => {
    const bookingId = await requestSession(trainer, pat, allocateStart());
    const confirmBooking = () =>
      callAs(trainer)('respondBooking', { bookingId, decision: 'confirm' });
    await Promise.all([confirmBooking(), confirmBooking()]);
    expect(await readNoticeTitles(pat, `/booking/${bookingId}`)).toEqual(['Booking confirmed']);
  });

  test('declining releases the seat', async () => {
    const start = allocateStart();
    const bookingId = await requestSession(trainer, pat, start);
    await callAs(trainer)('respondBooking', { bookingId, decision: 'decline' });
    expect(await getOutcome(requestSession(trainer, sam, start))).toBe('ok');
  });

  test('another trainer cannot respond', async () => {
    const bookingId = await requestSession(trainer, pat, allocateStart());
    await expectRefusal(
      'not-found',
      callAs(easternTrainer)('respondBooking', { bookingId, decision: 'confirm' }),
    );
  });

  test('a cancelled request cannot be confirmed', async () => {
    const bookingId = await requestSession(trainer, pat, allocateStart());
    await callAs(pat)('cancelBooking', { bookingId });
    await expectRefusal(
      'booking-cancelled',
      callAs(trainer)('respondBooking', { bookingId, decision: 'confirm' }),
    );
  });
});

describe('expiry', () => {
  const clock = '2027-03-12T22:00:00Z';
  const expiry = '2027-03-14T22:00:01Z';

  test('T2: a request expires after 48 elapsed hours across a DST transition', async () => {
    const bookingId = await requestSession(easternTrainer, pat, '2027-03-22T13:00:00Z', { clock });
    await runJob('settleBookings', '2027-03-14T21:30:00Z', [bookingId]);
    expect((await readBooking(bookingId)).status).toBe('requested');
    await runJob('settleBookings', expiry, [bookingId]);
    expect(await readBooking(bookingId)).toMatchObject({ status: 'declined', closedBy: 'pinnie' });
  });

  test('an expired request cannot be confirmed, even before the job runs', async () => {
    const bookingId = await requestSession(easternTrainer, pat, '2027-03-22T14:00:00Z', { clock });
    await expectRefusal(
      'request-expired',
      callAt(expiry, easternTrainer)('respondBooking', { bookingId, decision: 'confirm' }),
    );
  });

  test('a confirmation with an earlier clock cannot reclaim a reassigned seat', async () => {
    const start = '2027-03-22T15:00:00Z';
    const bookingId = await requestSession(easternTrainer, pat, start, { clock });
    await requestSession(easternTrainer, sam, start, { clock: expiry });
    const callBeforeExpiry = callAt('2027-03-14T21:59:59Z', easternTrainer);
    await expectRefusal(
      'request-expired',
      callBeforeExpiry('respondBooking', { bookingId, decision: 'confirm' }),
    );
  });

  test('a request expires at its start if that is under 48 hours away', async () => {
    const start = allocateStart();
    const bookingId = await requestSession(trainer, pat, start, { clock: addHours(start, -3) });
    await runJob('settleBookings', start, [bookingId]);
    expect((await readBooking(bookingId)).status).toBe('declined');
  });
});

describe('a confirmed booking', () => {
  test('is completed at its end', async () => {
    const start = allocateStart();
    const bookingId = await bookSession(trainer, pat, start);
    await runJob('settleBookings', addHours(start, 0.9), [bookingId]);
    expect((await readBooking(bookingId)).status).toBe('confirmed');
    await runJob('settleBookings', addHours(start, 1), [bookingId]);
    expect(await readBooking(bookingId)).toMatchObject({ status: 'completed', dueAt: null });
  });

  test('sends each side one reminder the day before, even if the job runs twice', async () => {
    const start = allocateStart();
    const bookingId = await bookSession(trainer, pat, start);
    const runReminders = () => runJob('settleBookings', addHours(start, -24), [bookingId]);
    await runJob('settleBookings', addHours(start, -30), [bookingId]);
    await Promise.all([runReminders(), runReminders()]);
    expect(await readNoticeTitles(pat, `/booking/${bookingId}`)).toEqual([
      'Booking confirmed',
      'Session coming up',
    ]);
    expect(await readNoticeTitles(trainer, `/booking/${bookingId}`)).toEqual([
      'New booking request',
      'Session coming up',
    ]);
  });

  test('cannot be cancelled after its end', async () => {
    const start = allocateStart();
    const bookingId = await bookSession(trainer, pat, start);
    await expectRefusal(
      'booking-completed',
      callAt(addHours(start, 1), pat)('cancelBooking', { bookingId }),
    );
  });
});

describe('cancelling', () => {
  test.each([
    ['08:30', false],
    ['09:30', true],
  ])(
    'T3: at %s on the day before a DST transition, lateCancellation is %s',
    async (time, expected) => {
      const bookingId = await bookSession(easternTrainer, pat, '2027-03-14T14:00:00Z');
      await callAt(`2027-03-13T${time}:00-05:00`, pat)('cancelBooking', { bookingId });
      expect((await readBooking(bookingId)).lateCancellation).toBe(expected);
    },
  );

  test('voids an open invoice', async () => {
    const bookingId = await bookSession(trainer, pat, allocateStart());
    await callAs(pat)('cancelBooking', { bookingId });
    expect((await readInvoice(bookingId)).status).toBe('void');
  });

  test('marks a paid invoice as refund due', async () => {
    const bookingId = await bookSession(trainer, pat, allocateStart());
    await callAs(trainer)('markInvoicePaid', {
      invoiceId: `booking-${bookingId}`,
      method: 'venmo',
    });
    await callAs(trainer)('cancelBooking', { bookingId });
    expect(await readInvoice(bookingId)).toMatchObject({ status: 'paid', refundDue: true });
  });

  test('is refused for another family', async () => {
    const bookingId = await requestSession(trainer, pat, allocateStart());
    await expectRefusal('not-found', callAs(sam)('cancelBooking', { bookingId }));
  });

  test.each([
    ['kept', 'open'],
    ['waived', 'void'],
  ])('late, with the fee %s, leaves the invoice %s', async (lateFee, expectedStatus) => {
    const start = allocateStart();
    const bookingId = await bookSession(trainer, pat, start);
    await callAt(addHours(start, -2), pat)('cancelBooking', { bookingId });
    await callAt(addHours(start, -1), trainer)('decideLateFee', { bookingId, lateFee });
    expect((await readInvoice(bookingId)).status).toBe(expectedStatus);
  });

  test('late by the trainer voids the invoice', async () => {
    const start = allocateStart();
    const bookingId = await bookSession(trainer, pat, start);
    await callAt(addHours(start, -2), trainer)('cancelBooking', { bookingId });
    expect((await readInvoice(bookingId)).status).toBe('void');
  });
});

// These use the real clock, because profile triggers run in the Functions emulator.
describe('a change in the pro’s standing', () => {
  let pro, confirmedId, requestedId;

  beforeAll(async () => {
    const [day, clock] = [getDayFromToday(5), new Date()];
    const family = await createFamily();
    pro = await createPermanentPro();
    await addWindow(pro, day);
    confirmedId = await bookSession(pro, family, getSlotStart(day), { clock });
    requestedId = await requestSession(pro, family, getSlotStart(day, '18:00'), { clock });
    await ref('proProfiles', pro.uid).update({ trialEndsAt: later(clock, -dayMs) });
  });

  async function runProChangedHook() {
    const profile = await readStored('proProfiles', pro.uid);
    await bookingLifecycle.proChanged({ now: new Date(), services: {} }, profile);
  }

  test('a lapsed pro cannot confirm', async () => {
    await expectRefusal(
      'pro-lapsed',
      callAt(new Date(), pro)('respondBooking', { bookingId: requestedId, decision: 'confirm' }),
    );
  });

  test('a lapse keeps confirmed bookings', async () => {
    await runProChangedHook();
    expect((await readBooking(confirmedId)).status).toBe('confirmed');
  });

  test('a rejection cancels every open booking', async () => {
    await ref('proProfiles', pro.uid).update({ verifyStatus: 'rejected' });
    await runProChangedHook();
    for (const bookingId of [confirmedId, requestedId]) {
      expect(await readBooking(bookingId)).toMatchObject({
        status: 'cancelled',
        closedBy: 'pinnie',
      });
    }
  });
});

test('a late childChanged hook does not cancel the booking of a deleted child', async () => {
  const family = await createFamily();
  const bookingId = await bookSession(trainer, family, allocateStart());
  const [childId] = (await readBooking(bookingId)).childIds;
  const child = await readStored('children', childId);
  await ref('children', childId).delete();

  await bookingLifecycle.childChanged({ now: new Date(firstMonday), services: {} }, child);

  expect((await readBooking(bookingId)).status).toBe('confirmed');
});
