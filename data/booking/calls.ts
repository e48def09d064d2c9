export const bookingCalls = {};
