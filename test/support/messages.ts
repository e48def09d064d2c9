/** Conversations and messages for tests. */
import '../../dev/emulatorEnv';
import { pathTo } from '../../data/links';
import { getBlockId, getMessagesPath } from '../../data/messages/ids';
import { listUnreadMessageIds } from '../../domain/messages/unread';
import { collection, read, readAll, ref } from '../../functions/core/store';
import { freshId } from './people';

/** Returns the id of the direct conversation between `caller` and `recipient`. */
export async function startConversation(caller, recipient) {
  return (await caller.call('startConversation', { userId: recipient.uid })).conversationId;
}

/** Writes a message with the Admin SDK, which fires the delivery trigger. Returns the message. */
export async function writeMessage(conversationId, sender, body, fields = {}) {
  const message = {
    id: freshId(),
    conversationId,
    senderId: sender.uid,
    body,
    mediaUrl: null,
    sentAt: new Date(),
    ...fields,
  };
  await ref(getMessagesPath(conversationId), message.id).create(message);
  return message;
}

export const writeBlock = (owner, blocked) =>
  ref('blocks', getBlockId(owner.uid, blocked.uid)).set({
    ownerId: owner.uid,
    blockedId: blocked.uid,
    name: blocked.name,
  });

export const readConversation = (conversationId) => read(ref('conversations', conversationId));

/** Oldest first. */
export const readMessages = (conversationId) =>
  readAll(collection(getMessagesPath(conversationId)).orderBy('sentAt'));

export const readMessageBodies = async (conversationId) =>
  (await readMessages(conversationId)).map(({ body }) => body);

export async function readUnreadIds(person, conversationId) {
  const inbox = await read(ref('inboxes', person.uid));
  return inbox ? listUnreadMessageIds(inbox, conversationId) : [];
}

export const readThreadNotices = (person, conversationId) =>
  readAll(
    collection('notices')
      .where('userId', '==', person.uid)
      .where('path', '==', pathTo('Thread', conversationId)),
  );
