/** Hold storage: one bucket document per UTC day for the pro, and one for each child. */
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Booking, Hold, HoldBucket } from '../../data/booking/records';
import { listSpannedDays } from '../../domain/booking/days';
import {
  getBookingHolds,
  collectHolds,
  isHoldActive,
  omitBookingHolds,
} from '../../domain/booking/holds';
import { db, ref } from '../core/store';

export interface LoadedBucket extends HoldBucket {
  snapshot: DocumentSnapshot<HoldBucket>;
}

const listHoldEntries = (booking: Booking) =>
  getBookingHolds(booking).flatMap((hold) =>
    listSpannedDays(hold, 'UTC').flatMap((day) =>
      [booking.proId, ...booking.childIds].map((ownerId, index) => ({
        document: ref(index === 0 ? 'holds' : 'childHolds', `${ownerId}_${day}`),
        ownerId,
        day,
        hold,
      })),
    ),
  );

/** Reads every bucket that the holds of `bookings` belong in, including missing ones. */
export async function readBuckets(bookings: Booking[]): Promise<LoadedBucket[]> {
  const entriesByPath = new Map(
    bookings.flatMap(listHoldEntries).map((entry) => [entry.document.path, entry]),
  );
  if (entriesByPath.size === 0) return [];
  const snapshots = await db.getAll(...[...entriesByPath.values()].map(({ document }) => document));
  return (snapshots as DocumentSnapshot<HoldBucket>[]).flatMap((snapshot) => {
    const entry = entriesByPath.get(snapshot.ref.path);
    const holds = snapshot.data()?.holds ?? [];
    return entry
      ? { id: snapshot.id, ownerId: entry.ownerId, day: entry.day, holds, snapshot }
      : [];
  });
}

export const getOwnerHolds = (
  buckets: LoadedBucket[],
  kind: 'holds' | 'childHolds',
  ownerId: string,
): Hold[] =>
  collectHolds(
    buckets.filter(
      (bucket) => bucket.snapshot.ref.parent.id === kind && bucket.ownerId === ownerId,
    ),
  );

/** Replaces the holds of `bookings`, with a precondition that no bucket changed since the read. */
export function stageBuckets(
  batch: WriteBatch,
  buckets: LoadedBucket[],
  bookings: Booking[],
  now: Date,
) {
  const entries = bookings.flatMap(listHoldEntries);
  for (const { snapshot, ...bucket } of buckets) {
    const { ref: document, updateTime: lastUpdateTime } = snapshot;
    const holds = [
      ...omitBookingHolds(bucket.holds, bookings),
      ...entries.filter((entry) => entry.document.path === document.path).map(({ hold }) => hold),
    ].filter((hold) => isHoldActive(hold, now));

    if (holds.length === 0) {
      if (lastUpdateTime) batch.delete(document, { lastUpdateTime });
    } else if (lastUpdateTime) batch.update(document, { holds }, { lastUpdateTime });
    else batch.create(document, { ...bucket, holds });
  }
}
