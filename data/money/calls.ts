export const moneyCalls = {};
