import { createTestCalendar } from './testCalendar';

export const browserCalendar = createTestCalendar('local');
