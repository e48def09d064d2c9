/** The effects of a new message: the conversation's preview, unread counts and notices. */
import { pathTo } from '../../data/links';
import { getMessagesPath, getReadMarksPath } from '../../data/messages/ids';
import type { Notice } from '../../data/messages/notice';
import type { Conversation, Message } from '../../data/messages/records';
import { grouped } from '../../domain/lists';
import { formatPreview, formatTitle } from '../../domain/messages/labels';
import { isMuted } from '../../domain/messages/unread';
import type { Context } from '../core/context';
import { notify } from '../core/notify';
import { trySpendAllowance } from '../core/rateLimit';
import { collection, read, readAll, ref } from '../core/store';
import { onWrite } from '../core/trigger';
import { readBlocks } from './blocks';
import {
  addUnread,
  clearUnreadState,
  deleteThreadNotices,
  readInboxes,
  removeUnread,
} from './inboxes';
import { refreshPreview } from './preview';
import { countSentMessage } from './sendLimit';

/** Beyond this limit a sender's messages are still delivered, but create no notices. */
const noticeRateLimit = { perHour: 300 };

/** Returns the users whose read mark is at or after the message's `sentAt`. */
async function readViewerIds({ conversationId, sentAt }: Message) {
  const query = collection(getReadMarksPath(conversationId)).where('readAt', '>=', sentAt);
  return (await readAll(query)).map(({ id }) => id);
}

async function readRecipientIds({ kind, memberIds }: Conversation, message: Message) {
  const { senderId } = message;
  const [viewerIds, blocks] = await Promise.all([
    readViewerIds(message),
    kind === 'group' && senderId ? readBlocks('blockedId', senderId) : [],
  ]);
  const excludedIds = [senderId, ...viewerIds, ...blocks.map(({ ownerId }) => ownerId)];
  return memberIds.filter((id) => !excludedIds.includes(id));
}

/** Returns all of `notices` except each user's newest. */
const listSupersededNotices = (notices: Notice[]) =>
  [...grouped(notices, ({ userId }) => userId).values()].flatMap((userNotices) =>
    userNotices.sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime()).slice(1),
  );

/** Notifies `userIds` of the last message, replacing their earlier notice for the conversation. */
async function notifyRecipients(context: Context, conversation: Conversation, userIds: string[]) {
  const { id, kind, lastMessage, referencedIds } = conversation;
  // The event behind a system message sends its own notice.
  if (!lastMessage?.senderId || userIds.length === 0) return;
  const counterKey = `messageNotices/${lastMessage.senderId}`;
  if (!(await trySpendAllowance(context, counterKey, noticeRateLimit))) return;
  const isAnnouncement = kind === 'announcement';
  const titleHasNames = kind === 'direct' || kind === 'booking';
  for (const [title, recipientIds] of grouped(userIds, (userId) =>
    formatTitle(conversation, userId),
  )) {
    await notify({ ...context, now: lastMessage.sentAt }, recipientIds, {
      key: `message/${id}/${lastMessage.id}`,
      topic: isAnnouncement ? 'teams' : 'messages',
      title: isAnnouncement ? `${title} announcement` : title,
      body: formatPreview(conversation),
      path: pathTo('Thread', id),
      aboutIds: titleHasNames ? referencedIds : [lastMessage.senderId],
    });
  }
  await deleteThreadNotices(id, listSupersededNotices);
}

/** Idempotent, and independent of the order in which messages are delivered. */
export async function deliverMessage(context: Context, message: Message): Promise<void> {
  const conversation = await refreshPreview(message.conversationId);
  if (!conversation) return;
  const recipientIds = await readRecipientIds(conversation, message);
  if (recipientIds.length === 0) return;
  const inboxes = await readInboxes(recipientIds);
  await addUnread(inboxes, message);

  // A recipient who read the message during addUnread had no inbox entry to clear yet.
  const viewerIds = (await readViewerIds(message)).filter((id) => recipientIds.includes(id));
  await Promise.all(viewerIds.map((id) => removeUnread(id, [message.id])));

  if (conversation.lastMessage?.id === message.id) {
    const notifiedIds = inboxes
      .filter((inbox) => !viewerIds.includes(inbox.id) && !isMuted(inbox, conversation.id))
      .map(({ id }) => id);
    await notifyRecipients(context, conversation, notifiedIds);
  }

  // A member removed during delivery could never open the thread to clear its unread state.
  const current = await read(ref('conversations', conversation.id));
  const removedIds = recipientIds.filter((id) => !current?.memberIds.includes(id));
  await clearUnreadState(conversation.id, removedIds);

  // The new notices can hold the name or text of a person who was erased during delivery.
  const hasErasedMember = Object.keys(conversation.members).some((id) => !current?.members[id]);
  const isRedacted =
    current?.lastMessage?.id === message.id &&
    current.lastMessage.body !== conversation.lastMessage?.body;
  if (hasErasedMember || isRedacted) await deleteThreadNotices(conversation.id);
}

export const onMessageWritten = onWrite(
  getMessagesPath('{conversationId}'),
  async (context, { before, after }) => {
    if (before || !after) return;
    await Promise.all([
      deliverMessage(context, after),
      after.senderId && countSentMessage(context, after.senderId),
    ]);
  },
);
