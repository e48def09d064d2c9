export const importDevice = {};
