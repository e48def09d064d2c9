import type { Device } from '../../../device';

export const discoverStandIns: Partial<Device> = {};
