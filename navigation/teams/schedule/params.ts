export type ScheduleParams = object;
