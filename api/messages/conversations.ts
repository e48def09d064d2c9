import { documentId, limit, orderBy, query, where } from 'firebase/firestore';
import type { Contact } from '../../data/messages/calls';
import type { Conversation } from '../../data/messages/records';
import { getGrantedPermissions, type Viewer } from '../../domain/messages/access';
import { call } from '../call';
import { refetchAfterPendingTask, waitForPendingTask } from '../pendingTasks';
import { fetched, known, liveList, liveRecord, type Source } from '../source';
import { record, records } from '../store';
import { getConversationListKey, getMessagingKey } from './cacheKeys';

/** Rules are not filters, so a child's query must name the granted permissions (at least one). */
function buildMemberQuery(viewer: Viewer) {
  const byMember = query(records('conversations'), where('memberIds', 'array-contains', viewer.id));
  const permissions = getGrantedPermissions(viewer);
  return permissions ? query(byMember, where('permission', 'in', permissions)) : byMember;
}

export function watchConversationList(viewer: Viewer, count: number): Source<Conversation[]> {
  const storedAs = getConversationListKey(viewer);
  const mostRecent = query(buildMemberQuery(viewer), orderBy('activeAt', 'desc'), limit(count));
  return liveList(`${storedAs}?limit=${count}`, mostRecent, { stored: true, storedAs });
}

export function watchConversationsById(viewer: Viewer, ids: string[]): Source<Conversation[]> {
  const key = getMessagingKey(viewer, `conversations?ids=${[...ids].sort().join()}`);
  if (ids.length === 0) return known(key, []);
  return liveList(key, query(buildMemberQuery(viewer), where(documentId(), 'in', ids)));
}

export const watchConversation = (viewer: Viewer, id: string): Source<Conversation | null> => ({
  ...waitForPendingTask(liveRecord(record('conversations', id), { stored: true })),
  key: getMessagingKey(viewer, `conversations/${id}`),
});

export const getContactsSource = (viewer: Viewer): Source<Contact[]> =>
  refetchAfterPendingTask(
    fetched(getMessagingKey(viewer, 'contacts'), () => call('listContacts', {})),
  );
