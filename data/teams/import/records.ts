export type ImportCollections = object;
