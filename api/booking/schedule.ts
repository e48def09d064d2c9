/** A pro's weekly windows, blocked dates and holds. */
import { deleteDoc, limit, query, where, writeBatch } from 'firebase/firestore';
import { maxWindows } from '../../data/booking/limits';
import type { Availability } from '../../data/booking/records';
import type { DayRange } from '../../domain/booking/days';
import type { Commitments } from '../../domain/booking/gigs';
import { collectHolds } from '../../domain/booking/holds';
import { shiftDay } from '../../domain/time';
import { connection } from '../connection';
import { liveList } from '../source';
import { fetchAll, record, records, write } from '../store';

const buildBlockedDatesQuery = (proId: string, { first, last }: DayRange) =>
  query(
    records('blockedDates'),
    where('trainerId', '==', proId),
    where('date', '>=', first),
    where('date', '<=', last),
  );

// Buckets are keyed by UTC day, which can differ from the pro's day by one.
const buildBucketsQuery = (proId: string, { first, last }: DayRange) =>
  query(
    records('holds'),
    where('ownerId', '==', proId),
    where('day', '>=', shiftDay(first, -1)),
    where('day', '<=', shiftDay(last, 1)),
  );

export const watchWindows = (proId: string, count = maxWindows) =>
  liveList(
    `availability/of/${proId}/${count}`,
    query(records('availability'), where('trainerId', '==', proId), limit(count)),
  );

export const watchBlockedDates = (proId: string, days: DayRange) =>
  liveList(
    `blockedDates/of/${proId}/${days.first}/${days.last}`,
    buildBlockedDatesQuery(proId, days),
  );

export const watchHoldBuckets = (proId: string, days: DayRange) =>
  liveList(`holds/of/${proId}/${days.first}/${days.last}`, buildBucketsQuery(proId, days));

export async function fetchCommitments(proId: string, days: DayRange): Promise<Commitments> {
  const [buckets, blocked] = await Promise.all([
    fetchAll(buildBucketsQuery(proId, days)),
    fetchAll(buildBlockedDatesQuery(proId, days)),
  ]);
  return { holds: collectHolds(buckets), blockedDays: blocked.map(({ date }) => date) };
}

export function saveWindows(windows: Availability[]): Promise<void> {
  const batch = writeBatch(connection().db);
  for (const window of windows) batch.set(record('availability', window.id), window);
  return write(() => batch.commit());
}

export const removeWindow = (windowId: string) =>
  write(() => deleteDoc(record('availability', windowId)));

export function setDatesBlocked(
  trainerId: string,
  days: string[],
  blocked: boolean,
): Promise<void> {
  const batch = writeBatch(connection().db);
  for (const date of days) {
    const id = `${trainerId}_${date}`;
    if (blocked) batch.set(record('blockedDates', id), { id, trainerId, date });
    else batch.delete(record('blockedDates', id));
  }
  return write(() => batch.commit());
}
