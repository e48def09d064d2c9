export type MoneyCollections = object;
