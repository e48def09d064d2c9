import { isProRole } from '../../data/account/records';
import type { Evidence } from '../../data/admin/reports/records';
import { getMessagePhotoPath, getMessagesPath } from '../../data/messages/ids';
import type { Conversation, Message } from '../../data/messages/records';
import { getSenderName } from '../../domain/messages/labels';
import type { CallContext } from '../core/context';
import type { Reportable } from '../core/reportable';
import { collection, notFound, read, readAll, ref } from '../core/store';
import { deleteThreadNotices } from './inboxes';
import { refreshPreview } from './preview';
import { readRelationships } from './relationships';

const evidenceMessageCount = 10;

async function readConversationAsMember({ caller }: CallContext, conversationId: string | null) {
  const conversation = conversationId ? await read(ref('conversations', conversationId)) : null;
  if (!conversation?.memberIds.includes(caller.id)) throw notFound('conversation');
  return conversation;
}

const queryNewestMessages = ({ id }: Conversation) =>
  collection(getMessagesPath(id)).orderBy('sentAt', 'desc').limit(evidenceMessageCount);

const buildEvidence = (
  conversation: Conversation,
  newestFirst: Message[],
  isReported: (message: Message) => boolean,
): Evidence[] =>
  [...newestFirst].reverse().map((message) => ({
    authorId: message.senderId ?? '',
    authorName: getSenderName(conversation, message.senderId),
    text: message.body,
    mediaUrl: message.mediaUrl,
    reported: isReported(message),
  }));

export const messageReportable: Reportable = {
  async inspect(context, { targetId, conversationId }) {
    const conversation = await readConversationAsMember(context, conversationId);
    const snapshot = await ref(getMessagesPath(conversation.id), targetId).get();
    const accusedId = snapshot.data()?.senderId;
    if (!accusedId) throw notFound('message');
    const messages = await readAll(queryNewestMessages(conversation).startAt(snapshot));
    return {
      accusedId,
      evidence: buildEvidence(conversation, messages, ({ id }) => id === targetId),
    };
  },

  async remove({ services }, { targetId, conversationId }) {
    if (!conversationId) return;
    const document = ref(getMessagesPath(conversationId), targetId);
    const message = await read(document);
    if (!message) return;
    await document.update({ body: '', mediaUrl: null });
    await Promise.all([refreshPreview(conversationId), deleteThreadNotices(conversationId)]);
    // Last, so that a storage failure cannot keep the message visible. A retry has no `mediaUrl`.
    if (message.senderId) {
      await services.mediaStore?.remove(getMessagePhotoPath(message.senderId, message.id));
    }
  },
};

export const personReportable: Reportable = {
  async inspect(context, { targetId: accusedId, conversationId }) {
    if (conversationId) {
      const conversation = await readConversationAsMember(context, conversationId);
      if (!Object.hasOwn(conversation.members, accusedId)) throw notFound('person');
      const messages = await readAll(queryNewestMessages(conversation));
      const isFromAccused = ({ senderId }: Message) => senderId === accusedId;
      return { accusedId, evidence: buildEvidence(conversation, messages, isFromAccused) };
    }
    const { caller } = context;
    const accused = await read(ref('users', accusedId));
    if (!accused || accused.deletedAt) throw notFound('person');
    const isPublic = !caller.child && isProRole(accused.role);
    if (!isPublic && (await readRelationships(caller, accused)).length === 0)
      throw notFound('person');
    return { accusedId, evidence: [] };
  },
};
