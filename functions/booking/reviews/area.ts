import type { reviewsCalls } from '../../../data/booking/reviews/calls';
import type { Area } from '../../core/area';

export const reviewsArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof reviewsCalls
>;
