export const bookingKindLabels = {
  training: 'Training session',
  media: 'Photo and video',
} as const;

export type BookingKind = keyof typeof bookingKindLabels;
export type BookingStatus = 'requested' | 'confirmed' | 'declined' | 'cancelled' | 'completed';
export type BookingSide = 'family' | 'pro';

/** The state changes that are posted to the booking thread. */
export type ChangeKind =
  | 'requested'
  | 'confirmed'
  | 'autoConfirmed'
  | 'declined'
  | 'expired'
  | 'cancelled'
  | 'feeKept'
  | 'feeWaived'
  | 'moveRequested'
  | 'moved'
  | 'autoMoved'
  | 'moveDeclined'
  | 'moveWithdrawn'
  | 'moveExpired';

/** A pending request for another slot. Both slots are held until the pro responds. */
export interface Move {
  start: Date;
  end: Date;
  place: string;
  requestedAt: Date;
}

export interface Booking {
  id: string;
  kind: BookingKind;
  proId: string;
  proName: string;
  /** The requester, who is also the payer. */
  parentId: string;
  parentName: string;
  childIds: string[];
  /** First names, by child id. */
  childNames: Record<string, string>;
  /** The users who are guardians of every child in `childIds`. They may read and cancel it. */
  guardianIds: string[];
  start: Date;
  end: Date;
  timeZone: string;
  place: string;
  note: string;
  /** The stored status. `getBookingStatus` derives expiry and completion from the clock. */
  status: BookingStatus;
  /** The total for all children, frozen at request time. */
  priceCents: number;
  /** How many erased children `priceCents` also covers. */
  erasedChildCount?: number;
  invoiceId: string | null;
  /** Identifies its holds. Random, because any adult can read holds, and a review reveals `id`. */
  holdId: string;
  /** The game that a media gig covers. */
  eventId: string | null;
  /** Incremented on every state change; used as the iCalendar SEQUENCE. */
  sequence: number;
  requestedAt: Date;
  /** When it was declined, cancelled or completed. */
  closedAt: Date | null;
  /** Who declined or cancelled it; `pinnie` when the request expired or the pro was barred. */
  closedBy: BookingSide | 'pinnie' | null;
  lateCancellation: boolean;
  /** What the pro chose for the invoice after the family cancelled late. */
  lateFee: 'undecided' | 'kept' | 'waived' | null;
  /** The id of the first booking of the weekly series, if any. */
  seriesId: string | null;
  move: Move | null;
  /** True while a request, a move or a late fee needs a response from the pro. */
  awaitsPro: boolean;
  /** What the latest transition announces. Set on one booking per series. */
  lastChange: { kind: ChangeKind; sessionCount: number } | null;
  /** When the `settleBookings` job next processes it. */
  dueAt: Date | null;
}

export const slotLengths = [30, 45, 60, 90] as const;

/** A weekly window, by the wall clock of the trainer's zone. */
export interface Availability {
  id: string;
  trainerId: string;
  weekday: number;
  start: string;
  end: string;
  slotMinutes: (typeof slotLengths)[number];
  capacity: number;
  /** Per child. */
  priceCents: number;
  place: string;
}

/** The id is `trainerId_date`. Media pros block dates too. */
interface BlockedDate {
  id: string;
  trainerId: string;
  date: string;
}

/** A time span reserved by a booking. Any adult can read it, so it has no name or booking id. */
export interface Hold {
  holdId: string;
  start: Date;
  end: Date;
  seats: number;
  /** Only a training session has one. A gig's place is the family's, and stays private. */
  place?: string;
  /** When an unconfirmed hold stops counting; null once confirmed. */
  expiresAt: Date | null;
}

/** The holds that overlap one UTC day, so a time zone change moves none. The id is `ownerId_day`. */
export interface HoldBucket {
  id: string;
  /** A pro in `holds`, a child in `childHolds`. */
  ownerId: string;
  day: string;
  holds: Hold[];
}

/** A client whose requests are confirmed automatically. The id is `proId_parentId`. */
interface Regular {
  id: string;
  proId: string;
  parentId: string;
}

/** A one-time subscription: notify `userId` when the slot at `start` has `seats` free seats. */
export interface SeatAlert {
  id: string;
  userId: string;
  proId: string;
  start: Date;
  seats: number;
  createdAt: Date;
}

export interface BookingCollections {
  bookings: Booking;
  availability: Availability;
  blockedDates: BlockedDate;
  holds: HoldBucket;
  childHolds: HoldBucket;
  regulars: Regular;
  seatAlerts: SeatAlert;
}
