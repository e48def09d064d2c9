import { moneyDevActions } from '../../../dev/functions/money';
import { dayMs, hourMs, later } from '../../../domain/time';
import { renewPlans } from '../../../functions/money/plans';
import { callAt, expectRefusal, readStored, runJob, waitUntil } from '../../support/backend';
import { createConfirmedBooking, createRequestedBooking } from '../../support/booking';
import { makeClient, sendInvoice } from '../../support/money';
import { addChild, endTrial, newParent, newPro } from '../../support/people';
import { callAs, readInvoice, readNoticeTitles } from './helpers';

const readProfile = (pro) => readStored('proProfiles', pro.uid);
const getDaysFromNow = (dayCount) => later(new Date(), dayCount * dayMs);
const createTrialPro = () => newPro('coach', { verifyStatus: 'not_started' });

async function subscribePro(pro) {
  await moneyDevActions.startPlan(pro.uid);
  return callAs(pro, 'confirmPlan', {});
}

describe('after a trial ends with no plan', () => {
  let pro, confirmedId, requestedId;

  beforeAll(async () => {
    pro = await newPro('trainer');
    const parent = await newParent();
    const childId = await addChild(parent);
    confirmedId = await createConfirmedBooking(pro, parent, [childId]);
    requestedId = await createRequestedBooking(pro, parent, [childId], { time: '19:00' });
    await endTrial(pro);
    await runJob('endTrials', Date.now(), [pro.uid]);
  });

  test('the pro is lapsed and notified', async () => {
    expect((await readProfile(pro)).subStatus).toBe('lapsed');
    expect(await readNoticeTitles(pro, '/subscription')).toEqual(['Your free trial has ended']);
  });

  test('the listing is hidden', async () => {
    expect((await readStored('listings', pro.uid)).status).toBe('hidden');
  });

  test('a confirmed booking stays', async () => {
    expect((await readStored('bookings', confirmedId)).status).toBe('confirmed');
  });

  test('a booking request cannot be accepted', async () => {
    const input = { bookingId: requestedId, decision: 'confirm' };
    await expectRefusal('pro-lapsed', callAs(pro, 'respondBooking', input));
  });

  test('the pro can still pay an invoice for their own child', async () => {
    const issuer = await newPro('coach');
    await makeClient(issuer, pro, [await addChild(pro)]);
    const invoiceId = await sendInvoice(issuer, pro);
    await callAs(pro, 'reportInvoicePaid', { invoiceId, method: 'venmo' });
    expect((await readInvoice(invoiceId)).status).toBe('payer_reported');
  });

  test('a plan that only the app claims is refused', async () => {
    const before = await readProfile(pro);
    await expectRefusal('no-plan', pro.call('confirmPlan', { status: 'active' }));
    expect(await readProfile(pro)).toEqual(before);
  });
});

test('subscribing after a lapse publishes the listing again', async () => {
  const pro = await newPro('trainer');
  await moneyDevActions.setPlan(pro.uid, 'lapsed');
  await subscribePro(pro);
  expect((await readProfile(pro)).subStatus).toBe('active');
  await waitUntil(async () =>
    expect((await readStored('listings', pro.uid)).status).toBe('published'),
  );
});

test('the trial reminder is sent once, in the last three days', async () => {
  const pro = await createTrialPro();
  await runJob('endTrials', getDaysFromNow(17), [pro.uid]);
  expect(await readNoticeTitles(pro, '/subscription')).toEqual([]);

  await runJob('endTrials', getDaysFromNow(19), [pro.uid]);
  await runJob('endTrials', getDaysFromNow(20), [pro.uid]);
  expect(await readNoticeTitles(pro, '/subscription')).toEqual([
    expect.stringMatching(/^Your free trial ends /),
  ]);
});

test('a cancelled plan lapses at the end of its paid period', async () => {
  const pro = await createTrialPro();
  await subscribePro(pro);
  await moneyDevActions.cancelPlan(pro.uid);

  await runJob('renewPlans', getDaysFromNow(29), [pro.uid]);
  expect((await readProfile(pro)).subStatus).toBe('active');
  await runJob('renewPlans', getDaysFromNow(30), [pro.uid]);
  expect((await readProfile(pro)).subStatus).toBe('lapsed');
});

test('a plan that the vendor renewed is extended', async () => {
  const pro = await createTrialPro();
  const firstEnd = new Date((await subscribePro(pro)).endsAt);
  const plans = { getPlan: async () => ({ endsAt: later(firstEnd, 30 * dayMs), renews: true }) };

  await renewPlans.run(
    { now: later(firstEnd, hourMs), services: { plans } },
    (id) => id === pro.uid,
  );
  expect(await readProfile(pro)).toMatchObject({
    subStatus: 'active',
    planEndsAt: later(firstEnd, 31 * dayMs),
  });
});

test('subscribing is refused when the server has no plan service', async () => {
  const pro = await createTrialPro();
  await expect(callAt(Date.now(), pro, {})('confirmPlan', {})).rejects.toThrow(
    'Subscribing is not available yet.',
  );
});
