export type ReportsCollections = object;
