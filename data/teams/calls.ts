export const teamsCalls = {};
