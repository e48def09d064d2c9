import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';
import { getMessagesPath } from '../../data/messages/ids';
import type { Conversation } from '../../data/messages/records';
import { collection, failedWith, readAll, ref } from '../core/store';

/**
 * Copies the newest message to `lastMessage` and returns the conversation. The `lastUpdateTime`
 * precondition keeps a slow invocation from restoring an older preview.
 */
export async function refreshPreview(conversationId: string): Promise<Conversation | undefined> {
  const snapshot = await ref('conversations', conversationId).get();
  const conversation = snapshot.data();
  const newest = collection(getMessagesPath(conversationId)).orderBy('sentAt', 'desc').limit(1);
  const [lastMessage = null] = await readAll(newest);
  if (!conversation || isDeepStrictEqual(conversation.lastMessage, lastMessage))
    return conversation;

  const preview = { lastMessage, activeAt: lastMessage?.sentAt ?? conversation.activeAt };
  try {
    await snapshot.ref.update(preview, { lastUpdateTime: snapshot.updateTime });
    return { ...conversation, ...preview };
  } catch (error) {
    if (!failedWith(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED)) throw error;
    return refreshPreview(conversationId);
  }
}
