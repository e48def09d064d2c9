export const bookingDevActions = {};
