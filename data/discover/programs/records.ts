export type ProgramsCollections = object;
