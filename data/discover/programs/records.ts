import type { ProgramDates, ProgramType } from '../records';

export type RegistrationStatus = 'submitted' | 'accepted' | 'declined' | 'waitlisted' | 'withdrawn';
export type Decision = 'accept' | 'decline' | 'waitlist';

/** What a registration keeps of its listing, so that a calendar needs no second read. */
export interface ProgramCopy extends ProgramDates {
  type: ProgramType;
  title: string;
  address: string;
  timeZone: string;
}

export interface Registration {
  id: string;
  listingId: string;
  organizerId: string;
  /** The team whose roster the child joins when accepted. */
  teamId: string | null;
  program: ProgramCopy;
  childId: string;
  childName: string;
  birthYear: number;
  parentId: string;
  parentName: string;
  guardianIds: string[];
  note: string;
  status: RegistrationStatus;
  /**
   * What caused the current status. `roster` is the child's removal from the team, and `closure`
   * the end of a sign-up that was still undecided after its program finished.
   */
  cause: 'family' | 'organizer' | 'waitlist' | 'cancellation' | 'closure' | 'roster';
  /** Set when a team's tryout is cancelled after this acceptance, which stands. */
  isDateCancelled?: boolean;
  /** Frozen at sign-up. */
  feeCents: number;
  /** The latest acceptance's invoice. */
  invoiceId: string | null;
  /** Invoices of earlier acceptances that are not yet withdrawn. Empty once `settled`. */
  replacedInvoiceIds: string[];
  /** Whether this registration is what put the child on the roster. */
  joinedRoster: boolean;
  /** False until the invoice, the roster and the notices have followed the status. */
  settled: boolean;
  /** Rises with each change that a calendar should pick up. */
  sequence: number;
  submittedAt: Date;
  /** The time of the latest acceptance. */
  acceptedAt: Date | null;
}

export interface ProgramsCollections {
  registrations: Registration;
}
