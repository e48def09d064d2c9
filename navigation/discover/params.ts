export type DiscoverParams = object;
