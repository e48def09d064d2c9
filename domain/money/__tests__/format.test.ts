import Papa from 'papaparse';
import { buildInvoicesCsv, formatReceipt } from '../format';
import { buildPaymentLink } from '../methods';
import { confirmReceipt } from '../transitions';
import { buildSampleInvoice } from './samples';

const now = new Date('2027-04-10T17:00Z');

const exportRow = (invoice) =>
  Papa.parse(buildInvoicesCsv([invoice], now), { header: true }).data[0];

test.each(['=SUM(A1)', '+1', '-1', '@cmd'])('the CSV keeps the name %s as text', (payerName) => {
  expect(exportRow(buildSampleInvoice({ payerName })).Family).toBe(`'${payerName}`);
});

test('the CSV keeps commas and quotes in a label', () => {
  const label = 'Jersey, size "M"';
  const row = exportRow(buildSampleInvoice({ items: [{ label, amountCents: 120099 }] }));
  expect(row).toMatchObject({ Items: label, Total: '1200.99' });
});

test('the Venmo link holds the amount and the encoded note', () => {
  const invoice = buildSampleInvoice({ items: [{ label: 'Kit&amount=1 #2', amountCents: 15000 }] });
  expect(buildPaymentLink(invoice, 'venmo')).toBe(
    'https://venmo.com/jo-park?txn=pay&amount=150.00&note=Kit%26amount%3D1%20%232',
  );
});

test('the Cash App link holds the amount', () => {
  expect(buildPaymentLink(buildSampleInvoice(), 'cashapp')).toBe('https://cash.app/$jopark/150.00');
});

test('the receipt lists the parties, the method and the total', () => {
  const paid = confirmReceipt('venmo')(buildSampleInvoice(), now);
  expect(formatReceipt(paid, now).split('\n').filter(Boolean)).toEqual([
    'Pinnie receipt',
    'From: Jo Park',
    'Billed to: Pat Lee',
    'For: Robin',
    'Paid on: Apr 10, 2027',
    'Paid by: Venmo',
    'Spring dues: $150.00',
    'Total paid: $150.00',
  ]);
});
