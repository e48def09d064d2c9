import { z } from 'zod';
import { takes } from '../../callSpec';
import { id, requiredText, text } from '../../fields';

export const maxReviewLength = 500;

const starsMessage = 'Pick from 1 to 5 stars.';

export const reviewFields = z.object({
  stars: z.int(starsMessage).min(1, starsMessage).max(5, starsMessage),
  text: text(maxReviewLength).default(''),
});

export type ReviewFields = z.output<typeof reviewFields>;

export const replyFields = z.object({ reply: requiredText(maxReviewLength, 'Write your reply.') });

export const reviewsCalls = {
  submitReview: takes(reviewFields.extend({ bookingId: id })),
  replyToReview: takes(replyFields.extend({ bookingId: id })),
};
