export interface ReviewsParams {
  Reviews: { proId: string };
  WriteReview: { bookingId: string };
}
