import { adultRoles } from '../../../data/account/records';
import type { Routes } from '../../types';
import type { ReviewsParams } from './params';
import { ReviewsRoute, WriteReviewRoute } from './reviewRoutes';

export const reviewsRoutes: Routes<ReviewsParams> = {
  Reviews: { component: ReviewsRoute, audience: adultRoles },
  WriteReview: { component: WriteReviewRoute, audience: adultRoles },
};
