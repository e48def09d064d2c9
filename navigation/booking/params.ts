export type BookingParams = object;
