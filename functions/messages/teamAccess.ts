/** Ends a team's messaging access in the commit that removes a player or an assistant. */
import type { Transaction } from 'firebase-admin/firestore';
import { getAnnouncementsId, getTeamChatId } from '../../data/messages/ids';
import type { Conversation } from '../../data/messages/records';
import type { TaskStep } from '../../data/tasks';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { hasSharedTeam, readActiveTeams } from './childConversations';
import { listClearUnreadSteps } from './inboxes';

interface Revocation {
  conversation: Conversation;
  userIds: string[];
  isEnded: boolean;
}

const listRemovedIds = (before: string[], after: string[]) =>
  before.filter((id) => !after.includes(id));

/** Returns the child conversations of `id` whose sides share no team other than `teamId`. */
async function readEndedConversations(
  tx: Transaction,
  teamId: string,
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
  const otherTeams = storedTeams.filter((storedTeam) => storedTeam.id !== teamId);
  return conversations.filter(({ childIds, refId }) => !hasSharedTeam(otherTeams, childIds, refId));
}

function stageRevocation(tx: Transaction, { conversation, userIds, isEnded }: Revocation) {
  const { id, memberIds, closedReason } = conversation;
  tx.update(ref('conversations', id), {
    memberIds: listRemovedIds(memberIds, userIds),
    closedReason: isEnded ? 'ended' : closedReason,
  });
  return { conversationId: id, userIds };
}

/**
 * Reads what the removal of `childId` or `staffId` from `teamId` affects. The returned function writes
 * the revocations, also for the adults in `departedIds`, and returns the follow-up steps.
 */
export async function prepareMessagingRevocation(
  tx: Transaction,
  teamId: string,
  { childId, staffId }: { childId?: string; staffId?: string } = {},
): Promise<(departedIds: string[]) => TaskStep[]> {
  const [teamConversations, child, ...endedConversations] = await Promise.all([
    readByIds('conversations', [getTeamChatId(teamId), getAnnouncementsId(teamId)], tx),
    childId ? read(ref('children', childId), tx) : undefined,
    childId ? readEndedConversations(tx, teamId, 'childIds', childId) : [],
    staffId ? readEndedConversations(tx, teamId, 'staffIds', staffId) : [],
  ]);
  const childRevocations = endedConversations.flat().map((conversation) => ({
    conversation,
    userIds: conversation.memberIds.filter((id) => conversation.members[id]?.role === 'pro'),
    isEnded: true,
  }));
  return (departedIds) => {
    const userIds = child?.loginUserId ? [...departedIds, child.loginUserId] : departedIds;
    const teamRevocations = teamConversations.map((conversation) => ({
      conversation,
      userIds,
      isEnded: false,
    }));
    const revocations = [...(userIds.length > 0 ? teamRevocations : []), ...childRevocations];
    return listClearUnreadSteps(revocations.map((revocation) => stageRevocation(tx, revocation)));
  };
}
