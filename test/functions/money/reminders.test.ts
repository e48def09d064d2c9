import { instantAt, shiftDay } from '../../../domain/time';
import { runJob } from '../../support/backend';
import { getDayFromToday, testTimeZone } from '../../support/dates';
import { newClient, sendInvoice } from '../../support/money';
import { callAs, readNoticeTitles } from './helpers';

const dueDate = getDayFromToday(10);

let pro, parent, invoiceId;

beforeAll(async () => {
  ({ pro, parent } = await newClient());
});

beforeEach(async () => {
  invoiceId = await sendInvoice(pro, parent, { dueDate });
});

/** Runs the job at noon on each of `dayOffsets`, counted from the due date. */
async function runReminders(dayOffsets) {
  for (const dayOffset of dayOffsets) {
    const now = instantAt(shiftDay(dueDate, dayOffset), '12:00', testTimeZone);
    await runJob('remindPayers', now, [invoiceId]);
  }
}

async function readReminderTitles() {
  const titles = await readNoticeTitles(parent, `/invoice/${invoiceId}`);
  return titles.filter((title) => title.startsWith('An invoice is'));
}

test('no reminder is sent four days before the due date', async () => {
  await runReminders([-4]);
  expect(await readReminderTitles()).toEqual([]);
});

test('one reminder is sent in the three days up to the due date', async () => {
  await runReminders([-3, -3, -1, 0]);
  expect(await readReminderTitles()).toEqual(['An invoice is due soon']);
});

test('one more reminder is sent once the invoice is overdue', async () => {
  await runReminders([-3, 1, 1, 30]);
  expect(await readReminderTitles()).toEqual(['An invoice is due soon', 'An invoice is overdue']);
});

test('an out-of-order run sends no "due soon" reminder after the overdue one', async () => {
  await runReminders([1, -3]);
  expect(await readReminderTitles()).toEqual(['An invoice is overdue']);
});

test('no reminder is sent while a reported payment awaits confirmation', async () => {
  await callAs(parent, 'reportInvoicePaid', { invoiceId, method: 'venmo' });
  await runReminders([-3, 1]);
  expect(await readReminderTitles()).toEqual([]);
});
