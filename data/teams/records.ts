export type TeamsCollections = object;
