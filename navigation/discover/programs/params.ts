export type ProgramsParams = object;
