import { moneyServerStandIns } from '../../../dev/functions/money';
import { hourMs, minuteMs } from '../../../domain/time';
import { callAt, expectRefusal, runJob } from '../../support/backend';
import { addGuardian } from '../../support/family';
import { newClient, sendInvoice } from '../../support/money';
import {
  approveCharge,
  callAs,
  expectRefusalWithoutChange,
  readInvoice,
  readTotals,
} from './helpers';

let pro, parent, guardian, invoiceId;

beforeAll(async () => {
  const client = await newClient();
  ({ pro, parent } = client);
  guardian = await addGuardian(parent, [client.childId]);
});

beforeEach(async () => {
  invoiceId = await sendInvoice(pro, parent);
});

const startPayment = (payer = parent) => callAs(payer, 'startCardPayment', { invoiceId });

const confirmPayment = (cardPaymentId, payer = parent) =>
  callAs(payer, 'markInvoicePaid', { invoiceId, method: 'card', cardPaymentId });

/** The same three steps as the app's `useCardPayment`. */
async function payByCard(payer = parent) {
  const { alreadyPaid } = await startPayment(payer);
  if (!alreadyPaid) await confirmPayment(await approveCharge(pro, invoiceId), payer);
}

async function expectOneRecordedCharge() {
  const charges = await moneyServerStandIns.cards.listPayments(invoiceId);
  expect(charges).toMatchObject([{ amountCents: 15000 }]);
  expect(await readInvoice(invoiceId)).toMatchObject({
    status: 'paid',
    paidMethod: 'card',
    cardPaymentId: charges[0].id,
    history: [{ kind: 'issued' }, { kind: 'paid' }],
  });
}

test('a double tap charges once', async () => {
  const before = await readTotals(pro);
  await Promise.all([payByCard(), payByCard()]);
  await expectOneRecordedCharge();
  expect((await readTotals(pro)).collectedCents).toBe(before.collectedCents + 15000);
});

test('two guardians paying concurrently are charged once', async () => {
  await Promise.all([payByCard(parent), payByCard(guardian)]);
  await expectOneRecordedCharge();
});

test('a retry after a lost reply stops before the charge', async () => {
  await payByCard();
  expect(await startPayment()).toEqual({ alreadyPaid: true });
});

describe('a charge whose confirmation was interrupted', () => {
  beforeEach(async () => {
    await startPayment();
    await approveCharge(pro, invoiceId);
  });

  test('is recorded when the payer reopens the invoice', async () => {
    await callAs(parent, 'recoverCardPayment', { invoiceId });
    await expectOneRecordedCharge();
  });

  test('is recorded when another guardian starts to pay', async () => {
    expect(await startPayment(guardian)).toEqual({ alreadyPaid: true });
    await expectOneRecordedCharge();
  });

  test('is recorded by the scheduled job', async () => {
    await runJob('recoverCardPayments', Date.now() + 5 * minuteMs, [invoiceId]);
    await expectOneRecordedCharge();
  });

  test('prevents the issuer from voiding the invoice', async () => {
    await expectRefusal('invoice-paid', callAs(pro, 'voidInvoice', { invoiceId }));
    await expectOneRecordedCharge();
  });
});

test('the job stops checking a payment that has no charge after 24 hours', async () => {
  await startPayment();
  await runJob('recoverCardPayments', Date.now() + 25 * hourMs, [invoiceId]);
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'open', cardStartedAt: null });
});

test('a charge that completes after the invoice was voided becomes a refund due', async () => {
  await startPayment();
  await callAs(pro, 'voidInvoice', { invoiceId });
  await confirmPayment(await approveCharge(pro, invoiceId));
  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', refundDue: true });
});

test('a charge that completes after another guardian reported a payment is paid twice', async () => {
  await startPayment();
  await callAs(guardian, 'reportInvoicePaid', { invoiceId, method: 'venmo' });
  await confirmPayment(await approveCharge(pro, invoiceId));
  expect(await readInvoice(invoiceId)).toMatchObject({ paidTwice: true, waitingOn: 'issuer' });
});

describe('a charge that completes after a Venmo payment was recorded', () => {
  beforeEach(async () => {
    await startPayment();
    await callAs(pro, 'markInvoicePaid', { invoiceId, method: 'venmo' });
    await confirmPayment(await approveCharge(pro, invoiceId));
  });

  test('marks the invoice as paid twice', async () => {
    expect(await readInvoice(invoiceId)).toMatchObject({ paidTwice: true, waitingOn: 'issuer' });
  });

  test('can be refunded while the invoice stays paid', async () => {
    await callAs(pro, 'recordRefund', { invoiceId, extraPayment: true });
    expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', paidTwice: false });
  });
});

test.each(['pay_invented', undefined])('the card payment id %s is refused', async (paymentId) => {
  await expectRefusalWithoutChange(pro, 'card-unconfirmed', () => confirmPayment(paymentId));
});

test('a card payment reused from another invoice is refused', async () => {
  await payByCard();
  const { cardPaymentId } = await readInvoice(invoiceId);
  invoiceId = await sendInvoice(pro, parent);
  await expectRefusalWithoutChange(pro, 'card-unconfirmed', () => confirmPayment(cardPaymentId));
});

test('a card payment of the wrong amount is refused', async () => {
  const cardPaymentId = await approveCharge(pro, invoiceId, 14999);
  await expectRefusalWithoutChange(pro, 'card-unconfirmed', () => confirmPayment(cardPaymentId));
});

test('a card payment is refused on an invoice that does not allow cards', async () => {
  invoiceId = await sendInvoice(pro, parent, { methods: ['venmo'] });
  const cardPaymentId = await approveCharge(pro, invoiceId);
  await expectRefusalWithoutChange(pro, 'method-not-allowed', () => startPayment());
  await expectRefusalWithoutChange(pro, 'method-not-allowed', () => confirmPayment(cardPaymentId));
});

test.each(['startCardPayment', 'recoverCardPayment', 'markInvoicePaid'])(
  '%s is refused when the server has no card service',
  async (name) => {
    const input = { invoiceId, method: 'card', cardPaymentId: 'pay_1' };
    await expect(callAt(Date.now(), parent, {})(name, input)).rejects.toThrow(
      'Paying by card is not available yet.',
    );
  },
);
