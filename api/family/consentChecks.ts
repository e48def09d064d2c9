import { limit, orderBy, query, where } from 'firebase/firestore';
import type { ConsentCheck } from '../../data/family/records';
import { liveList, watchOptionalRecord } from '../source';
import { record, records } from '../store';

export const watchConsentCheck = (parentId: string) =>
  watchOptionalRecord(record('consentChecks', parentId));

/** Pending forms are ordered oldest first, and decided forms newest first. */
export const watchConsentForms = (status: ConsentCheck['status'], count: number) =>
  liveList(
    `consentForms/${status}/${count}`,
    query(
      records('consentChecks'),
      where('method', '==', 'form'),
      where('status', '==', status),
      orderBy('submittedAt', status === 'pending' ? 'asc' : 'desc'),
      limit(count),
    ),
  );
