export type MediaParams = object;
