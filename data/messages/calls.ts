export const messagesCalls = {};
