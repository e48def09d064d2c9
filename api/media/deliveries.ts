import { limit, orderBy, query, where } from 'firebase/firestore';
import type { GigSummary } from '../../data/media/records';
import { liveList } from '../source';
import { fetchAll, records } from '../store';

const participantFilters = {
  pro: (id: string) => where('proId', '==', id),
  guardian: (id: string) => where('guardianIds', 'array-contains', id),
  child: (id: string) => where('childIds', 'array-contains', id),
};

type Participant = keyof typeof participantFilters;

/** Deliveries in which `id` is the given `participant`, newest gig first. */
export const watchDeliveries = (participant: Participant, id: string, count: number) =>
  liveList(
    `deliveries/${participant}/${id}/${count}`,
    query(
      records('deliveries'),
      participantFilters[participant](id),
      orderBy('start', 'desc'),
      limit(count),
    ),
  );

/** Like `watchDeliveries`, for one gig. The list is empty until the first file is delivered. */
export const watchGigDeliveries = (participant: Participant, id: string, bookingId: string) =>
  liveList(
    `deliveries/for-gig/${bookingId}`,
    query(
      records('deliveries'),
      participantFilters[participant](id),
      where('bookingId', '==', bookingId),
    ),
  );

const queryDeliveredFiles = (gig: GigSummary) =>
  query(
    records('mediaItems'),
    where('ownerId', '==', gig.proId),
    where('bookingId', '==', gig.id),
    orderBy('createdAt'),
  );

export const watchDeliveredFiles = (gig: GigSummary, count: number) =>
  liveList(`deliveries/${gig.id}/files/${count}`, query(queryDeliveredFiles(gig), limit(count)));

export const fetchDeliveredFiles = (gig: GigSummary) => fetchAll(queryDeliveredFiles(gig));

/** Includes confirmed gigs that ended before `now` but that the job has not yet marked completed. */
export const watchCompletedGigs = (proId: string, now: Date, count: number) =>
  liveList(
    `gigs/${proId}/ended/${now.toISOString()}/${count}`,
    query(
      records('bookings'),
      where('proId', '==', proId),
      where('status', 'in', ['confirmed', 'completed']),
      where('end', '<=', now),
      orderBy('end', 'desc'),
      limit(count),
    ),
  );
