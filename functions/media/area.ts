import type { mediaCalls } from '../../data/media/calls';
import type { Area } from '../core/area';
import { onCoveredGameChanged } from './coveredGames';
import { captionDeliveredFile, deliverFile, removeDeliveredFile } from './deliveries';

export const mediaArea = {
  handlers: { deliverFile, captionDeliveredFile, removeDeliveredFile },
  triggers: { onCoveredGameChanged },
  jobs: {},
} satisfies Area<typeof mediaCalls>;
