export type MoneyParams = object;
