export interface BookingParams {
  /** `day` opens the slots on that day. */
  Book: { proId: string; day?: string };
  BookingReceipt: { bookingId: string };
  Booking: { bookingId: string };
  MoveBooking: { bookingId: string };
  MyBookings: undefined;
  Availability: undefined;
  /** Without an id, it adds hours. */
  WeeklyHours: { windowId?: string } | undefined;
  BlockDates: undefined;
}
