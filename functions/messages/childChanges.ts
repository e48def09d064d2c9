/** Updates a child's conversations after a change to their guardians, login or permissions. */
import type { Child, ChildPermission } from '../../data/family/records';
import type { Conversation } from '../../data/messages/records';
import type { Context } from '../core/context';
import { moveBlocksToCurrentLogin } from './blocks';
import { forEachConversation, reconcileConversation } from './reconcile';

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
  await forEachConversation('childIds', child.id, async (conversation) => {
    if (isCurrentBookingThread(conversation, child)) return;
    await reconcileConversation(context, conversation);
  });
}

/** Updates only the conversations of `childId` that require `permission`. */
export function syncChildPermission(
  context: Context,
  childId: string,
  permission: ChildPermission,
): Promise<void> {
  return forEachConversation('childIds', childId, async (conversation) => {
    if (conversation.permission === permission) await reconcileConversation(context, conversation);
  });
}
