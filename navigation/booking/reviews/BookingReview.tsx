import Star from 'lucide-react-native/icons/star';
import { watchReview } from '../../../api/booking/reviews/reviews';
import { IconTile, ListRow, Loaded, Section, Text } from '../../../components';
import { ReviewCard } from '../../../components/booking/reviews/ReviewCard';
import type { Booking } from '../../../data/booking/records';
import type { Review } from '../../../data/booking/reviews/records';
import {
  isReviewer,
  getReviewRefusalReason,
  reviewRefusalMessages,
} from '../../../domain/booking/reviews/eligibility';
import { formatReviewDeadline, formatReviewQuestion } from '../../../domain/booking/reviews/prompt';
import { useAccount } from '../../../hooks/account/useAccount';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { useAppNavigation } from '../../useAppNavigation';
import { useReviewActions } from './useReviewActions';

const renderMessage = (message: string) => <Text color="secondary">{message}</Text>;

/** The review of a completed `booking`, or the prompt to write one. */
export function BookingReview({ booking }: { booking: Booking }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const getActions = useReviewActions();
  const refusalReason = getReviewRefusalReason(booking, useNow());
  const isCompleted = refusalReason !== 'not-completed';
  const state = useLive(isCompleted ? watchReview(booking.id) : null);
  if (!isCompleted) return null;

  function renderReview(review: Review | null) {
    if (review?.removed) return renderMessage('Pinnie removed this review after a report.');
    if (review)
      return <ReviewCard review={review} proName={booking.proName} {...getActions(review)} />;
    if (refusalReason) return renderMessage(reviewRefusalMessages[refusalReason]);
    if (!isReviewer(booking, user.id)) return renderMessage('The family hasn’t left a review yet.');
    return (
      <ListRow
        leading={<IconTile icon={Star} accent />}
        title={formatReviewQuestion(booking)}
        detail={formatReviewDeadline(booking)}
        onPress={() => navigate('WriteReview', { bookingId: booking.id })}
      />
    );
  }
  return (
    <Section title="Review">
      <Loaded state={state}>{renderReview}</Loaded>
    </Section>
  );
}
