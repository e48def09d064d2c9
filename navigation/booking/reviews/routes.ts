import type { Routes } from '../../types';
import type { ReviewsParams } from './params';

export const reviewsRoutes: Routes<ReviewsParams> = {};
