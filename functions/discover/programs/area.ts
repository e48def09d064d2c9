import type { programsCalls } from '../../../data/discover/programs/calls';
import type { Area } from '../../core/area';
import { registerChildren } from './register';
import { decideRegistration, withdrawRegistration } from './respond';

export const programsArea = {
  handlers: { registerChildren, decideRegistration, withdrawRegistration },
  triggers: {},
  jobs: {},
} satisfies Area<typeof programsCalls>;
