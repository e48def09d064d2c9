export type ReviewsCollections = object;
