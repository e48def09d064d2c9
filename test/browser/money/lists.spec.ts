import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { actAs } from '../../../dev/actAs';
import { dayMs, later } from '../../../domain/time';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newClient, sendInvoice } from '../../support/money';
import { expectTotal, openFinances } from './helpers';

let pro, parent, childId;

function sendItem(label, amountCents, dueDayOffset) {
  const dueDate = getDayFromToday(dueDayOffset);
  return sendInvoice(pro, parent, { items: [{ label, amountCents }], dueDate });
}

function markPaid(invoiceId, dayOffset) {
  const now = later(new Date(), dayOffset * dayMs);
  return actAs(pro.uid, { now })('markInvoicePaid', { invoiceId, method: 'venmo' });
}

test.beforeAll(async () => {
  const longName = 'Alexandria Montgomery-Featherstonehaugh';
  ({ pro, parent, childId } = await newClient({ name: longName }, { name: '=SUM(A1)' }));
  await markPaid(await sendItem('Last year’s camp', 120000, -400), -400);
  await markPaid(await sendItem('Winter clinic', 8050, -3), 0);
  await sendItem('Shin guards', 1999, -5);
  await sendItem('Spring sessions', 24000, 10);
  const reportedId = await sendItem('Video review', 4500, -2);
  await actAs(parent.uid)('reportInvoicePaid', { invoiceId: reportedId, method: 'venmo' });
  await actAs(pro.uid)('voidInvoice', { invoiceId: await sendItem('Duplicate', 700, 5) });
});

test('Finances shows the totals, and each filter lists its invoices', async ({ open }) => {
  const phone = await open(pro);
  await openFinances(phone);
  await expectTotal(phone, 'Collected', '$1,280.50');
  await expectTotal(phone, 'Outstanding', '$304.99');
  await expectTotal(phone, 'Overdue', '$19.99');
  await phone.audit('finances');

  const expectedRowsByFilter = {
    'To answer': ['Video review'],
    Overdue: ['Shin guards'],
    Due: ['Spring sessions'],
    Paid: ['Winter clinic', 'Last year’s camp'],
    Void: ['Duplicate'],
  };
  const rows = phone.page.getByRole('button', { name: /^=SUM/ });
  for (const [filter, expectedRows] of Object.entries(expectedRowsByFilter)) {
    await phone.tab(filter);
    await expect(rows).toHaveText(expectedRows.map((label) => new RegExp(label)));
  }
});

test('the CSV export holds every invoice and keeps a formula-like name as text', async ({
  open,
}) => {
  const phone = await open(pro);
  await openFinances(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  const { data: rows } = Papa.parse(await readFile(await download.path(), 'utf8'), {
    header: true,
  });
  expect(rows.map((row) => row.Family)).toEqual(Array(6).fill("'=SUM(A1)"));
});

test('Payments groups a family’s invoices by status', async ({ open }) => {
  const phone = await open(parent);
  await phone.tab('Family');
  await phone.tap('Payments');
  await expectTotal(phone, 'To pay', '$259.99');
  await expect(phone.page.getByRole('heading', { level: 2 })).toHaveText([
    'Overdue',
    'Due',
    'Waiting for confirmation',
    'Paid and closed',
  ]);
  await phone.audit('payments');
});

test('a child’s page shows only this year’s paid invoices as spending', async ({ open }) => {
  const phone = await open(parent, { path: `/child/${childId}` });
  await expectTotal(phone, 'Training', '$80.50');
  await phone.text(/^Paid in /).scrollIntoViewIfNeeded();
  await phone.audit('child-spending');
});
