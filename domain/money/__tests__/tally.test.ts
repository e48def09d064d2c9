import fc from 'fast-check';
import { Refusal } from '../../../data/refusal';
import { sumInvoices } from '../../../test/support/sumInvoices';
import { dayIn, hourMs, later, shiftDay } from '../../time';
import { getTallyDelta, getTotals } from '../tally';
import * as transitions from '../transitions';
import { buildSampleInvoice } from './samples';

const { issuedAt, dueDate, timeZone } = buildSampleInvoice();

const actions = {
  report: transitions.reportPayment('venmo'),
  receive: transitions.confirmReceipt('venmo'),
  receiveCash: transitions.confirmReceipt('other'),
  deny: transitions.denyReceipt,
  void: transitions.voidOpenInvoice,
  cancel: transitions.cancelInvoice,
  forceCancel: transitions.forceCancelInvoice,
  refund: transitions.refundPayment,
  refundExtra: transitions.refundExtraPayment,
  startCard: transitions.markCardStarted,
  payByCard: transitions.recordCardPayment('pay_1'),
  reschedule: (invoice) => ({ ...invoice, dueDate: shiftDay(invoice.dueDate, 20) }),
};

const invoiceSpecs = fc.array(
  fc.record({
    amountCents: fc.integer({ min: 1, max: 10_000_000 }),
    dayOffset: fc.integer({ min: -40, max: 40 }),
  }),
  { minLength: 1, maxLength: 8 },
);

const stepSequences = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    invoiceIndex: fc.nat(7),
    elapsedHours: fc.nat(120),
  }),
  { maxLength: 40, size: 'max' },
);

const buildInvoiceFromSpec = ({ amountCents, dayOffset }) =>
  buildSampleInvoice({
    items: [{ label: 'Dues', amountCents }],
    dueDate: shiftDay(dueDate, dayOffset),
  });

/** Returns `invoice` unchanged when its status refuses `action`. */
function applyAction(action, invoice, now) {
  try {
    return actions[action](invoice, now);
  } catch (error) {
    if (error instanceof Refusal) return invoice;
    throw error;
  }
}

/** Adds `delta` to `tally` in place, as Firestore's increments do. */
function addDelta(tally, delta) {
  for (const [field, amounts] of Object.entries(delta)) {
    for (const [key, cents] of Object.entries(amounts)) {
      tally[field][key] = (tally[field][key] ?? 0) + cents;
    }
  }
}

test('after any sequence of invoice actions, the totals equal a plain sum', () => {
  fc.assert(
    fc.property(invoiceSpecs, stepSequences, (specs, steps) => {
      const invoices = specs.map(buildInvoiceFromSpec);
      const tally = { open: {}, reported: {}, paid: {} };
      addDelta(tally, getTallyDelta([], invoices));
      let now = issuedAt;
      for (const { action, invoiceIndex, elapsedHours } of steps) {
        now = later(now, elapsedHours * hourMs);
        const index = invoiceIndex % invoices.length;
        const updated = applyAction(action, invoices[index], now);
        addDelta(tally, getTallyDelta([invoices[index]], [updated]));
        invoices[index] = updated;
      }
      expect(getTotals(tally, timeZone, now)).toEqual(sumInvoices(invoices, dayIn(now, timeZone)));
    }),
    { seed: 4, numRuns: 500 },
  );
});
