export type RegistrationStatus = 'submitted' | 'accepted' | 'declined' | 'waitlisted' | 'withdrawn';

/** What a registration keeps of its listing, so that a calendar needs no second read. */
export interface ProgramCopy {
  type: 'team' | 'facility' | 'tournament' | 'league' | 'camp' | 'tryout';
  title: string;
  address: string;
  timeZone: string;
  /** Both days are included, and both are null for a program without dates. */
  startDate: string | null;
  endDate: string | null;
  /** `HH:mm`, or null where the program takes whole days. */
  startTime: string | null;
  endTime: string | null;
}

export interface Registration {
  id: string;
  listingId: string;
  organizerId: string;
  program: ProgramCopy;
  childId: string;
  childName: string;
  parentId: string;
  parentName: string;
  guardianIds: string[];
  status: RegistrationStatus;
  invoiceId: string | null;
  /** Rises with each change that a calendar should pick up. */
  sequence: number;
  submittedAt: Date;
}

export interface ProgramsCollections {
  registrations: Registration;
}
