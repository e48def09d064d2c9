import { Platform } from 'react-native';
import type { Device } from '../../../device';
import { createTestCalendar } from './testCalendar';

export const browserCalendar = createTestCalendar('local');

/** A phone keeps its real calendar. */
export const calendarStandIns: Partial<Device> =
  Platform.OS === 'web' ? { phoneCalendar: browserCalendar.phoneCalendar } : {};
