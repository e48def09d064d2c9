export type CalendarCollections = object;
