import { dayMs } from '../../../domain/time';
import { withdrawInvoice } from '../../../functions/money/issue';
import { callAt } from '../../support/backend';
import { newClient, sendInvoice } from '../../support/money';
import {
  callAs,
  expectRefusalWithoutChange,
  readInvoice,
  readNoticeTitles,
  readTotals,
} from './helpers';

let pro, parent, invoiceId;

beforeAll(async () => {
  ({ pro, parent } = await newClient());
});

beforeEach(async () => {
  invoiceId = await sendInvoice(pro, parent, { methods: ['venmo', 'check'] });
});

const reportPaid = (method = 'venmo') => callAs(parent, 'reportInvoicePaid', { invoiceId, method });
const markPaid = (method = 'venmo') => callAs(pro, 'markInvoicePaid', { invoiceId, method });
const cancelSource = () => withdrawInvoice({ now: new Date(), services: {} }, invoiceId);

test('a reported payment stays outstanding', async () => {
  const before = await readTotals(pro);
  await reportPaid();
  expect((await readInvoice(invoiceId)).status).toBe('payer_reported');
  expect(await readTotals(pro)).toEqual(before);
});

test('a repeated report notifies the issuer once', async () => {
  await reportPaid();
  await reportPaid();
  expect(await readNoticeTitles(pro, `/invoice/${invoiceId}`)).toEqual([
    'Pat Lee says they’ve paid',
  ]);
});

test('concurrent confirmations collect the amount once', async () => {
  await reportPaid();
  const before = await readTotals(pro);
  await Promise.all([markPaid(), markPaid()]);
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', paidMethod: 'venmo' });
  expect(await readTotals(pro)).toMatchObject({
    collectedCents: before.collectedCents + 15000,
    outstandingCents: before.outstandingCents - 15000,
  });
});

test('"not received" reopens the invoice and notifies the payer', async () => {
  await reportPaid();
  await callAs(pro, 'markInvoiceNotReceived', { invoiceId });
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'open', reportedMethod: null });
  expect(await readNoticeTitles(parent, `/invoice/${invoiceId}`)).toContain('Payment not received');
});

test('the issuer records a cash payment without a report', async () => {
  await markPaid('other');
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', paidMethod: 'other' });
});

test('a refund voids the invoice and lowers the collected total', async () => {
  const before = await readTotals(pro);
  await markPaid();
  await callAs(pro, 'recordRefund', { invoiceId });
  expect((await readInvoice(invoiceId)).status).toBe('void');
  expect((await readTotals(pro)).collectedCents).toBe(before.collectedCents);
});

test('a lapsed pro can still void an invoice', async () => {
  await callAt(Date.now() + 22 * dayMs, pro)('voidInvoice', { invoiceId });
  expect((await readInvoice(invoiceId)).status).toBe('void');
});

test('a cancellation voids an open invoice', async () => {
  await cancelSource();
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'void', refundDue: false });
});

test('a cancellation marks a paid invoice as refund due', async () => {
  await markPaid();
  await cancelSource();
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', refundDue: true });
});

test('a cancelled invoice is voided when its reported payment is not received', async () => {
  await reportPaid();
  await cancelSource();
  await callAs(pro, 'markInvoiceNotReceived', { invoiceId });
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'void', refundDue: false });
});

test('a payer cannot mark their own invoice received', async () => {
  await reportPaid();
  await expectRefusalWithoutChange(pro, 'not-allowed', () =>
    parent.call('markInvoicePaid', { invoiceId, method: 'venmo' }),
  );
});

test('a payer cannot report a method that the invoice does not allow', async () => {
  await expectRefusalWithoutChange(pro, 'method-not-allowed', () => reportPaid('zelle'));
});

test('the issuer cannot record a method that the invoice does not allow', async () => {
  await expectRefusalWithoutChange(pro, 'method-not-allowed', () => markPaid('zelle'));
});

test('a paid invoice cannot be voided', async () => {
  await markPaid();
  await expectRefusalWithoutChange(pro, 'invoice-paid', () =>
    callAs(pro, 'voidInvoice', { invoiceId }),
  );
});

test('a void invoice cannot be reported paid', async () => {
  await callAs(pro, 'voidInvoice', { invoiceId });
  await expectRefusalWithoutChange(pro, 'invoice-void', () => reportPaid());
});

test('an unpaid invoice cannot be refunded', async () => {
  await expectRefusalWithoutChange(pro, 'invoice-open', () =>
    callAs(pro, 'recordRefund', { invoiceId }),
  );
});
