export type ReportsParams = object;
