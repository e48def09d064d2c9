import Star from 'lucide-react-native/icons/star';
import { Card, List, Row, Screen, Stack, Text } from '../../../components';
import { ReviewCard, type ReviewActions } from '../../../components/booking/reviews/ReviewCard';
import { StarIcon } from '../../../components/booking/reviews/Stars';
import type { Review } from '../../../data/booking/reviews/records';
import type { Listing } from '../../../data/discover/records';
import type { Paged } from '../../../data/loadable';
import { formatRating } from '../../../domain/booking/reviews/rating';

interface ReviewsScreenProps {
  /** Supplies the pro's name and rating. Null if it is hidden, undefined while loading. */
  listing: Listing | null | undefined;
  reviews: Paged<Review>;
  getActions: (review: Review) => ReviewActions;
}

export function ReviewsScreen({ listing, reviews, getActions }: ReviewsScreenProps) {
  const proName = listing?.owner.name;
  return (
    <Screen fixed title="Reviews" subtitle={proName}>
      <List
        state={reviews}
        empty={{
          icon: Star,
          title: 'No reviews yet',
          message: 'Families are asked for a review after each completed booking.',
        }}
        header={listing && listing.ratingCount > 0 && <RatingSummary listing={listing} />}
        renderItem={(review) => (
          <ReviewCard review={review} proName={proName} {...getActions(review)} />
        )}
      />
    </Screen>
  );
}

function RatingSummary({ listing }: { listing: Listing }) {
  return (
    <Card fill="wash">
      <Row gap="md">
        <StarIcon filled size={36} />
        <Stack grow gap="none">
          <Text variant="title">{formatRating(listing)}</Text>
          <Text variant="detail">Every review comes from a completed booking.</Text>
        </Stack>
      </Row>
    </Card>
  );
}
