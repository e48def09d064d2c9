export const moneyServerStandIns = {};

export const moneyDevActions = {};
