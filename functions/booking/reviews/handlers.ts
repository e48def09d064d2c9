import { adultRoles, proRoles } from '../../../data/account/records';
import type { ParsedInput } from '../../../data/calls';
import { pathTo } from '../../../data/links';
import { Refusal } from '../../../data/refusal';
import type { Task } from '../../../data/tasks';
import { formatByline } from '../../../domain/booking/reviews/byline';
import {
  getReviewRefusalReason,
  isReviewer,
  reviewRefusalMessages,
} from '../../../domain/booking/reviews/eligibility';
import { counted } from '../../../domain/words';
import { requireGoodStanding } from '../../account/standing';
import type { CallContext } from '../../core/context';
import { handler } from '../../core/handler';
import { notify } from '../../core/notify';
import { retryOnConflict } from '../../core/retryOnConflict';
import { db, notFound, read, ref } from '../../core/store';
import { defineStep, runTransactionWithTask, stageTask, startTask } from '../../core/tasks';
import { aggregateRating, recalculateRating } from './rating';

const limit = { perHour: 60 };

const publishReviewStep = defineStep('publishReview', async (context, reviewId: string) => {
  const review = await read(ref('reviews', reviewId));
  if (!review) return;
  await recalculateRating(context, review.proId);
  await notify(context, [review.proId], {
    key: `review/${review.id}`,
    topic: 'bookings',
    title: 'You have a new review',
    body: `${review.authorName} gave you ${counted(review.stars, 'star')}.`,
    path: pathTo('Reviews', review.proId),
    aboutIds: [review.authorId],
  });
});

/** Stores the review and the new rating. Fails if the profile or the listing changed meanwhile. */
async function attemptReview(
  context: CallContext,
  { bookingId, ...fields }: ParsedInput<'submitReview'>,
): Promise<Task | null> {
  const { caller, now } = context;
  const [booking, existingReview] = await Promise.all([
    read(ref('bookings', bookingId)),
    read(ref('reviews', bookingId)),
  ]);
  if (!booking || !isReviewer(booking, caller.id)) throw notFound('booking');
  if (existingReview) throw new Refusal('already-reviewed', 'This booking already has a review.');
  const refusalReason = getReviewRefusalReason(booking, now);
  if (refusalReason) throw new Refusal(refusalReason, reviewRefusalMessages[refusalReason]);

  const ratedSnapshots = await db.getAll(
    ref('proProfiles', booking.proId),
    ref('listings', booking.proId),
  );
  const rating = await aggregateRating(booking.proId, [fields.stars]);
  const batch = db.batch().create(ref('reviews', bookingId), {
    ...fields,
    id: bookingId,
    bookingId,
    proId: booking.proId,
    authorId: caller.id,
    authorName: formatByline(caller.name),
    reply: null,
    removed: false,
    createdAt: now,
  });
  for (const { ref: document, updateTime: lastUpdateTime } of ratedSnapshots) {
    if (lastUpdateTime) batch.update(document, { ...rating }, { lastUpdateTime });
  }
  const task = stageTask(context, batch, [publishReviewStep(bookingId)]);
  await batch.commit();
  return task;
}

export const submitReview = handler(
  'submitReview',
  { roles: adultRoles, limit },
  async (context, input) =>
    startTask(context, await retryOnConflict(() => attemptReview(context, input))),
);

const notifyReplyStep = defineStep('notifyReviewReply', async (context, reviewId: string) => {
  const review = await read(ref('reviews', reviewId));
  if (!review?.reply) return;
  const pro = await read(ref('users', review.proId));
  if (!pro) return;
  await notify(context, [review.authorId], {
    key: `review-reply/${reviewId}`,
    topic: 'bookings',
    title: 'Your review has a reply',
    body: `See what ${pro.name} wrote.`,
    path: pathTo('Booking', review.bookingId),
    aboutIds: [pro.id],
  });
});

export const replyToReview = handler(
  'replyToReview',
  { roles: proRoles, limit },
  async (context, { bookingId, reply }) => {
    await requireGoodStanding(context);
    await runTransactionWithTask(context, async (tx) => {
      const review = await read(ref('reviews', bookingId), tx);
      if (review?.proId !== context.caller.id || review.removed) throw notFound('review');
      if (review.reply === reply) return [];
      if (review.reply !== null) {
        throw new Refusal('already-replied', 'You have already replied to this review.');
      }
      tx.update(ref('reviews', bookingId), { reply });
      return [notifyReplyStep(review.id)];
    });
  },
);
