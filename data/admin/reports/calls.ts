export const reportsCalls = {};
