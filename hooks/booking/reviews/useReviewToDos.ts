import { watchBookingReviews, watchCompletedBookings } from '../../../api/booking/reviews/reviews';
import type { Booking } from '../../../data/booking/records';
import type { ToDo } from '../../../data/calendar/toDo';
import { pathTo } from '../../../data/links';
import { allLoaded, mapLoadable, toLoaded, type Loadable } from '../../../data/loadable';
import { getReviewRefusalReason, isReviewer } from '../../../domain/booking/reviews/eligibility';
import { formatReviewDeadline, formatReviewQuestion } from '../../../domain/booking/reviews/prompt';
import { useAccount } from '../../account/useAccount';
import { useLive } from '../../useLive';
import { useNow } from '../../useNow';

// Each booking costs Home two reads: the booking and its review.
const maxPromptedBookings = 2;

const isFirstWithPro = (booking: Booking, index: number, bookings: Booking[]): boolean =>
  bookings.findIndex(({ proId }) => proId === booking.proId) === index;

const buildReviewToDo = (booking: Booking): ToDo => ({
  id: `review/${booking.id}`,
  kind: 'review',
  title: formatReviewQuestion(booking),
  detail: formatReviewDeadline(booking),
  path: pathTo('WriteReview', booking.id),
});

/** Home's review prompts for the latest completed bookings, at most one per pro. */
export function useReviewToDos(): Loadable<ToDo[]> {
  const { user } = useAccount();
  const now = useNow();
  const bookings = useLive(
    user.child ? null : watchCompletedBookings(user.id, maxPromptedBookings),
  );
  const eligibleBookings = (bookings.data ?? [])
    .filter(isFirstWithPro)
    .filter((booking) => isReviewer(booking, user.id) && !getReviewRefusalReason(booking, now));
  const reviews = useLive(watchBookingReviews(eligibleBookings.map(({ id }) => id)));
  if (user.child) return toLoaded([]);

  return mapLoadable(allLoaded({ bookings, reviews }), (loaded) => {
    const reviewedIds = loaded.reviews.map(({ bookingId }) => bookingId);
    return eligibleBookings.filter(({ id }) => !reviewedIds.includes(id)).map(buildReviewToDo);
  });
}
