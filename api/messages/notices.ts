import {
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Notice } from '../../data/messages/notice';
import { explained } from '../refusals';
import { fetched, liveList, type Source } from '../source';
import { fetchAll, record, records, write } from '../store';

const buildNoticesQuery = (uid: string) => query(records('notices'), where('userId', '==', uid));

const buildUnreadQuery = (uid: string) =>
  query(buildNoticesQuery(uid), where('readAt', '==', null));

export const watchNotices = (uid: string, count: number): Source<Notice[]> =>
  liveList(
    `notices?limit=${count}`,
    query(buildNoticesQuery(uid), orderBy('createdAt', 'desc'), limit(count)),
  );

/** Aggregates have no listener, so `newestNoticeId` is in the key: a new notice refetches the count. */
export const getUnreadNoticeCountSource = (uid: string, newestNoticeId: string): Source<number> =>
  fetched(`notices/unreadCount?newest=${newestNoticeId}`, async () => {
    const snapshot = await explained(getCountFromServer(buildUnreadQuery(uid)));
    return snapshot.data().count;
  });

/** The unread notices that open `path`. */
export const watchUnreadNotices = (uid: string, path: string): Source<Notice[]> =>
  liveList(`notices/unread?path=${path}`, query(buildUnreadQuery(uid), where('path', '==', path)));

export const markNoticeRead = (noticeId: string): Promise<void> =>
  write(() => updateDoc(record('notices', noticeId), { readAt: serverTimestamp() }));

export async function markAllNoticesRead(uid: string): Promise<void> {
  const notices = await fetchAll(buildUnreadQuery(uid));
  await Promise.all(notices.map(({ id }) => markNoticeRead(id)));
}
