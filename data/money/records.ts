import type { ProRole } from '../account/records';

/** Ways to pay outside Pinnie: the payer reports the payment and the issuer confirms it. */
export const manualMethodLabels = {
  zelle: 'Zelle',
  cashapp: 'Cash App',
  venmo: 'Venmo',
  check: 'Check',
} as const;

export const payMethodLabels = { card: 'Card', ...manualMethodLabels } as const;

/** An issuer can also record money that reached them some other way. */
export const paidMethodLabels = { ...payMethodLabels, other: 'Cash or other' } as const;

export type ManualMethod = keyof typeof manualMethodLabels;
export type PayMethod = keyof typeof payMethodLabels;
export type PaidMethod = keyof typeof paidMethodLabels;

export type InvoiceStatus = 'open' | 'payer_reported' | 'paid' | 'void';

export interface InvoiceItem {
  label: string;
  amountCents: number;
}

export interface InvoiceEvent {
  kind:
    | 'issued'
    | 'reported'
    | 'notReceived'
    | 'paid'
    | 'paidTwice'
    | 'voided'
    | 'refundDue'
    | 'refunded'
    | 'extraRefunded'
    | 'extraNotReceived';
  at: Date;
  method: PaidMethod | null;
}

export type Reminder = 'dueSoon' | 'overdue';

export interface Invoice {
  id: string;
  issuerId: string;
  issuerName: string;
  issuerRole: ProRole;
  payerId: string;
  payerName: string;
  /** The adults on the family's side who may see and pay it. */
  guardianIds: string[];
  childIds: string[];
  /** How many erased children `totalCents` also covers. */
  erasedChildCount?: number;
  /** First names, by child id. */
  childNames: Record<string, string>;
  teamId: string | null;
  bookingId: string | null;
  registrationId: string | null;
  items: InvoiceItem[];
  totalCents: number;
  dueDate: string;
  /** The issuer's, in which "overdue" is judged. */
  timeZone: string;
  methods: PayMethod[];
  /** The issuer's handle, or the check's payee, for each allowed method. */
  handles: Partial<Record<ManualMethod, string>>;
  status: InvoiceStatus;
  reportedMethod: ManualMethod | null;
  paidMethod: PaidMethod | null;
  /** The day it was paid, in the issuer's zone. */
  paidOn: string | null;
  cardPaymentId: string | null;
  /** Set from the start of a card payment until it is recorded or abandoned. */
  cardStartedAt: Date | null;
  /** The booking or registration was cancelled after a payment was made or reported. */
  refundDue: boolean;
  /** A card charge completed after another payment was made or reported. Cleared by its refund. */
  paidTwice: boolean;
  /** The party that must act next; null once the invoice is settled. */
  waitingOn: 'payer' | 'issuer' | null;
  /** Who cannot delete their account until it is settled. A refund binds only the issuer. */
  unsettledPartyIds: string[];
  lastReminder: Reminder | null;
  remindAt: Date | null;
  /** Oldest first. */
  history: InvoiceEvent[];
  issuedAt: Date;
}

/** A pro's or a team's running sums in cents, changed in the same commit as each invoice. */
export interface Tally {
  /** Paid invoices, by `YYYY-MM` of payment. */
  paid?: Record<string, number>;
  /** Open invoices, by due date, so that "overdue" follows the clock without a write. */
  open?: Record<string, number>;
  /** Invoices waiting for confirmation, by `YYYY-MM` of the due date. */
  reported?: Record<string, number>;
}

/** Links a pro to a family that had a confirmed booking, a registration or a roster entry. */
export interface Client {
  id: string;
  proId: string;
  proName: string;
  proRole: ProRole;
  parentId: string;
  parentName: string;
  childIds: string[];
  /** First names, by child id. */
  childNames: Record<string, string>;
}

export const getClientId = (proId: string, parentId: string): string => `${proId}_${parentId}`;

/** The collection and id of a pro's tally, or of one of their teams'. */
export const getTallyPath = (proId: string, teamId?: string | null) =>
  [`proProfiles/${proId}/tallies`, teamId ? `team-${teamId}` : 'all'] as const;

export interface MoneyCollections {
  invoices: Invoice;
  clients: Client;
  tallies: Tally;
}
