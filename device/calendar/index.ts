export const calendarDevice = {};
