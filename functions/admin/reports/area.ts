import type { reportsCalls } from '../../../data/admin/reports/calls';
import type { Area } from '../../core/area';

export const reportsArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof reportsCalls
>;
