import { limit, orderBy, query, where } from 'firebase/firestore';
import type { VerifyStatus } from '../../data/account/records';
import { liveList, liveRecord } from '../source';
import { record, records } from '../store';

/** Those who have waited longest come first; those already decided, newest first. */
export const prosByStatus = (status: VerifyStatus, count: number) =>
  liveList(
    `pros/${status}/${count}`,
    query(
      records('proProfiles'),
      where('verifyStatus', '==', status),
      orderBy('checkConsent.at', status === 'pending' ? 'asc' : 'desc'),
      limit(count),
    ),
  );

export const userUnderReview = (uid: string) => liveRecord(record('users', uid));

export const proUnderReview = (uid: string) => liveRecord(record('proProfiles', uid));
