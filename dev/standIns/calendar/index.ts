import type { Device } from '../../../device';

export const calendarStandIns: Partial<Device> = {};
