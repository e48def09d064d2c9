export type CardPayments = object;
