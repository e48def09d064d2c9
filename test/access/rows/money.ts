import { activePros, guardians, unbarredPros } from '../actors';
import { invoiceTerms } from '../fixture/invoices';

export const defaultPro = 'trainer';

const invoiceId = 'open';

export const collectionRows = [
  { path: 'invoices/open', read: [...guardians, ...unbarredPros] },
  { path: 'clients/trainer_owner', read: ['owner', ...unbarredPros] },
  { path: 'proProfiles/trainer/tallies/all', read: unbarredPros },
];

export const callRows = [
  {
    name: 'createInvoice',
    input: { ...invoiceTerms, invoiceId: 'new', payerId: 'owner' },
    allowed: ['clearPro'],
  },
  {
    name: 'billRoster',
    pro: 'coach',
    input: { ...invoiceTerms, billingId: 'new', teamId: 'team' },
    allowed: ['clearPro'],
  },
  { name: 'reportInvoicePaid', input: { invoiceId, method: 'venmo' }, allowed: guardians },
  {
    name: 'startCardPayment',
    input: { invoiceId },
    // Each attempt restarts the period in which a lost charge is recovered.
    refreshedOnRepeat: 'cardStartedAt',
    allowed: guardians,
  },
  { name: 'recoverCardPayment', input: { invoiceId: 'charged' }, allowed: guardians },
  {
    name: 'markInvoicePaid',
    variant: 'by card',
    input: ({ ids }) => ({ invoiceId: 'charged', method: 'card', cardPaymentId: ids.cardPayment }),
    allowed: guardians,
  },
  {
    name: 'markInvoicePaid',
    variant: 'by Venmo',
    input: { invoiceId: 'reported', method: 'venmo' },
    allowed: unbarredPros,
  },
  { name: 'markInvoiceNotReceived', input: { invoiceId: 'reported' }, allowed: unbarredPros },
  { name: 'voidInvoice', input: { invoiceId }, allowed: unbarredPros },
  { name: 'recordRefund', input: { invoiceId: 'paid' }, allowed: unbarredPros },
  {
    name: 'confirmPlan',
    input: {},
    refusalAfterAccessCheck: 'no-plan',
    allowed: [...activePros, 'assistant', 'strangerPro'],
  },
];
