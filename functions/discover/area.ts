import type { discoverCalls } from '../../data/discover/calls';
import type { Area } from '../core/area';

export const discoverArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof discoverCalls
>;
