import { FieldPath } from 'firebase-admin/firestore';
import type { User } from '../../data/account/records';
import type { Conversation } from '../../data/messages/records';
import { standingOf } from '../../domain/account/standing';
import { getLoginIds } from '../../domain/family/login';
import { isChildConversation } from '../../domain/messages/access';
import { formatTitle } from '../../domain/messages/labels';
import type { Lifecycle } from '../core/lifecycle';
import { pagesOf, ref } from '../core/store';
import { readBlocks } from './blocks';
import { syncChildMessaging } from './childChanges';
import { eraseChild, eraseUser, queryMessagesBySender } from './erase';
import { forEachConversation, reconcileConversation } from './reconcile';

async function updateMemberDetails(conversation: Conversation, { id, name, photoUrl }: User) {
  const member = conversation.members[id];
  if (!member || (member.name === name && member.photoUrl === photoUrl)) return;
  const namePath = new FieldPath('members', id, 'name');
  const photoPath = new FieldPath('members', id, 'photoUrl');
  await ref('conversations', conversation.id).update(namePath, name, photoPath, photoUrl);
}

/** Returns the messages sent by `senderIds` in the conversations that reference `personId`. */
async function exportMessages(personId: string, senderIds: string[]) {
  const rows: { to: string; text: string; photo: string | null; sentAt: Date }[] = [];
  await forEachConversation('referencedIds', personId, async (conversation) => {
    for (const senderId of senderIds.filter((id) => id in conversation.members)) {
      const to = formatTitle(conversation, senderId);
      for await (const page of pagesOf(queryMessagesBySender(conversation.id, senderId))) {
        rows.push(
          ...page.map(({ body, mediaUrl, sentAt }) => ({
            to,
            text: body,
            photo: mediaUrl,
            sentAt,
          })),
        );
      }
    }
  });
  return rows.sort((a, b) => a.sentAt.getTime() - b.sentAt.getTime());
}

export const messagesLifecycle: Lifecycle = {
  userChanged: (context, user) =>
    forEachConversation('referencedIds', user.id, async (conversation) => {
      await updateMemberDetails(conversation, user);
      // A guardian's suspension can close a child's conversation.
      if (isChildConversation(conversation)) await reconcileConversation(context, conversation);
    }),

  proChanged(context, pro) {
    const field = standingOf(pro, context.now) === 'barred' ? 'memberIds' : 'barredIds';
    return forEachConversation(field, pro.id, (conversation) =>
      reconcileConversation(context, conversation),
    );
  },

  childChanged: syncChildMessaging,
  eraseChild,
  eraseUser,

  exportChild: async (child) => ({
    messagesSent: await exportMessages(child.id, getLoginIds(child)),
  }),

  exportUser: async ({ id }) => ({
    messagesSent: await exportMessages(id, [id]),
    blockedPeople: (await readBlocks('ownerId', id)).map(({ name }) => name),
  }),
};
