import { watchBooking } from '../../../api/booking/bookings';
import { watchReview, watchProReviews } from '../../../api/booking/reviews/reviews';
import { call } from '../../../api/call';
import { watchListing } from '../../../api/discover/listings';
import { AwaitRecord } from '../../../components';
import { allLoaded, mapLoadable } from '../../../data/loadable';
import { isReviewer } from '../../../domain/booking/reviews/eligibility';
import { useAccount } from '../../../hooks/account/useAccount';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { useNow } from '../../../hooks/useNow';
import { ReviewsScreen } from '../../../screens/booking/reviews/ReviewsScreen';
import { WriteReviewScreen } from '../../../screens/booking/reviews/WriteReviewScreen';
import type { RouteProps } from '../../types';
import { useReviewActions } from './useReviewActions';

export function ReviewsRoute({ route }: RouteProps<'Reviews'>) {
  const { proId } = route.params;
  return (
    <ReviewsScreen
      listing={useLive(watchListing(proId)).data}
      reviews={useLivePages((count) => watchProReviews(proId, count))}
      getActions={useReviewActions()}
    />
  );
}

export function WriteReviewRoute({ navigation, route }: RouteProps<'WriteReview'>) {
  const { bookingId } = route.params;
  const { user } = useAccount();
  const now = useNow();
  const state = mapLoadable(
    allLoaded({
      booking: useLive(watchBooking(bookingId)),
      review: useLive(watchReview(bookingId)),
    }),
    ({ booking, review }) => (booking && isReviewer(booking, user.id) ? { booking, review } : null),
  );
  return (
    <AwaitRecord title="Review" state={state}>
      {(records) => (
        <WriteReviewScreen
          {...records}
          authorName={user.name}
          now={now}
          onSubmit={(fields) => call('submitReview', { bookingId, ...fields })}
          onDone={() => navigation.goBack()}
        />
      )}
    </AwaitRecord>
  );
}
