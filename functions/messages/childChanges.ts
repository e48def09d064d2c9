/** Updates a child's conversations after a change to their guardians, login or permissions. */
import type { Child, ChildPermission } from '../../data/family/records';
import type { Conversation } from '../../data/messages/records';
import type { Context } from '../core/context';
import { collection, pagesOf } from '../core/store';
import { moveBlocksToCurrentLogin } from './blocks';
import { reconcileConversations } from './reconcile';

async function reconcileChildConversations(
  context: Context,
  childId: string,
  isAffected: (conversation: Conversation) => boolean,
) {
  const query = collection('conversations').where('childIds', 'array-contains', childId);
  for await (const page of pagesOf(query))
    await reconcileConversations(context, page.filter(isAffected));
}

/** True for a booking thread whose guardians already match, which then needs no transaction. */
function isCurrentBookingThread(
  { kind, members, memberIds }: Conversation,
  { guardianIds }: Child,
) {
  const memberGuardianIds = memberIds.filter((id) => members[id]?.role === 'guardian');
  return kind === 'booking' && memberGuardianIds.sort().join() === [...guardianIds].sort().join();
}

export async function syncChildMessaging(context: Context, child: Child): Promise<void> {
  await moveBlocksToCurrentLogin(child);
  await reconcileChildConversations(
    context,
    child.id,
    (conversation) => !isCurrentBookingThread(conversation, child),
  );
}

/** Updates only the conversations of `childId` that require `permission`. */
export function syncChildPermission(
  context: Context,
  childId: string,
  permission: ChildPermission,
): Promise<void> {
  return reconcileChildConversations(
    context,
    childId,
    (conversation) => conversation.permission === permission,
  );
}
