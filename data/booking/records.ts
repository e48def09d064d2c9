export type BookingKind = 'training' | 'media';
export type BookingStatus = 'requested' | 'confirmed' | 'declined' | 'cancelled' | 'completed';

export interface Booking {
  id: string;
  kind: BookingKind;
  proId: string;
  proName: string;
  /** Who made the request, and is billed for it. */
  parentId: string;
  parentName: string;
  childIds: string[];
  /** First names, by child id. */
  childNames: Record<string, string>;
  /** The adults on the family's side who may see and cancel it. */
  guardianIds: string[];
  start: Date;
  end: Date;
  timeZone: string;
  place: string;
  note: string;
  /** As last recorded. `bookingStatusAt` decides expiry and completion from the clock. */
  status: BookingStatus;
  /** For all its children together, frozen at request. */
  priceCents: number;
  invoiceId: string | null;
  /** The game that a media gig covers. */
  eventId: string | null;
  /** Rises with each change that a calendar should pick up. */
  sequence: number;
  requestedAt: Date;
}

export interface BookingCollections {
  bookings: Booking;
}
