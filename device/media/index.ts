export const mediaDevice = {};
