/**
 * Writes bookings and their holds in one batch with optimistic concurrency. Transactions would
 * lock the day's bucket, and concurrent callers would abort one another.
 */
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Booking, Hold } from '../../data/booking/records';
import { buildExpiredRefusal } from '../../domain/booking/transitions';
import { getBookingHolds, isHoldActive, isSameHold } from '../../domain/booking/holds';
import { getNextDueTime } from '../../domain/booking/status';
import { hourMs, later } from '../../domain/time';
import type { Context } from '../core/context';
import { retryOnConflict } from '../core/retryOnConflict';
import { collection, db, readAll, ref } from '../core/store';
import { runSideEffects } from './sideEffects';
import { getOwnerHolds, readBuckets, stageBuckets, type LoadedBucket } from './holdBuckets';
import { createConcurrencyLimiter } from './limitConcurrency';

/** Holds that belong to other bookings. */
export interface OtherHolds {
  proHolds: Hold[];
  getChildHolds(childId: string): Hold[];
}

interface BookingUpdate {
  ids: readonly string[];
  /** Maps the stored bookings to their next state. An identical object is not written. */
  plan(current: Booking[]): Booking[];
  /** Throws if a changed booking conflicts with `otherHolds`. */
  validate?(booking: Booking, otherHolds: OtherHolds): void;
}

function getOtherHolds({ id, proId }: Booking, buckets: LoadedBucket[]): OtherHolds {
  const excludeOwn = (holds: Hold[]) => holds.filter((hold) => hold.bookingId !== id);
  return {
    proHolds: excludeOwn(getOwnerHolds(buckets, 'holds', proId)),
    getChildHolds: (childId) => excludeOwn(getOwnerHolds(buckets, 'childHolds', childId)),
  };
}

/** Detects a hold that a concurrent call with a later clock has already removed as expired. */
function hasLostHold(
  before: Booking,
  after: Booking[],
  buckets: LoadedBucket[],
  now: Date,
): boolean {
  const storedHoldsByOwner = [
    getOwnerHolds(buckets, 'holds', before.proId),
    ...before.childIds.map((childId) => getOwnerHolds(buckets, 'childHolds', childId)),
  ];
  const includesHold = (holds: Hold[], hold: Hold) =>
    holds.some((other) => isSameHold(other, hold));
  const holdsAfter = after.flatMap(getBookingHolds);
  const pendingHolds = getBookingHolds(before).filter(
    (hold) => hold.expiresAt && isHoldActive(hold, now),
  );
  const retainedHolds = pendingHolds.filter((hold) => includesHold(holdsAfter, hold));
  return retainedHolds.some(
    (hold) => !storedHoldsByOwner.every((holds) => includesHold(holds, hold)),
  );
}

/** At most an hour from `now`, so that the job retries the side effects of an interrupted call. */
function getDueTimeAfterChange(booking: Booking, now: Date): Date {
  const nextDueTime = getNextDueTime(booking, now);
  const retryTime = later(now, hourMs);
  return nextDueTime && nextDueTime < retryTime ? nextDueTime : retryTime;
}

async function attemptCommit(
  { ids, plan, validate }: BookingUpdate,
  now: Date,
): Promise<Booking[]> {
  const snapshots = (await db.getAll(
    ...ids.map((id) => ref('bookings', id)),
  )) as DocumentSnapshot<Booking>[];
  const current = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  const planned = plan(current);
  const changed = planned.filter((booking) => !current.includes(booking));
  if (changed.length === 0) return planned;

  const replaced = current.filter((booking) => changed.some(({ id }) => id === booking.id));
  const buckets = await readBuckets([...replaced, ...changed]);
  if (replaced.some((before) => hasLostHold(before, changed, buckets, now)))
    throw buildExpiredRefusal();

  const batch = db.batch();
  stageBuckets(batch, buckets, changed, now);
  for (const booking of changed) {
    validate?.(booking, getOtherHolds(booking, buckets));
    const { id, ...fields } = { ...booking, dueAt: getDueTimeAfterChange(booking, now) };
    const lastUpdateTime = snapshots.find((snapshot) => snapshot.id === id)?.updateTime;
    if (lastUpdateTime) batch.update(ref('bookings', id), fields, { lastUpdateTime });
    else batch.create(ref('bookings', id), { id, ...fields });
  }
  await batch.commit();
  return planned;
}

// Of the concurrent commits to one bucket, all but one fail. An attempt that waits reads newer
// holds instead, and refuses a full slot without a commit.
const maxConcurrentAttempts = 4;
const runLimited = createConcurrencyLimiter(maxConcurrentAttempts);

const commitWithRetry = (update: BookingUpdate, now: Date): Promise<Booking[]> =>
  retryOnConflict(() => runLimited(() => attemptCommit(update, now)));

/** Atomically updates bookings of one pro, then runs their side effects. */
export async function updateBookings(context: Context, update: BookingUpdate): Promise<Booking[]> {
  const bookings = await commitWithRetry(update, context.now);
  await runSideEffects(context, bookings);
  return bookings;
}

export async function updateBooking(
  context: Context,
  bookingId: string,
  transition: (booking: Booking) => Booking,
): Promise<Booking | undefined> {
  const [booking] = await updateBookings(context, {
    ids: [bookingId],
    plan: (current) => current.map(transition),
  });
  return booking;
}

export const readSeries = (seriesId: string) =>
  readAll(collection('bookings').where('seriesId', '==', seriesId));
