import {
  arrayRemove,
  arrayUnion,
  deleteField,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore';
import { getReadMarksPath } from '../../data/messages/ids';
import type { Inbox, ReadMark } from '../../data/messages/records';
import type { Viewer } from '../../domain/messages/access';
import { connection } from '../connection';
import { liveList, watchOptionalRecord, type Source } from '../source';
import { record, records, write } from '../store';
import { getMessagingKey } from './cacheKeys';

export const watchInbox = (viewer: Viewer): Source<Inbox | null> => ({
  ...watchOptionalRecord(record('inboxes', viewer.id), { stored: true }),
  key: getMessagingKey(viewer, 'inbox'),
});

export function watchReadMarks(conversationId: string): Source<ReadMark[]> {
  const path = getReadMarksPath(conversationId);
  return liveList(path, records(path));
}

/** Sets the read mark of `uid` to the server time, and removes `unreadMessageIds` from the inbox. */
export function markConversationRead(
  uid: string,
  conversationId: string,
  unreadMessageIds: string[],
): Promise<void> {
  const batch = writeBatch(connection().db);
  batch.set(record(getReadMarksPath(conversationId), uid), { id: uid, readAt: serverTimestamp() });
  if (unreadMessageIds.length > 0) {
    const unread = Object.fromEntries(unreadMessageIds.map((id) => [id, deleteField()]));
    batch.set(record('inboxes', uid), { unread }, { merge: true });
  }
  return write(() => batch.commit());
}

export function setMuted(uid: string, conversationId: string, muted: boolean): Promise<void> {
  const mutedIds = muted ? arrayUnion(conversationId) : arrayRemove(conversationId);
  return write(() => setDoc(record('inboxes', uid), { mutedIds }, { merge: true }));
}
