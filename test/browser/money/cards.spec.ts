import { moneyServerStandIns } from '../../../dev/functions/money';
import { testCards } from '../../../dev/standIns/money/testCards';
import { read, ref } from '../../../functions/core/store';
import { expect, test } from '../../support/browser';
import { fillCard, newClient, sendInvoice } from '../../support/money';

let pro, parent;

test.beforeAll(async () => {
  ({ pro, parent } = await newClient());
});

async function openCardSheet(open) {
  const invoiceId = await sendInvoice(pro, parent);
  const phone = await open(parent, { path: `/invoice/${invoiceId}` });
  await phone.tap('Pay by card');
  return { phone, invoiceId };
}

async function submitCard(phone, cardNumber) {
  await fillCard(phone, cardNumber);
  await phone.tap('Pay $150.00');
}

async function expectOneRecordedCharge(invoiceId) {
  const charges = await moneyServerStandIns.cards.listPayments(invoiceId);
  expect(charges).toMatchObject([{ amountCents: 15000 }]);
  expect(await read(ref('invoices', invoiceId))).toMatchObject({
    status: 'paid',
    cardPaymentId: charges[0].id,
  });
}

test('a card invoice is paid after a typo and a decline @check-8', async ({ open }) => {
  const { phone, invoiceId } = await openCardSheet(open);
  await submitCard(phone, '4242424242424241');
  await expect(phone.control('textbox', 'Card number')).toHaveValue('4242 4242 4242 4241');
  await phone.expectText('Check the card number.');
  await submitCard(phone, testCards.declined);
  await phone.expectText('Your card was declined. Nothing was charged.');
  await phone.audit('card-declined');
  await submitCard(phone, testCards.approved);
  await phone.expectText('Share receipt');
  await expectOneRecordedCharge(invoiceId);
  await phone.audit('receipt');
});

test('the card number reaches no request, log or storage', async ({ open }) => {
  const { phone } = await openCardSheet(open);
  const outputs = [];
  phone.page.on('request', (request) => outputs.push(request.url(), request.postData()));
  phone.page.on('console', (message) => outputs.push(message.text()));
  await submitCard(phone, testCards.approved);
  await phone.expectText('Share receipt');
  outputs.push(await phone.page.evaluate(() => JSON.stringify(localStorage)));

  expect(outputs.join()).toContain('cardPaymentId');
  expect(outputs.join()).not.toMatch(/(4242( |\+|%20)?){4}/);
});

test('a payment whose confirmation was interrupted is recorded on reopening', async ({ open }) => {
  const { phone, invoiceId } = await openCardSheet(open);
  await phone.page.route('**/markInvoicePaid', (route) => route.abort());
  await submitCard(phone, testCards.approved);
  await phone.expectText('you won’t be charged twice');
  await phone.page.reload();
  await phone.expectText('Share receipt');
  await expectOneRecordedCharge(invoiceId);
});

test('paying offline is refused and charges nothing', async ({ open }) => {
  const { phone, invoiceId } = await openCardSheet(open);
  await phone.page.context().setOffline(true);
  await submitCard(phone, testCards.approved);
  await phone.expectText("You're offline. Check your connection and try again.");
  expect(await moneyServerStandIns.cards.listPayments(invoiceId)).toEqual([]);
});
