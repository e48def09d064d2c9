/** A member's unread state: entries in their inbox, and one notice per conversation. */
import { FieldValue } from 'firebase-admin/firestore';
import { pathTo } from '../../data/links';
import type { Notice } from '../../data/messages/notice';
import type { Inbox, Message } from '../../data/messages/records';
import type { TaskStep } from '../../data/tasks';
import { listOverflowIds, listUnreadMessageIds } from '../../domain/messages/unread';
import { collection, db, read, readAll, readByIds, ref } from '../core/store';
import { defineStep } from '../core/tasks';

const buildDeletions = (messageIds: string[]) =>
  Object.fromEntries(messageIds.map((id) => [id, FieldValue.delete()]));

/** Returns an inbox for each of `userIds`, empty if the document does not exist. */
export async function readInboxes(userIds: string[]): Promise<Inbox[]> {
  const inboxes = await readByIds('inboxes', userIds);
  return userIds.map((id) => inboxes.find((inbox) => inbox.id === id) ?? { id });
}

export async function addUnread(
  inboxes: Inbox[],
  { id, conversationId, sentAt }: Message,
): Promise<void> {
  const addition = { [id]: { conversationId, sentAt } };
  const batch = db.batch();
  for (const inbox of inboxes) {
    const overflowIds = listOverflowIds({ unread: { ...inbox.unread, ...addition } });
    const unread = { ...addition, ...buildDeletions(overflowIds) };
    batch.set(ref('inboxes', inbox.id), { unread }, { merge: true });
  }
  await batch.commit();
}

export async function removeUnread(userId: string, messageIds: string[]): Promise<void> {
  // Merging an empty map would overwrite `unread`.
  if (messageIds.length === 0) return;
  await ref('inboxes', userId).set({ unread: buildDeletions(messageIds) }, { merge: true });
}

/** Deletes the conversation's notices that `select` returns; by default, all of them. */
export async function deleteThreadNotices(
  conversationId: string,
  select: (notices: Notice[]) => Notice[] = (notices) => notices,
): Promise<void> {
  const path = pathTo('Thread', conversationId);
  const selected = select(await readAll(collection('notices').where('path', '==', path)));
  if (selected.length === 0) return;
  const batch = db.batch();
  for (const { id } of selected) batch.delete(ref('notices', id));
  await batch.commit();
}

/** Removes the conversation's unread entries and notices for `userIds`, who have lost access. */
export async function clearUnreadState(conversationId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const inboxes = await readInboxes(userIds);
  await Promise.all([
    ...inboxes.map((inbox) => removeUnread(inbox.id, listUnreadMessageIds(inbox, conversationId))),
    deleteThreadNotices(conversationId, (notices) =>
      notices.filter(({ userId }) => userIds.includes(userId)),
    ),
  ]);
}

interface MemberRemoval {
  conversationId: string;
  userIds: string[];
}

/** Runs `clearUnreadState` for those of `userIds` who have not rejoined the conversation. */
async function clearRemovedMembers({ conversationId, userIds }: MemberRemoval): Promise<void> {
  const conversation = await read(ref('conversations', conversationId));
  const removedIds = userIds.filter((id) => !conversation?.memberIds.includes(id));
  await clearUnreadState(conversationId, removedIds);
}

const clearUnreadStep = defineStep('clearUnread', (_, removals: MemberRemoval[]) =>
  Promise.all(removals.map(clearRemovedMembers)),
);

/** Returns one step for all of `removals`, or none if they remove nobody. */
export function listClearUnreadSteps(removals: MemberRemoval[]): TaskStep[] {
  const nonEmptyRemovals = removals.filter(({ userIds }) => userIds.length > 0);
  return nonEmptyRemovals.length > 0 ? [clearUnreadStep(nonEmptyRemovals)] : [];
}
