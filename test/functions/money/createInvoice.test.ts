import { callAt, expectRefusal } from '../../support/backend';
import { addGuardian } from '../../support/family';
import { buildInvoiceInput, makeClient, newClient, sendInvoice } from '../../support/money';
import { addChild, newParent, newPro } from '../../support/people';
import { dayMs } from '../../../domain/time';
import {
  callAs,
  expectRefusalWithoutChange,
  readInvoice,
  readNoticeTitles,
  readTotals,
} from './helpers';

let pro, parent, childId;

beforeAll(async () => {
  const paymentMethods = { card: true, venmo: 'jo-park', zelle: 'jo@example.com' };
  ({ pro, parent, childId } = await newClient({ paymentMethods }));
});

const expectCreateRefusal = (reason, input) =>
  expectRefusalWithoutChange(pro, reason, () => callAs(pro, 'createInvoice', input));

test.each(['booking-abc', 'fee-abc-0'])('the reserved id %s is refused', (invoiceId) =>
  expectCreateRefusal('invalid-input', buildInvoiceInput(parent, { invoiceId })),
);

test('the total is the sum of the items, with no fee', async () => {
  const items = [
    { label: 'Dues', amountCents: 1999 },
    { label: 'Jersey', amountCents: 820 },
  ];
  const input = buildInvoiceInput(parent, { items });
  await pro.call('createInvoice', input);
  expect(await readInvoice(input.invoiceId)).toMatchObject({ status: 'open', totalCents: 2819 });
});

test('the invoice holds the handles of the allowed methods only', async () => {
  const invoiceId = await sendInvoice(pro, parent, { methods: ['venmo'] });
  expect((await readInvoice(invoiceId)).handles).toEqual({ venmo: 'jo-park' });
});

test('concurrent duplicates create one invoice and one notice', async () => {
  const before = await readTotals(pro);
  const input = buildInvoiceInput(parent);
  await Promise.all([callAs(pro, 'createInvoice', input), callAs(pro, 'createInvoice', input)]);
  expect((await readTotals(pro)).outstandingCents).toBe(before.outstandingCents + 15000);
  expect(await readNoticeTitles(parent, `/invoice/${input.invoiceId}`)).toEqual([
    'New invoice from Jo Park',
  ]);
});

test.each([
  ['items', { items: [{ label: 'Spring dues', amountCents: 16000 }] }],
  ['childIds', { childIds: [] }],
])('a retry with edited %s is refused', async (_, edits) => {
  const invoiceId = await sendInvoice(pro, parent);
  await expectCreateRefusal('already-sent', buildInvoiceInput(parent, { invoiceId, ...edits }));
});

test('an invoice to a stranger is refused', async () => {
  await expectCreateRefusal('not-a-client', buildInvoiceInput(await newParent()));
});

test('an invoice for a child who is not a client is refused', async () => {
  const childIds = [await addChild(parent, { firstName: 'Sky' })];
  await expectCreateRefusal('not-found', buildInvoiceInput(parent, { childIds }));
});

test('a method that the issuer does not offer is refused', async () => {
  await expectCreateRefusal(
    'method-not-offered',
    buildInvoiceInput(parent, { methods: ['check'] }),
  );
});

test.each([
  ['no items', { items: [] }],
  ['21 items', { items: Array(21).fill({ label: 'Dues', amountCents: 100 }) }],
  ['a zero amount', { items: [{ label: 'Dues', amountCents: 0 }] }],
  ['fractional cents', { items: [{ label: 'Dues', amountCents: 19.99 }] }],
  ['a blank label', { items: [{ label: ' ', amountCents: 100 }] }],
  ['an impossible date', { dueDate: '2027-02-30' }],
  ['no methods', { methods: [] }],
])('an invoice with %s is refused', async (_, overrides) => {
  await expectCreateRefusal('invalid-input', buildInvoiceInput(parent, overrides));
});

test('an id that belongs to another issuer is refused', async () => {
  const invoiceId = await sendInvoice(pro, parent);
  const otherPro = await newPro('media');
  await makeClient(otherPro, parent, [childId]);
  await expectRefusalWithoutChange(pro, 'not-found', () =>
    sendInvoice(otherPro, parent, { invoiceId }),
  );
});

test('a lapsed pro cannot invoice', async () => {
  const afterTrial = new Date(Date.now() + 22 * dayMs);
  await expectRefusal('pro-lapsed', sendInvoice(pro, parent, { now: afterTrial }));
});

test('a card invoice is refused when the server has no card service', async () => {
  await expect(
    callAt(Date.now(), pro, {})('createInvoice', buildInvoiceInput(parent)),
  ).rejects.toThrow('Paying by card is not available yet.');
});

test('a guardian of one sibling is not a reader of an invoice for both', async () => {
  const siblingId = await addChild(parent, { firstName: 'Ash' });
  await makeClient(pro, parent, [siblingId]);
  await addGuardian(parent, [siblingId]);
  const invoiceId = await sendInvoice(pro, parent, { childIds: [childId, siblingId] });
  expect((await readInvoice(invoiceId)).guardianIds).toEqual([parent.uid]);
});
