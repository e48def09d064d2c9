import { watchProReviews } from '../../../api/booking/reviews/reviews';
import { watchListing } from '../../../api/discover/listings';
import { LoadStatus, Section, Text } from '../../../components';
import { ReviewCard } from '../../../components/booking/reviews/ReviewCard';
import { useLive } from '../../../hooks/useLive';
import { useAppNavigation } from '../../useAppNavigation';
import { useReviewActions } from './useReviewActions';

const previewCount = 3;

/** The latest reviews of `proId`, for their listing page. */
export function ReviewsPreview({ proId }: { proId: string }) {
  const { navigate } = useAppNavigation();
  const getActions = useReviewActions();
  const listing = useLive(watchListing(proId)).data;
  const reviews = useLive(watchProReviews(proId, previewCount));
  const link = { label: 'All reviews', onPress: () => navigate('Reviews', { proId }) };
  return (
    <Section title="Reviews" link={(listing?.ratingCount ?? 0) > previewCount ? link : undefined}>
      <LoadStatus state={reviews} />
      {reviews.data?.length === 0 && (
        <Text color="secondary">Families can leave a review after a completed booking.</Text>
      )}
      {reviews.data?.map((review) => (
        <ReviewCard
          key={review.id}
          review={review}
          proName={listing?.owner.name}
          {...getActions(review)}
        />
      ))}
    </Section>
  );
}
