import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Report } from '../../data/admin/reports/records';
import { liveList, liveRecord } from '../source';
import { record, records } from '../store';

/** Open reports oldest first; decided ones newest first. */
export const reportsByStatus = (status: Report['status'], count: number) =>
  liveList(
    `reports/${status}/${count}`,
    query(
      records('reports'),
      where('status', '==', status),
      orderBy('createdAt', status === 'open' ? 'asc' : 'desc'),
      limit(count),
    ),
  );

export const reportById = (reportId: string) => liveRecord(record('reports', reportId));

export const decisionsAbout = (subjectId: string) =>
  liveList(
    `adminDecisions/${subjectId}`,
    query(records('adminDecisions'), where('subjectId', '==', subjectId)),
  );
