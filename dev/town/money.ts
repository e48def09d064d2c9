import type { Invoice, PayMethod } from '../../data/money/records';
import { dayIn, dayMs, instantAt, later, shiftDay } from '../../domain/time';
import { collection, readAll } from '../../functions/core/store';
import { actAs } from '../actAs';
import { moneyDevActions } from '../functions/money';
import { townZone, type kids } from './cast';

const allMethods: PayMethod[] = ['card', 'zelle', 'cashapp', 'venmo', 'check'];

interface RosterBill {
  billingId: string;
  coachId: string;
  teamId: string;
  items: Invoice['items'];
  daysAgo: number;
  daysToPay: number;
  /** A player who is not listed has not paid. */
  methodByChild: Partial<Record<keyof typeof kids, PayMethod>>;
  /** The player whose payment is reported but not yet confirmed. */
  unconfirmedChildId?: keyof typeof kids;
}

const rosterBills: RosterBill[] = [
  {
    billingId: 'hawks-dues',
    coachId: 'renee',
    teamId: 'cedar-hawks',
    items: [
      { label: 'Season dues', amountCents: 18000 },
      { label: 'Home and away jerseys', amountCents: 4200 },
    ],
    daysAgo: 33,
    daysToPay: 21,
    methodByChild: { maya: 'card', nadia: 'zelle', mateo: 'check', lucia: 'check' },
  },
  {
    billingId: 'hawks-tournament',
    coachId: 'renee',
    teamId: 'cedar-hawks',
    items: [{ label: 'Tournament entry', amountCents: 4500 }],
    daysAgo: 4,
    daysToPay: 14,
    methodByChild: { nadia: 'venmo', elsa: 'card' },
    unconfirmedChildId: 'nadia',
  },
  {
    billingId: 'cubs-dues',
    coachId: 'walt',
    teamId: 'creek-cubs',
    items: [{ label: 'Season dues', amountCents: 14000 }],
    daysAgo: 6,
    daysToPay: 14,
    methodByChild: { leo: 'cashapp' },
  },
];

/** Marcus's earlier months, for the chart in Finances. */
const trainingPackages = [
  { payerId: 'luis', sessionCount: 3, daysAgo: 150 },
  { payerId: 'dana', sessionCount: 4, daysAgo: 120 },
  { payerId: 'grace', sessionCount: 6, daysAgo: 90 },
  { payerId: 'luis', sessionCount: 5, daysAgo: 60 },
];

const getPastInstant = (daysAgo: number) => later(new Date(), -daysAgo * dayMs);

async function payInvoice(invoice: Invoice, method: PayMethod, now: Date, isConfirmed = true) {
  const { id: invoiceId, issuerId, payerId, totalCents: amountCents } = invoice;
  const callAsPayer = actAs(payerId, { now });
  if (method === 'card') {
    const cardPaymentId = await moneyDevActions.approveCharge({ invoiceId, issuerId, amountCents });
    await callAsPayer('markInvoicePaid', { invoiceId, method, cardPaymentId });
    return;
  }
  await callAsPayer('reportInvoicePaid', { invoiceId, method });
  if (isConfirmed) await actAs(issuerId, { now })('markInvoicePaid', { invoiceId, method });
}

async function seedRosterBill(bill: RosterBill): Promise<void> {
  const { billingId, coachId, teamId, items, daysAgo } = bill;
  const issuedAt = getPastInstant(daysAgo);
  const dueDate = shiftDay(dayIn(issuedAt, townZone), bill.daysToPay);
  const terms = { items, dueDate, methods: allMethods };
  await actAs(coachId, { now: issuedAt })('billRoster', { ...terms, billingId, teamId });

  const invoices = await readAll(collection('invoices').where('issuedAt', '==', issuedAt));
  for (const [childId, method] of Object.entries(bill.methodByChild)) {
    const invoice = invoices.find(({ childIds }) => childIds.includes(childId));
    const isConfirmed = childId !== bill.unconfirmedChildId;
    if (invoice) await payInvoice(invoice, method, getPastInstant(daysAgo - 3), isConfirmed);
  }
}

async function seedTrainingPackages(): Promise<void> {
  for (const { payerId, sessionCount, daysAgo } of trainingPackages) {
    const now = getPastInstant(daysAgo);
    const invoiceId = `marcus-package-${daysAgo}`;
    const callAsTrainer = actAs('marcus', { now });
    await callAsTrainer('createInvoice', {
      invoiceId,
      payerId,
      items: [{ label: `${sessionCount}-session package`, amountCents: sessionCount * 5500 }],
      dueDate: dayIn(now, townZone),
      methods: allMethods,
    });
    await callAsTrainer('markInvoicePaid', { invoiceId, method: 'zelle' });
  }
}

async function payPastBookings(): Promise<void> {
  const today = dayIn(new Date(), townZone);
  for (const payerId of ['dana', 'omar', 'grace', 'luis']) {
    for (const invoice of await readAll(collection('invoices').where('payerId', '==', payerId))) {
      if (!invoice.bookingId || invoice.status !== 'open' || invoice.dueDate >= today) continue;
      await payInvoice(invoice, 'card', instantAt(invoice.dueDate, '20:00', townZone));
    }
  }
}

export async function seedMoney(): Promise<void> {
  for (const bill of rosterBills) await seedRosterBill(bill);
  await seedTrainingPackages();
  await payPastBookings();
}
