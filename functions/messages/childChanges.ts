/** Updates a child's conversations after a change to their guardians, login or permissions. */
import type { Query } from 'firebase-admin/firestore';
import type { Child, ChildPermission } from '../../data/family/records';
import type { Conversation } from '../../data/messages/records';
import type { Context } from '../core/context';
import { collection, pagesOf } from '../core/store';
import { moveBlocksToCurrentLogin } from './blocks';
import { reconcileConversations } from './reconcile';

const queryChildConversations = (childId: string) =>
  collection('conversations').where('childIds', 'array-contains', childId);

async function reconcileMatches(context: Context, query: Query<Conversation>): Promise<void> {
  for await (const page of pagesOf(query)) await reconcileConversations(context, page);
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
  for await (const page of pagesOf(queryChildConversations(child.id))) {
    const affected = page.filter((conversation) => !isCurrentBookingThread(conversation, child));
    await reconcileConversations(context, affected);
  }
}

/** Like `syncChildMessaging`, but does not read booking threads, which never include a login. */
export async function syncChildLogin(context: Context, child: Child): Promise<void> {
  await moveBlocksToCurrentLogin(child);
  const query = queryChildConversations(child.id).where('kind', 'in', ['direct', 'announcement']);
  await reconcileMatches(context, query);
}

/** Updates only the conversations of `childId` that require `permission`. */
export const syncChildPermission = (
  context: Context,
  childId: string,
  permission: ChildPermission,
): Promise<void> =>
  reconcileMatches(context, queryChildConversations(childId).where('permission', '==', permission));
