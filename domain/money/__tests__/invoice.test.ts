import { getInvoiceStage } from '../invoice';
import { getMonthlyCollected, getTallyDelta, getTotals } from '../tally';
import { confirmReceipt, reportPayment } from '../transitions';
import { buildSampleInvoice } from './samples';

const invoice = buildSampleInvoice();

const getOverdueCents = (tallied, now) =>
  getTotals(getTallyDelta([], [tallied]), invoice.timeZone, now).overdueCents;

test.each([
  ['2027-04-16T06:59Z', 'due', 0],
  ['2027-04-16T07:00Z', 'overdue', 15000],
])('M1: at %s the invoice is %s', (instant, expectedStage, expectedOverdueCents) => {
  expect(getInvoiceStage(invoice, new Date(instant))).toBe(expectedStage);
  expect(getOverdueCents(invoice, new Date(instant))).toBe(expectedOverdueCents);
});

test('M1: a payer_reported invoice is never overdue', () => {
  const now = new Date('2027-06-01T12:00Z');
  const reported = reportPayment('venmo')(invoice, now);
  expect(getInvoiceStage(reported, now)).toBe('waiting');
  expect(getOverdueCents(reported, now)).toBe(0);
});

test('a changed due date moves the amount between tally entries', () => {
  expect(getTallyDelta([invoice], [{ ...invoice, dueDate: '2027-05-01' }])).toEqual({
    open: { '2027-04-15': -15000, '2027-05-01': 15000 },
  });
});

test('a payment counts toward the month of the issuer’s time zone', () => {
  const paid = confirmReceipt('venmo')(invoice, new Date('2027-05-01T03:00Z'));
  expect(getMonthlyCollected(getTallyDelta([], [paid]), '2027-05', 2)).toEqual([
    { month: '2027-04', cents: 15000 },
    { month: '2027-05', cents: 0 },
  ]);
});
