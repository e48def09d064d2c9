import {
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { Notice } from '../../data/messages/notice';
import { chunked } from '../../domain/lists';
import { connection } from '../connection';
import { explained } from '../refusals';
import { fetched, liveList, type Source } from '../source';
import { fetchAll, record, records, write } from '../store';

const batchSize = 100;

const buildNoticesQuery = (uid: string) => query(records('notices'), where('userId', '==', uid));

const buildUnreadQuery = (uid: string) =>
  query(buildNoticesQuery(uid), where('readAt', '==', null));

export const watchNotices = (uid: string, count: number): Source<Notice[]> =>
  liveList(
    `notices?limit=${count}`,
    query(buildNoticesQuery(uid), orderBy('createdAt', 'desc'), limit(count)),
  );

/** Aggregates have no listener, so `newest` is in the key: a change to it refetches the count. */
export function getUnreadNoticeCountSource(uid: string, newest: Notice): Source<number> {
  const key = `notices/unreadCount?newest=${newest.id}&readAt=${newest.readAt?.getTime()}`;
  return fetched(key, async () => {
    const snapshot = await explained(getCountFromServer(buildUnreadQuery(uid)));
    return snapshot.data().count;
  });
}

/** The unread notices that open `path`. */
export const watchUnreadNotices = (uid: string, path: string): Source<Notice[]> =>
  liveList(`notices/unread?path=${path}`, query(buildUnreadQuery(uid), where('path', '==', path)));

export const markNoticeRead = (noticeId: string): Promise<void> =>
  write(() => updateDoc(record('notices', noticeId), { readAt: serverTimestamp() }));

export async function markAllNoticesRead(uid: string): Promise<void> {
  const notices = await fetchAll(buildUnreadQuery(uid));
  for (const chunk of chunked(notices, batchSize)) {
    const batch = writeBatch(connection().db);
    for (const { id } of chunk) batch.update(record('notices', id), { readAt: serverTimestamp() });
    await write(() => batch.commit());
  }
}
