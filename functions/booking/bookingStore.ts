/**
 * Writes bookings and their holds in one batch with optimistic concurrency. Transactions would
 * lock the day's bucket, and concurrent callers would abort one another.
 */
import { min } from 'date-fns/min';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Booking, Hold } from '../../data/booking/records';
import {
  getBookingHolds,
  isHoldActive,
  isSameHold,
  omitBookingHolds,
} from '../../domain/booking/holds';
import { getNextDueTime, getReminderTime } from '../../domain/booking/status';
import { buildExpiredRefusal } from '../../domain/booking/transitions';
import { hourMs, later } from '../../domain/time';
import type { Context } from '../core/context';
import { retryOnConflict } from '../core/retryOnConflict';
import { collection, db, readAll, ref } from '../core/store';
import { stageTask, startTask } from '../core/tasks';
import { getOwnerHolds, readBuckets, stageBuckets, type LoadedBucket } from './holdBuckets';
import { createConcurrencyLimiter } from './limitConcurrency';
import { listFollowUpSteps } from './sideEffects';

/** Holds that belong to other bookings. */
export interface OtherHolds {
  proHolds: Hold[];
  getChildHolds(childId: string): Hold[];
}

interface BookingUpdate {
  ids: readonly string[];
  /** Maps the stored bookings to their next state. An identical object is not written. */
  plan(current: Booking[]): Booking[];
  /** Returns the changed booking to store, or throws if it conflicts with `otherHolds`. */
  reconcileWithHolds?(booking: Booking, otherHolds: OtherHolds): Booking;
}

function getOtherHolds(booking: Booking, buckets: LoadedBucket[]): OtherHolds {
  const excludeOwn = (holds: Hold[]) => omitBookingHolds(holds, [booking]);
  return {
    proHolds: excludeOwn(getOwnerHolds(buckets, 'holds', booking.proId)),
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

/** A booking that changes after its reminder time gets the reminder within an hour. */
function getDueTimeAfterChange(booking: Booking, now: Date): Date | null {
  const nextDueTime = getNextDueTime(booking, now);
  const isReminderOverdue = booking.status === 'confirmed' && getReminderTime(booking) <= now;
  return nextDueTime && isReminderOverdue ? min([nextDueTime, later(now, hourMs)]) : nextDueTime;
}

async function attemptCommit(context: Context, { ids, plan, reconcileWithHolds }: BookingUpdate) {
  const { now } = context;
  const snapshots = (await db.getAll(
    ...ids.map((id) => ref('bookings', id)),
  )) as DocumentSnapshot<Booking>[];
  const current = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  const planned = plan(current);
  const changed = planned.filter((booking) => !current.includes(booking));
  if (changed.length === 0) return { bookings: planned, task: null };

  const replaced = current.filter((booking) => changed.some(({ id }) => id === booking.id));
  const buckets = await readBuckets([...replaced, ...changed]);
  if (replaced.some((before) => hasLostHold(before, changed, buckets, now)))
    throw buildExpiredRefusal();

  const reconciled = changed.map(
    (booking) => reconcileWithHolds?.(booking, getOtherHolds(booking, buckets)) ?? booking,
  );
  const batch = db.batch();
  stageBuckets(batch, buckets, reconciled, now);
  for (const booking of reconciled) {
    const { id, ...fields } = { ...booking, dueAt: getDueTimeAfterChange(booking, now) };
    const lastUpdateTime = snapshots.find((snapshot) => snapshot.id === id)?.updateTime;
    if (lastUpdateTime) batch.update(ref('bookings', id), fields, { lastUpdateTime });
    else batch.create(ref('bookings', id), { id, ...fields });
  }
  const task = stageTask(context, batch, listFollowUpSteps(context, replaced, reconciled));
  await batch.commit();
  return { bookings: planned, task };
}

// Of the concurrent commits to one bucket, all but one fail. An attempt that waits reads newer
// holds instead, and refuses a full slot without a commit.
const maxConcurrentAttempts = 4;
const runLimited = createConcurrencyLimiter(maxConcurrentAttempts);

/** Atomically updates bookings. Invoices, thread messages and notices follow in a task. */
export async function updateBookings(context: Context, update: BookingUpdate): Promise<Booking[]> {
  const { bookings, task } = await retryOnConflict(() =>
    runLimited(() => attemptCommit(context, update)),
  );
  await startTask(context, task);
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
