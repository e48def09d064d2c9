/** A few sequences through the handlers and Firestore. domain/money/__tests__/tally.test.ts runs many. */
import fc from 'fast-check';
import { Refusal } from '../../../data/refusal';
import { dayIn } from '../../../domain/time';
import { updateInvoice } from '../../../functions/money/invoiceStore';
import { withdrawInvoice } from '../../../functions/money/issue';
import { getDayFromToday, testTimeZone } from '../../support/dates';
import { newClient, readIssuedInvoices, sendInvoice } from '../../support/money';
import { sumInvoices } from '../../support/sumInvoices';
import { approveCharge, callAs, readTotals } from './helpers';

let pro, parent;

beforeAll(async () => {
  ({ pro, parent } = await newClient());
});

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

const invoiceSpecs = fc.record({
  amountCents: fc.integer({ min: 1, max: 10_000_000 }),
  dayOffset: fc.integer({ min: -40, max: 40 }),
});

const actionSequences = fc.shuffledSubarray(Object.keys(actions), { minLength: 2, maxLength: 4 });

/** A random action may not apply to the invoice's current status. Any other error fails the test. */
function ignoreStatusRefusal(error) {
  if (!(error instanceof Refusal && error.reason.startsWith('invoice-'))) throw error;
}

async function expectTotalsToEqualSum() {
  const now = new Date();
  const [totals, invoices] = await Promise.all([readTotals(pro, { now }), readIssuedInvoices(pro)]);
  expect(totals).toEqual(sumInvoices(invoices, dayIn(now, testTimeZone)));
}

test('after any sequence of invoice actions, the stored totals equal a plain sum', async () => {
  await fc.assert(
    // Each run adds one invoice to the same tally.
    fc.asyncProperty(invoiceSpecs, actionSequences, async (spec, actionNames) => {
      const invoiceId = await sendInvoice(pro, parent, {
        items: [{ label: 'Dues', amountCents: spec.amountCents }],
        dueDate: getDayFromToday(spec.dayOffset),
      });
      await expectTotalsToEqualSum();
      for (const name of actionNames) {
        await actions[name]({ ...spec, invoiceId }).catch(ignoreStatusRefusal);
        await expectTotalsToEqualSum();
      }
    }),
    { seed: 4, numRuns: 8, endOnFailure: true },
  );
});
