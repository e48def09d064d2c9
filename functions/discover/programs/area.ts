import type { programsCalls } from '../../../data/discover/programs/calls';
import type { Area } from '../../core/area';

export const programsArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof programsCalls
>;
