import type { reportsCalls } from '../../../data/admin/reports/calls';
import type { Area } from '../../core/area';
import { decideReport } from './decideReport';
import { submitReport } from './submitReport';
import { liftSuspension } from './suspension';

export const reportsArea = {
  handlers: { submitReport, decideReport, liftSuspension },
  triggers: {},
  jobs: {},
} satisfies Area<typeof reportsCalls>;
