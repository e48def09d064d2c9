export type ScheduleCollections = object;
