export const scheduleCalls = {};
