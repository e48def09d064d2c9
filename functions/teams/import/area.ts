import type { importCalls } from '../../../data/teams/import/calls';
import type { Area } from '../../core/area';

export const importArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof importCalls
>;
