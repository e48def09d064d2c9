import type { mediaCalls } from '../../data/media/calls';
import type { Area } from '../core/area';

export const mediaArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<typeof mediaCalls>;
