import type { scheduleCalls } from '../../../data/teams/schedule/calls';
import type { Area } from '../../core/area';

export const scheduleArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof scheduleCalls
>;
