export const discoverCalls = {};
