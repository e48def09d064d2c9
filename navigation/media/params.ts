export interface MediaParams {
  /** Without `proId`, the signed-in media pro's portfolio. */
  Portfolio: { proId: string } | undefined;
  /** The media pro's list of gigs to deliver. */
  CompletedGigs: undefined;
  /** The family's list of received deliveries. */
  Deliveries: undefined;
  Delivery: { bookingId: string };
  ProposeGig: { proId: string; eventId?: string };
  CoverGame: { eventId: string };
}
