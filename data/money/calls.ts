import { z } from 'zod';
import { unique } from '../../domain/lists';
import { replies, takes } from '../callSpec';
import { cents, day, id, keyOf, requiredText, typedCents } from '../fields';
import { manualMethodLabels, paidMethodLabels, payMethodLabels } from './records';

export const maxInvoiceItems = 20;

const amountCents = cents.min(1, 'Enter an amount above zero.');

const buildItemsSchema = <Amount extends z.ZodType<number>>(amount: Amount) =>
  z
    .array(z.object({ label: requiredText(120, 'Say what this is for.'), amountCents: amount }))
    .min(1, 'Add at least one item.')
    .max(maxInvoiceItems, `An invoice holds up to ${maxInvoiceItems} items.`);

const noMethod = 'Pick at least one way to pay.';

const terms = z.object({
  items: buildItemsSchema(amountCents),
  dueDate: day.startsWith('20', 'Pick a date.'),
  methods: z
    .array(keyOf(payMethodLabels, noMethod))
    .min(1, noMethod)
    .max(5)
    .transform((picked) => unique(picked)),
});

/** Bills one family, or with no `payerId`, each of a team's chosen players. */
export const invoiceForm = terms
  .extend({
    items: buildItemsSchema(typedCents.pipe(amountCents)),
    payerId: z.string().min(1, 'Pick a family.').nullable(),
    childIds: z.array(id),
  })
  .refine(({ payerId, childIds }) => payerId !== null || childIds.length > 0, {
    path: ['childIds'],
    error: 'Pick at least one player.',
  });

export type TypedInvoice = z.input<typeof invoiceForm>;
export type InvoiceDraft = z.output<typeof invoiceForm>;

/** The server derives the ids of booking and registration invoices, so their prefixes are reserved. */
const unreservedId = id.refine((value) => !/^(booking|fee)-/.test(value));

const oneInvoice = z.object({ invoiceId: id });

/** The paid period as the plan's vendor has it. */
export interface PlanTerm {
  endsAt: string;
  renews: boolean;
}

export const moneyCalls = {
  /** Without `childIds`, it is for all of the family's children that the issuer works with. */
  createInvoice: takes(
    terms.extend({
      invoiceId: unreservedId,
      payerId: id,
      childIds: z.array(id).max(15).optional(),
      teamId: id.optional(),
    }),
  ),
  /** One invoice for each active player, or each of `childIds`. A retry bills nobody twice. */
  billRoster: replies<{ invoiceCount: number }>().takes(
    terms.extend({
      billingId: unreservedId,
      teamId: id,
      childIds: z.array(id).max(500).optional(),
    }),
  ),
  reportInvoicePaid: takes(
    oneInvoice.extend({ method: keyOf(manualMethodLabels, 'Pick how you paid.') }),
  ),
  /** Called before a charge, so that the server can reconcile it if the app never confirms it. */
  startCardPayment: replies<{ alreadyPaid: boolean }>().takes(oneInvoice),
  /** Records a card payment whose confirmation was interrupted, if there is one. */
  recoverCardPayment: takes(oneInvoice),
  markInvoicePaid: takes(
    oneInvoice.extend({
      method: keyOf(paidMethodLabels, 'Pick how it was paid.'),
      cardPaymentId: z.string().min(1).max(200).optional(),
    }),
  ),
  markInvoiceNotReceived: takes(oneInvoice),
  voidInvoice: takes(oneInvoice),
  /** With `extraPayment`, only the second payment of an invoice that was paid twice. */
  recordRefund: takes(oneInvoice.extend({ extraPayment: z.boolean().optional() })),
  /** Asks the plan's vendor, and records its answer. Refuses when it knows of no current plan. */
  confirmPlan: replies<PlanTerm>().takes(z.object({})),
};
