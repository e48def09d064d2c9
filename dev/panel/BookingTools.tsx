export const BookingTools = () => null;
