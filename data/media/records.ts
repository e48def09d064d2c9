export type MediaCollections = object;
