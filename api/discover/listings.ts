import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Listing } from '../../data/discover/records';
import { isRefusal } from '../../data/refusal';
import { liveList, liveRecord, type Source } from '../source';
import { record, records } from '../store';

/** Null when there is no such listing, or it is someone else's and not published. */
export function listingById(id: string): Source<Listing | null> {
  const source = liveRecord(record('listings', id));
  return {
    ...source,
    subscribe: (onData, onError) =>
      source.subscribe(onData, (error) =>
        isRefusal(error, 'not-allowed') ? onData(null) : onError(error),
      ),
  };
}

const queryByOwner = (ownerId: string, count: number) =>
  query(
    records('listings'),
    where('ownerId', '==', ownerId),
    orderBy('createdAt', 'desc'),
    limit(count),
  );

export const watchOwnerListings = (ownerId: string, count: number) =>
  liveList(`listings-of/${ownerId}/${count}`, queryByOwner(ownerId, count));

export const watchTeamTryouts = (ownerId: string, teamId: string, count: number) =>
  liveList(
    `tryouts/${teamId}/${count}`,
    query(
      queryByOwner(ownerId, count),
      where('teamId', '==', teamId),
      where('type', '==', 'tryout'),
    ),
  );
