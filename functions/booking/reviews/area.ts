import type { reviewsCalls } from '../../../data/booking/reviews/calls';
import type { Area } from '../../core/area';
import { replyToReview, submitReview } from './handlers';

export const reviewsArea = {
  handlers: { submitReview, replyToReview },
  triggers: {},
  jobs: {},
} satisfies Area<typeof reviewsCalls>;
