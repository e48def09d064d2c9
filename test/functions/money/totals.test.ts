import fc from 'fast-check';
import { Refusal } from '../../../data/refusal';
import { sum } from '../../../domain/lists';
import { updateInvoice } from '../../../functions/money/invoiceStore';
import { withdrawInvoice } from '../../../functions/money/issue';
import { dayIn } from '../../../domain/time';
import { getDayFromToday, testTimeZone } from '../../support/dates';
import { newClient, readIssuedInvoices, sendInvoice } from '../../support/money';
import { approveCharge, callAs, readTotals } from './helpers';

const invoicesPerRun = 3;

let pro, parent;

const actions = {
  report: ({ invoiceId }) => callAs(parent, 'reportInvoicePaid', { invoiceId, method: 'venmo' }),
  receive: ({ invoiceId }) => callAs(pro, 'markInvoicePaid', { invoiceId, method: 'venmo' }),
  deny: ({ invoiceId }) => callAs(pro, 'markInvoiceNotReceived', { invoiceId }),
  void: ({ invoiceId }) => callAs(pro, 'voidInvoice', { invoiceId }),
  refund: ({ invoiceId }) => callAs(pro, 'recordRefund', { invoiceId }),
  cancel: ({ invoiceId }) => withdrawInvoice({ now: new Date(), services: {} }, invoiceId),
  reschedule: ({ invoiceId, dayOffset }) =>
    updateInvoice(invoiceId, (invoice) => ({ ...invoice, dueDate: getDayFromToday(-dayOffset) })),
  async payByCard({ invoiceId, amountCents }) {
    const cardPaymentId = await approveCharge(pro, invoiceId, amountCents);
    await callAs(parent, 'markInvoicePaid', { invoiceId, method: 'card', cardPaymentId });
  },
};

const invoiceSpecs = fc.array(
  fc.record({
    amountCents: fc.integer({ min: 1, max: 10_000_000 }),
    dayOffset: fc.integer({ min: -40, max: 40 }),
  }),
  { minLength: invoicesPerRun, maxLength: invoicesPerRun },
);

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    index: fc.nat(invoicesPerRun - 1),
  }),
  { minLength: 3, maxLength: 12 },
);

async function createInvoice(spec) {
  const items = [{ label: 'Dues', amountCents: spec.amountCents }];
  const dueDate = getDayFromToday(spec.dayOffset);
  return { ...spec, invoiceId: await sendInvoice(pro, parent, { items, dueDate }) };
}

/** A random action may not apply to the invoice's current status. Any other error fails the test. */
function ignoreStatusRefusal(error) {
  if (!(error instanceof Refusal && error.reason.startsWith('invoice-'))) throw error;
}

function sumInvoices(invoices, today) {
  const sumWhere = (predicate) =>
    sum(invoices.filter(predicate).map(({ totalCents }) => totalCents));
  return {
    collectedCents: sumWhere(({ status }) => status === 'paid'),
    outstandingCents: sumWhere(({ status }) => status === 'open' || status === 'payer_reported'),
    overdueCents: sumWhere(({ status, dueDate }) => status === 'open' && dueDate < today),
  };
}

test('after any sequence of invoice actions, the totals equal a plain sum', async () => {
  ({ pro, parent } = await newClient());
  await fc.assert(
    fc.asyncProperty(invoiceSpecs, steps, async (specs, sequence) => {
      const invoices = [];
      for (const spec of specs) invoices.push(await createInvoice(spec));
      for (const { action, index } of sequence) {
        await actions[action](invoices[index]).catch(ignoreStatusRefusal);
      }
      const now = new Date();
      const expected = sumInvoices(await readIssuedInvoices(pro), dayIn(now, testTimeZone));
      expect(await readTotals(pro, { now })).toEqual(expected);
    }),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );
});
