import type { importCalls } from '../../../data/teams/import/calls';
import type { Area } from '../../core/area';
import { importRoster } from './importRoster';
import { importSchedule } from './importSchedule';

export const importArea = {
  handlers: { importSchedule, importRoster },
  triggers: {},
  jobs: {},
} satisfies Area<typeof importCalls>;
