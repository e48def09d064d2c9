import type { Booking } from '../../../data/booking/records';
import { dayIn } from '../../time';
import { formatDay, localZone } from '../../timeLabels';
import { getReviewDeadline } from './eligibility';

export const formatReviewQuestion = ({ proName }: Booking): string =>
  `How did it go with ${proName}?`;

export const formatReviewDeadline = (booking: Booking): string =>
  `Leave a review before ${formatDay(dayIn(getReviewDeadline(booking), localZone()), 'date')}`;
