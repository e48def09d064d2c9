export type DiscoverCollections = object;
