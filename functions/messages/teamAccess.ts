/** Ends a team's messaging access in the commit that removes a player or an assistant. */
import type { Transaction } from 'firebase-admin/firestore';
import { getAnnouncementsId, getTeamChatId } from '../../data/messages/ids';
import type { Conversation } from '../../data/messages/records';
import type { TaskStep } from '../../data/tasks';
import type { Team } from '../../data/teams/records';
import { listDepartingAdultIds } from '../../domain/teams/roster';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { defineStep } from '../core/tasks';
import { hasSharedTeam, readActiveTeams } from './childConversations';
import { clearUnreadState } from './inboxes';

interface Revocation {
  conversation: Conversation;
  userIds: string[];
  isEnded: boolean;
}

const listRemovedIds = (before: string[], after: string[]) =>
  before.filter((id) => !after.includes(id));

/** Returns the child conversations of `id` whose sides share no team other than `team`. */
async function readEndedConversations(
  tx: Transaction,
  team: Team,
  field: 'childIds' | 'staffIds',
  id: string,
): Promise<Conversation[]> {
  const directQuery = collection('conversations').where('kind', '==', 'direct');
  const query =
    field === 'childIds'
      ? directQuery.where('childIds', 'array-contains', id)
      : directQuery.where('refId', '==', id);
  const [conversations, storedTeams] = await Promise.all([
    readAll(query, tx),
    readActiveTeams(field, id),
  ]);
  const otherTeams = storedTeams.filter((storedTeam) => storedTeam.id !== team.id);
  return conversations.filter(({ childIds, refId }) => !hasSharedTeam(otherTeams, childIds, refId));
}

const clearUnreadStep = defineStep(
  'clearUnread',
  async (_, { conversationId, userIds }: { conversationId: string; userIds: string[] }) => {
    const conversation = await read(ref('conversations', conversationId));
    await clearUnreadState(conversationId, listRemovedIds(userIds, conversation?.memberIds ?? []));
  },
);

function stageRevocation(tx: Transaction, { conversation, userIds, isEnded }: Revocation) {
  const { id, memberIds, closedReason } = conversation;
  tx.update(ref('conversations', id), {
    memberIds: listRemovedIds(memberIds, userIds),
    closedReason: isEnded ? 'ended' : closedReason,
  });
  return clearUnreadStep({ conversationId: id, userIds });
}

/**
 * Revokes the access that `before` grants and `after` does not, and returns the follow-up steps.
 * Reads, then writes: the transaction's own reads must come before this.
 */
export async function revokeTeamMessaging(
  tx: Transaction,
  before: Team,
  after: Team,
): Promise<TaskStep[]> {
  const childIds = listRemovedIds(before.childIds, after.childIds);
  const staffIds = listRemovedIds(before.staffIds, after.staffIds);
  const [teamConversations, children, ...endedConversations] = await Promise.all([
    readByIds('conversations', [getTeamChatId(after.id), getAnnouncementsId(after.id)], tx),
    readByIds('children', childIds, tx),
    ...childIds.map((id) => readEndedConversations(tx, after, 'childIds', id)),
    ...staffIds.map((id) => readEndedConversations(tx, after, 'staffIds', id)),
  ]);
  const departingIds = [
    ...listDepartingAdultIds(before, after),
    ...children.flatMap(({ loginUserId }) => loginUserId ?? []),
  ];
  const revocations: Revocation[] = [
    ...teamConversations.map((conversation) => ({
      conversation,
      userIds: departingIds,
      isEnded: false,
    })),
    ...endedConversations.flat().map((conversation) => ({
      conversation,
      userIds: conversation.memberIds.filter((id) => conversation.members[id]?.role === 'pro'),
      isEnded: true,
    })),
  ];
  return revocations
    .filter(({ userIds, isEnded }) => isEnded || userIds.length > 0)
    .map((revocation) => stageRevocation(tx, revocation));
}
