/** Erasure: an adult's messages are anonymized, and a child's are deleted. */
import { FieldPath, FieldValue, type Query, type WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { getMessagesPath, getReadMarksPath } from '../../data/messages/ids';
import type { Conversation, Message } from '../../data/messages/records';
import { getLoginIds } from '../../domain/family/login';
import { isCustomGroup } from '../../domain/messages/access';
import { redactAllMatches, type Redactor } from '../../domain/withoutName';
import { createUserRedactor } from '../account/privacy/userRedactor';
import type { Context } from '../core/context';
import { collection, db, pagesOf, ref } from '../core/store';
import { createGuardianRedactor } from '../family/guardianRedactor';
import { readBlocks } from './blocks';
import { clearUnreadState, deleteThreadNotices } from './inboxes';
import { refreshPreview } from './preview';
import { forEachConversation, reconcileConversation } from './reconcile';

export const queryMessagesBySender = (conversationId: string, senderId: string) =>
  collection(getMessagesPath(conversationId)).where('senderId', '==', senderId);

const getMessageRef = ({ conversationId, id }: Message) => ref(getMessagesPath(conversationId), id);

async function writeInBatches(
  query: Query<Message>,
  addWrite: (batch: WriteBatch, message: Message) => void,
) {
  for await (const page of pagesOf(query)) {
    const batch = db.batch();
    for (const message of page) addWrite(batch, message);
    await batch.commit();
  }
}

/** Applies `redact` to the messages of `senderId` and to a group's title. */
async function redactConversation(conversation: Conversation, senderId: string, redact: Redactor) {
  const { id, title } = conversation;
  await writeInBatches(queryMessagesBySender(id, senderId), (batch, message) => {
    const body = redact(message.body);
    if (body !== message.body) batch.update(getMessageRef(message), { body });
  });
  const redactedTitle = isCustomGroup(conversation) ? redact(title) : title;
  if (redactedTitle !== title) await ref('conversations', id).update({ title: redactedTitle });
  // Before the notices, because a concurrent delivery checks the preview after creating its own.
  await refreshPreview(id);
  const containsName = (text: string) => redact(text) !== text;
  await deleteThreadNotices(id, (notices) =>
    notices.filter((notice) => containsName(`${notice.title} ${notice.body}`)),
  );
}

async function removeMember(conversationId: string, userId: string) {
  const document = ref('conversations', conversationId);
  const removal = FieldValue.arrayRemove(userId);
  await db
    .batch()
    .delete(ref(getReadMarksPath(conversationId), userId))
    .update(document, { memberIds: removal, barredIds: removal })
    .update(document, new FieldPath('members', userId), FieldValue.delete())
    .commit();
}

async function deleteInboxAndBlocks(userId: string) {
  const blocks = await Promise.all([
    readBlocks('ownerId', userId),
    readBlocks('blockedId', userId),
  ]);
  await Promise.all(blocks.flat().map(({ id }) => ref('blocks', id).delete()));
  await ref('inboxes', userId).delete();
}

/** Deletes the conversation document last, so that an interrupted erasure finds it again. */
async function deleteConversation({ id, memberIds }: Conversation) {
  await db.recursiveDelete(db.collection(getMessagesPath(id)));
  await db.recursiveDelete(db.collection(getReadMarksPath(id)));
  await clearUnreadState(id, memberIds);
  await ref('conversations', id).delete();
}

export async function eraseUser(context: Context, user: User): Promise<void> {
  const redact = await createUserRedactor(user);
  await forEachConversation('referencedIds', user.id, async (conversation) => {
    await redactConversation(conversation, user.id, redact);
    await writeInBatches(queryMessagesBySender(conversation.id, user.id), (batch, message) =>
      batch.update(getMessageRef(message), { senderId: '', mediaUrl: null }),
    );
    await refreshPreview(conversation.id);
    await removeMember(conversation.id, user.id);
    await reconcileConversation(context, conversation);
  });
  await deleteInboxAndBlocks(user.id);
}

/** The `childIds` of announcements are the whole team, so they do not identify a subject. */
const isAboutChild = ({ kind, childIds }: Conversation, childId: string) =>
  kind !== 'announcement' && childIds.includes(childId);

async function redactGuardianConversations(guardianId: string, child: Child) {
  const redactRelated: Redactor = (text) => redactAllMatches(text, child.firstName);
  const redactUnrelated = await createGuardianRedactor(guardianId, child);
  await forEachConversation('referencedIds', guardianId, (conversation) => {
    const redact = isAboutChild(conversation, child.id) ? redactRelated : redactUnrelated;
    return redactConversation(conversation, guardianId, redact);
  });
}

export async function eraseChild(_: Context, child: Child): Promise<void> {
  const loginIds = getLoginIds(child);
  await forEachConversation('childIds', child.id, async (conversation) => {
    const { id, kind, permission } = conversation;
    if (kind === 'direct') await ref('conversations', id).update({ closedReason: 'ended' });
    if (permission === 'msgCoaches') return deleteConversation(conversation);
    for (const loginId of loginIds) {
      await writeInBatches(queryMessagesBySender(id, loginId), (batch, message) =>
        batch.delete(getMessageRef(message)),
      );
      await removeMember(id, loginId);
    }
    await refreshPreview(id);
  });
  for (const guardianId of child.guardianIds) await redactGuardianConversations(guardianId, child);
  await Promise.all(loginIds.map(deleteInboxAndBlocks));
}
