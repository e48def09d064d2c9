import { GrpcStatus } from 'firebase-admin/firestore';
import { adultRoles, proRoles } from '../../../data/account/records';
import type { Review } from '../../../data/booking/reviews/records';
import { pathTo } from '../../../data/links';
import { Refusal } from '../../../data/refusal';
import { formatByline } from '../../../domain/booking/reviews/byline';
import {
  isReviewer,
  getReviewRefusalReason,
  reviewRefusalMessages,
} from '../../../domain/booking/reviews/eligibility';
import { counted } from '../../../domain/words';
import { requireGoodStanding } from '../../account/standing';
import type { Context } from '../../core/context';
import { handler } from '../../core/handler';
import { notify } from '../../core/notify';
import { db, failedWith, notFound, read, ref } from '../../core/store';
import { recalculateRating } from './rating';

const limit = { perHour: 60 };

const createAlreadyReviewedRefusal = () =>
  new Refusal('already-reviewed', 'This booking already has a review.');

async function publishReview(context: Context, review: Review): Promise<void> {
  await Promise.all([
    recalculateRating(context, review.proId),
    notify(context, [review.proId], {
      key: `review/${review.id}`,
      topic: 'bookings',
      title: 'You have a new review',
      body: `${review.authorName} gave you ${counted(review.stars, 'star')}.`,
      path: pathTo('Reviews', review.proId),
      aboutIds: [review.authorId],
    }),
  ]);
}

export const submitReview = handler(
  'submitReview',
  { roles: adultRoles, limit },
  async (context, { bookingId, ...fields }) => {
    const { caller, now } = context;
    const [booking, existingReview] = await Promise.all([
      read(ref('bookings', bookingId)),
      read(ref('reviews', bookingId)),
    ]);
    if (!booking || !isReviewer(booking, caller.id)) throw notFound('booking');
    if (existingReview) {
      // The call that created `existingReview` may have failed before it updated the rating.
      await publishReview(context, existingReview);
      throw createAlreadyReviewedRefusal();
    }
    const refusalReason = getReviewRefusalReason(booking, now);
    if (refusalReason) throw new Refusal(refusalReason, reviewRefusalMessages[refusalReason]);

    const review: Review = {
      ...fields,
      id: bookingId,
      bookingId,
      proId: booking.proId,
      authorId: caller.id,
      authorName: formatByline(caller.name),
      reply: null,
      removed: false,
      createdAt: now,
    };
    try {
      await ref('reviews', bookingId).create(review);
    } catch (error) {
      throw failedWith(error, GrpcStatus.ALREADY_EXISTS) ? createAlreadyReviewedRefusal() : error;
    }
    await publishReview(context, review);
  },
);

export const replyToReview = handler(
  'replyToReview',
  { roles: proRoles, limit },
  async (context, { bookingId, reply }) => {
    const { caller } = context;
    await requireGoodStanding(context);
    const { authorId } = await db.runTransaction(async (tx) => {
      const review = await read(ref('reviews', bookingId), tx);
      if (review?.proId !== caller.id || review.removed) throw notFound('review');
      if (review.reply === null) tx.update(ref('reviews', bookingId), { reply });
      else if (review.reply !== reply) {
        throw new Refusal('already-replied', 'You have already replied to this review.');
      }
      return review;
    });
    await notify(context, [authorId], {
      key: `review-reply/${bookingId}`,
      topic: 'bookings',
      title: 'Your review has a reply',
      body: `See what ${caller.name} wrote.`,
      path: pathTo('Booking', bookingId),
      aboutIds: [caller.id],
    });
  },
);
