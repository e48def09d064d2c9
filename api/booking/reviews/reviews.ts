import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Review } from '../../../data/booking/reviews/records';
import { known, liveList, watchOptionalRecord } from '../../source';
import { record, records } from '../../store';

export const watchProReviews = (proId: string, count: number) =>
  liveList(
    `reviews/of/${proId}/${count}`,
    query(
      records('reviews'),
      where('proId', '==', proId),
      where('removed', '==', false),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export const watchReview = (bookingId: string) => watchOptionalRecord(record('reviews', bookingId));

export function watchBookingReviews(bookingIds: string[]) {
  const key = `reviews/for/${bookingIds.join()}`;
  return bookingIds.length > 0
    ? liveList(key, query(records('reviews'), where('bookingId', 'in', bookingIds)))
    : known<Review[]>(key, []);
}

export const watchCompletedBookings = (guardianId: string, count: number) =>
  liveList(
    `bookings/completed/${guardianId}/${count}`,
    query(
      records('bookings'),
      where('guardianIds', 'array-contains', guardianId),
      where('status', '==', 'completed'),
      orderBy('end', 'desc'),
      limit(count),
    ),
  );
