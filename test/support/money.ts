import { testCards } from '../../dev/standIns/money/testCards';
import { dayIn, shiftDay } from '../../domain/time';
import { recordClient } from '../../functions/money/clients';
import { addChild, freshId, newParent, newPro } from './people';

export const daysFromToday = (days) => shiftDay(dayIn(new Date(), 'America/Chicago'), days);

export const makeClient = (pro, parent, childIds) =>
  recordClient(
    { now: new Date(), services: {} },
    { proId: pro.uid, parentId: parent.uid, childIds },
  );

/** A cleared trainer, and a family that they may invoice. */
export async function newClient(proProfile = {}) {
  const [pro, parent] = await Promise.all([newPro('trainer', proProfile), newParent()]);
  const childId = await addChild(parent);
  await makeClient(pro, parent, [childId]);
  return { pro, parent, childId };
}

/** The input of `createInvoice`: $150, due in two weeks, payable by card or Venmo. */
export const invoiceFor = (parent, terms = {}) => ({
  invoiceId: freshId(),
  payerId: parent.uid,
  items: [{ label: 'Spring dues', amountCents: 15000 }],
  dueDate: daysFromToday(14),
  methods: ['card', 'venmo'],
  ...terms,
});

/** Gives the invoice's id. */
export async function sendInvoice(pro, parent, terms) {
  const invoice = invoiceFor(parent, terms);
  await pro.call('createInvoice', invoice);
  return invoice.invoiceId;
}

export const fillCard = (phone, number = testCards.approved) =>
  phone.fill({
    'Card number': number.replaceAll(' ', ''),
    Expires: `12${(new Date().getFullYear() + 2) % 100}`,
    'Security code': '123',
    'Billing ZIP code': '78613',
  });
