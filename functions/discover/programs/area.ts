import type { programsCalls } from '../../../data/discover/programs/calls';
import type { Area } from '../../core/area';
import { registerChildren } from './register';
import { decideRegistration, withdrawRegistration } from './respond';
import { settleRegistrations } from './settle';

export const programsArea = {
  handlers: { registerChildren, decideRegistration, withdrawRegistration },
  triggers: {},
  jobs: { settleRegistrations },
} satisfies Area<typeof programsCalls>;
