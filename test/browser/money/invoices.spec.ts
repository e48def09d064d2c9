import { actAs } from '../../../dev/actAs';
import { read, ref } from '../../../functions/core/store';
import { expect, test } from '../../support/browser';
import { newClient, readIssuedInvoices, sendInvoice } from '../../support/money';
import { newFamilyOn, newTeam } from '../../support/teams';
import { expectTotal, openFinances } from './helpers';

test('a coach’s Venmo invoice is reported, received and collected @check-7', async ({ open }) => {
  const team = await newTeam();
  const [family] = await Promise.all([newFamilyOn(team), newFamilyOn(team, { name: 'Kim Diaz' })]);
  const coach = await open(team.coach, { path: `/team/${team.id}?tab=finances` });
  await expectTotal(coach, 'Collected', '$0.00');
  await coach.audit('team-finances-empty');
  await coach.tap('New invoice');
  await coach.select('Family', 'Pat Lee');
  await coach.fill({ Description: 'Spring dues', Amount: '$150' });
  for (const method of ['Card', 'Zelle', 'Cash App', 'Check']) await coach.choose(method);
  await coach.audit('new-invoice');
  await coach.tap('Send invoice');
  await coach.expectText('To Pat Lee');

  const parent = await open(family);
  await parent.tab('Family');
  await parent.tap('Payments');
  await parent.tap('Casey Reed');
  await parent.expectText('Send $150.00 on Venmo to', '@jo-park');
  await parent.audit('pay-by-venmo');
  await parent.tap("I've paid");
  await parent.expectText('Waiting for Casey Reed to confirm your payment.');

  await coach.expectText('Pat Lee says they paid by Venmo.');
  await coach.audit('confirm-payment');
  await coach.tap('Received');
  await parent.expectText('Share receipt');
  await coach.tap('Back');
  await expectTotal(coach, 'Collected', '$150.00');
  expect(await readIssuedInvoices(team.coach)).toMatchObject([
    { status: 'paid', methods: ['venmo'] },
  ]);
});

test('a coach bills the whole roster in one step', async ({ open }) => {
  const team = await newTeam();
  await newFamilyOn(team, { children: ['Ash', 'Robin', 'Sky'] });
  const coach = await open(team.coach, { path: `/team/${team.id}?tab=finances` });
  await coach.tap('Bill the roster');
  await coach.fill({ Description: 'Tournament entry', Amount: '1.234' });
  await coach.tap('Send 3 invoices');
  await coach.expectText('Enter an amount like 45 or 19.99.');
  await coach.fill({ Amount: '19.99' });
  await coach.audit('bill-roster');
  await coach.tap('Send 3 invoices');
  await expectTotal(coach, 'Outstanding', '$59.97');
  await coach.audit('team-finances');

  const expectedTextByFilter = {
    'To answer': 'Nothing to answer',
    Overdue: 'Nothing is overdue',
    Due: 'Tournament entry',
    Paid: 'Nothing paid yet',
    Void: 'No void invoices',
  };
  for (const [filter, expectedText] of Object.entries(expectedTextByFilter)) {
    await coach.tab(filter);
    await coach.expectText(expectedText);
  }
});

test.describe('a trainer with one client', () => {
  let pro, parent;

  test.beforeAll(async () => {
    ({ pro, parent } = await newClient());
    // T7 sets the browser's clock to a fixed date, at which the trial must still be running.
    await ref('proProfiles', pro.uid).update({ trialEndsAt: new Date('2099-01-01') });
  });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Honolulu']) {
    test(`T7: a due date picked in ${timezoneId} is stored and shown unchanged`, async ({
      open,
    }) => {
      const phone = await open(pro, { timezoneId });
      await phone.page.clock.setSystemTime('2027-02-10T20:00Z');
      await openFinances(phone);
      await phone.tap('New invoice');
      await phone.fill({ Description: 'Clinic', Amount: '45' });
      await phone.pickDate('Due date', '2027-03-01');
      await phone.tap('Send invoice');
      await phone.expectText('To Pat Lee', 'Monday, March 1');
      const invoiceId = phone.page.url().split('/').at(-1);
      expect(await read(ref('invoices', invoiceId))).toMatchObject({ dueDate: '2027-03-01' });
    });
  }

  test('an issuer rejects a report, records cash and then a refund', async ({ open }) => {
    const invoiceId = await sendInvoice(pro, parent);
    await actAs(parent.uid)('reportInvoicePaid', { invoiceId, method: 'venmo' });
    const phone = await open(pro, { path: `/invoice/${invoiceId}` });
    await phone.tap('Not received');
    await phone.tap('Record a payment');
    await phone.choose('Cash or other');
    await phone.audit('record-payment');
    await phone.tap('Mark as paid');
    await phone.expectText('Paid · Cash or other');
    await phone.tap('Record a refund');
    await phone.tap('I’ve refunded it');
    await phone.expectText(/^Refunded$/);
  });

  test('an issuer voids an open invoice', async ({ open }) => {
    const phone = await open(pro, { path: `/invoice/${await sendInvoice(pro, parent)}` });
    await phone.tap('Void invoice');
    await phone.tap('Void it');
    await phone.expectText(/^Voided$/);
  });
});
