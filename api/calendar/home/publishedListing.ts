import { limit, query, where } from 'firebase/firestore';
import { liveList } from '../../source';
import { records } from '../../store';

/** At most one of the published listings of `ownerId`: enough to know whether there is any. */
export const watchPublishedListing = (ownerId: string) =>
  liveList(
    `published-listing/${ownerId}`,
    query(
      records('listings'),
      where('ownerId', '==', ownerId),
      where('status', '==', 'published'),
      limit(1),
    ),
  );
