export type ReviewsParams = object;
