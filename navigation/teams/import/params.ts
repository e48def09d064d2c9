export type ImportParams = object;
