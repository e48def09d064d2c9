import {
  getCompletedBookingsSource,
  getBookingReviewsSource,
} from '../../../api/booking/reviews/reviews';
import type { ToDo } from '../../../data/calendar/toDo';
import { pathTo } from '../../../data/links';
import { allLoaded, mapLoadable, type Loadable } from '../../../data/loadable';
import { isReviewer, getReviewRefusalReason } from '../../../domain/booking/reviews/eligibility';
import { formatReviewDeadline, formatReviewQuestion } from '../../../domain/booking/reviews/prompt';
import { grouped } from '../../../domain/lists';
import { useAccount } from '../../account/useAccount';
import { useLive } from '../../useLive';
import { useNow } from '../../useNow';

// Each booking costs Home two reads: the booking and its review.
const maxPromptedBookings = 2;

/** Home's review prompts for the latest completed bookings, at most one per pro. */
export function useReviewToDos(): Loadable<ToDo[]> {
  const uid = useAccount().user.id;
  const now = useNow();
  const bookings = useLive(getCompletedBookingsSource(uid, maxPromptedBookings));
  const reviewableBookings = [...grouped(bookings.data ?? [], (booking) => booking.proId).values()]
    .flatMap((proBookings) => proBookings.slice(0, 1))
    .filter((booking) => isReviewer(booking, uid) && !getReviewRefusalReason(booking, now));
  const reviews = useLive(getBookingReviewsSource(reviewableBookings.map(({ id }) => id)));

  return mapLoadable(allLoaded({ bookings, reviews }), (loaded) =>
    reviewableBookings
      .filter(({ id }) => !loaded.reviews.some((review) => review.bookingId === id))
      .map((booking) => ({
        id: `review/${booking.id}`,
        kind: 'review',
        title: formatReviewQuestion(booking),
        detail: formatReviewDeadline(booking),
        path: pathTo('WriteReview', booking.id),
      })),
  );
}
