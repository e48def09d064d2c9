import { call } from '../../../api/call';
import type { ReviewActions } from '../../../components/booking/reviews/ReviewCard';
import type { Review } from '../../../data/booking/reviews/records';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAppNavigation } from '../../useAppNavigation';

/** The reviewed pro can reply once. Any user can report text that another user wrote. */
export function useReviewActions(): (review: Review) => ReviewActions {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();

  return function getActions(review) {
    const { bookingId } = review;
    const actions: ReviewActions = {};
    if (review.proId === user.id && review.reply === null) {
      actions.onReply = (reply) => call('replyToReview', { bookingId, reply });
    }
    if (review.authorId !== user.id || review.reply) {
      actions.onReport = () => navigate('Report', { kind: 'review', targetId: bookingId });
    }
    return actions;
  };
}
