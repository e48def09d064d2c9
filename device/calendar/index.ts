import { phoneCalendar } from './phoneCalendar';

export const calendarDevice = { phoneCalendar };
