import type { calendarCalls } from '../../data/calendar/calls';
import type { Area } from '../core/area';

export const calendarArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof calendarCalls
>;
