import type { Conversation } from '../../data/messages/records';
import { isChildConversation } from '../../domain/messages/access';
import type { Context } from '../core/context';
import { collection, pagesOf, read, ref } from '../core/store';
import { onWrite } from '../core/trigger';
import { readChildByPastLogin } from '../family/pastLogins';
import { moveBlocksToCurrentLogin } from './blocks';
import { buildBookingSpec } from './bookingThread';
import { loadChildSpec } from './childConversations';
import { listParticipants, syncConversations, type SpecLoader } from './saveConversation';
import { loadTeamSpec } from './teamConversations';

const pageSize = 50;

const loadCurrentSpec: SpecLoader = async (tx, existing) => {
  if (!existing) return null;
  const { kind, refId, title, childIds } = existing;
  if (isChildConversation(existing)) return loadChildSpec(tx, childIds, refId);
  if (refId === null) return { kind, title, participants: listParticipants(existing) };
  if (kind !== 'booking') return loadTeamSpec(tx, refId, kind);
  const booking = await read(ref('bookings', refId), tx);
  // `childIds` stays, because a child's erasure finds the thread by it.
  if (booking) return { ...buildBookingSpec(booking), childIds };
  return { ...existing, participants: listParticipants(existing), isEnded: true };
};

/** Recomputes conversations of any kind from the users and records that they derive from. */
export const reconcileConversations = (context: Context, conversations: Conversation[]) =>
  syncConversations(
    context,
    conversations.map(({ id }) => ({ id, loadSpec: loadCurrentSpec })),
  );

export const reconcileConversation = (context: Context, conversation: Conversation) =>
  reconcileConversations(context, [conversation]);

/** Calls `callback` for every conversation whose array `field` contains `id`. */
export async function forEachConversation(
  field: 'memberIds' | 'barredIds' | 'referencedIds' | 'childIds',
  id: string,
  callback: (conversation: Conversation) => Promise<unknown>,
): Promise<void> {
  const query = collection('conversations').where(field, 'array-contains', id);
  for await (const page of pagesOf(query, pageSize)) await Promise.all(page.map(callback));
}

export const onBlockWritten = onWrite('blocks', async (context, { before, after }) => {
  const block = before ?? after;
  const isUpdate = Boolean(before && after);
  if (!block || isUpdate) return;
  // A block made from an old message can name a child's past uid.
  const child = after && (await readChildByPastLogin(after.blockedId));
  if (child) return moveBlocksToCurrentLogin(child);
  await forEachConversation('memberIds', block.ownerId, async (conversation) => {
    if (conversation.memberIds.includes(block.blockedId))
      await reconcileConversation(context, conversation);
  });
});
