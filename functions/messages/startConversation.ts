import type { Transaction } from 'firebase-admin/firestore';
import { adultRoles, isProRole, type User } from '../../data/account/records';
import type { Conversation } from '../../data/messages/records';
import { Refusal } from '../../data/refusal';
import { hasPermission } from '../../domain/messages/access';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { handler } from '../core/handler';
import { notFound, read, readAll, ref } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { queryGuardedChildren } from '../family/guardianship';
import { loadChildSpec } from './childConversations';
import { requireReachable } from './contacts';
import { readRelationships, type Relationship } from './relationships';
import {
  composeConversation,
  listParticipants,
  stageConversations,
  type ConversationSpec,
} from './saveConversation';

/** A child is keyed by `childId`, so a new login continues the same conversation. */
function getDirectConversationId(users: User[]) {
  const keys = users.map(({ id, child }) => (child ? `child/${child.childId}` : `adult/${id}`));
  return `direct_${digest(keys.sort().join(' ')).slice(0, 32)}`;
}

/** Any adult may contact a pro from a listing: as `family`, or as `pro` if they have no children. */
async function readListingRelationship(
  caller: User,
  recipient: User,
): Promise<Relationship | undefined> {
  if (caller.child || caller.id === recipient.id || !isProRole(recipient.role)) return undefined;
  const children = queryGuardedChildren(caller.id);
  const isParent = caller.role === 'parent' || (await readAll(children.limit(1))).length > 0;
  return {
    userId: recipient.id,
    role: 'pro',
    ownRole: isParent ? 'family' : 'pro',
    description: '',
  };
}

interface DirectConversation {
  id: string;
  recipient: User;
  relationship: Relationship;
  existing?: Conversation;
}

async function loadSpec(
  tx: Transaction,
  caller: User,
  { recipient, relationship, existing }: DirectConversation,
): Promise<ConversationSpec> {
  const users = [caller, recipient];
  const childIds = users.flatMap(({ child }) => child?.childId ?? []).sort();
  const adultId = users.find(({ child }) => !child)?.id ?? null;
  if (childIds.length > 0) return loadChildSpec(tx, childIds, adultId);
  const existingParents = existing
    ? listParticipants(existing).filter(({ role }) => role === 'family')
    : [];
  const callerParticipant = { userId: caller.id, role: relationship.ownRole };
  return { kind: 'direct', participants: [...existingParents, callerParticipant, relationship] };
}

async function composeDirectConversation(
  context: CallContext,
  tx: Transaction,
  direct: DirectConversation,
) {
  const spec = await loadSpec(tx, context.caller, direct);
  return composeConversation(context, { ...direct, spec }, tx);
}

const createUnrelatedRefusal = (caller: User) =>
  caller.child ? new Refusal('not-allowed', 'Ask your parent') : notFound('person');

export const startConversation = handler(
  'startConversation',
  { roles: [...adultRoles, 'child'], limit: { perHour: 200 } },
  async (context, { userId }) => {
    const { caller } = context;
    const recipient = await read(ref('users', userId));
    if (!recipient || recipient.deletedAt || recipient.suspendedAt)
      throw createUnrelatedRefusal(caller);

    const id = getDirectConversationId([caller, recipient]);
    await runTransactionWithTask(context, async (tx) => {
      const [[knownRelationship], existing] = await Promise.all([
        readRelationships(caller, recipient),
        read(ref('conversations', id), tx),
      ]);
      if (existing && !hasPermission(caller, existing.permission))
        throw createUnrelatedRefusal(caller);

      // An existing thread opens even if it is closed: the screen explains why.
      const hasBecomeParent =
        knownRelationship?.ownRole === 'family' && existing?.members[caller.id]?.role === 'pro';
      if (existing?.memberIds.includes(caller.id) && !hasBecomeParent) return [];

      // A listing must not readmit a barred pro to an existing thread.
      const relationship =
        knownRelationship ??
        (existing ? undefined : await readListingRelationship(caller, recipient));
      if (!relationship) throw createUnrelatedRefusal(caller);
      const [updated] = await waitForAll([
        composeDirectConversation(context, tx, { id, recipient, relationship, existing }),
        requireReachable(context, [relationship]),
      ]);
      return stageConversations(tx, [{ existing, updated }]);
    });
    return { conversationId: id };
  },
);
