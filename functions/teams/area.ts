import type { teamsCalls } from '../../data/teams/calls';
import type { Area } from '../core/area';

export const teamsArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<typeof teamsCalls>;
