export type TeamsParams = object;
