export const discoverDevice = {};
