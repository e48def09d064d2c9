export type MoneyServerServices = object;
