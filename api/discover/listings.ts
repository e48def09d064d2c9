import { limit, orderBy, query, where } from 'firebase/firestore';
import { waitForPendingTask } from '../pendingTasks';
import { liveList, liveRecord, mapDeniedToNull } from '../source';
import { record, records } from '../store';

/** Null when there is no such listing, or it is someone else's and not published. */
export const watchListing = (id: string) => mapDeniedToNull(liveRecord(record('listings', id)));

/** Like `watchListing`, for the listing that a task creates after its team. */
export const watchTeamListing = (id: string) =>
  mapDeniedToNull(waitForPendingTask(liveRecord(record('listings', id))));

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
