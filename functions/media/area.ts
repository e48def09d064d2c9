import type { mediaCalls } from '../../data/media/calls';
import type { Area } from '../core/area';
import { onCoveredGameChanged } from './coveredGames';
import { captionDeliveredFile, deliverFile } from './deliveries';
import { removeMediaItem } from './removeMediaItem';

export const mediaArea = {
  handlers: { deliverFile, captionDeliveredFile, removeMediaItem },
  triggers: { onCoveredGameChanged },
  jobs: {},
} satisfies Area<typeof mediaCalls>;
