/** `id` equals `bookingId`, which limits a booking to one review. */
export interface Review {
  id: string;
  bookingId: string;
  proId: string;
  authorId: string;
  /** First name and last initial only, because every adult can read reviews. */
  authorName: string;
  stars: number;
  text: string;
  /** Null until the pro replies. Empty if an admin removed the reply. */
  reply: string | null;
  /** True if an admin removed it. The document remains, without text, to block a second review. */
  removed: boolean;
  createdAt: Date;
}

export interface ReviewsCollections {
  reviews: Review;
}
