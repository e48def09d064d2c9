export const programsCalls = {};
