/** Clients and invoices for tests. Handlers run in this process. */
import { actAs } from '../../dev/actAs';
import { testCards } from '../../dev/standIns/money/testCards';
import { collection, readAll } from '../../functions/core/store';
import { recordClient } from '../../functions/money/clients';
import { getDayFromToday } from './dates';
import { addChild, freshId, newParent, newPro } from './people';

export const makeClient = (pro, parent, childIds) =>
  recordClient(
    { now: new Date(), services: {} },
    { proId: pro.uid, parentId: parent.uid, childIds },
  );

/** Creates a cleared trainer and a family that the trainer may invoice. */
export async function newClient(proProfile = {}, parentProfile = {}) {
  const [pro, parent] = await Promise.all([
    newPro('trainer', proProfile),
    newParent(parentProfile),
  ]);
  const childId = await addChild(parent);
  await makeClient(pro, parent, [childId]);
  return { pro, parent, childId };
}

/** The input of `createInvoice`. Defaults to $150, due in 14 days, payable by card or Venmo. */
export const buildInvoiceInput = (parent, overrides = {}) => ({
  invoiceId: freshId(),
  payerId: parent.uid,
  items: [{ label: 'Spring dues', amountCents: 15000 }],
  dueDate: getDayFromToday(14),
  methods: ['card', 'venmo'],
  ...overrides,
});

/** Returns the id of the new invoice. */
export async function sendInvoice(pro, parent, { now = new Date(), ...overrides } = {}) {
  const input = buildInvoiceInput(parent, overrides);
  await actAs(pro.uid, { now })('createInvoice', input);
  return input.invoiceId;
}

export const readIssuedInvoices = (pro) =>
  readAll(collection('invoices').where('issuerId', '==', pro.uid));

export const fillCard = (phone, cardNumber = testCards.approved) =>
  phone.fill({
    'Card number': cardNumber.replaceAll(' ', ''),
    Expires: `12${(new Date().getFullYear() + 2) % 100}`,
    'Security code': '123',
    'Billing ZIP code': '78613',
  });
