export type BookingCollections = object;
