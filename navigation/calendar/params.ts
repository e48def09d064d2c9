export type CalendarParams = object;
