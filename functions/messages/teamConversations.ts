import type { Transaction } from 'firebase-admin/firestore';
import { getAnnouncementsId, getTeamChatId } from '../../data/messages/ids';
import type { Conversation } from '../../data/messages/records';
import { chunked, unique } from '../../domain/lists';
import type { Context } from '../core/context';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { buildChildParticipants, loadChildSpec } from './childConversations';
import {
  buildParticipants,
  syncConversations,
  type ConversationSource,
  type ConversationSpec,
} from './saveConversation';

const maxDisjunctionCount = 30;

/** Returns the spec of a team's adult chat (`kind` is `group`) or of its announcements. */
export async function loadTeamSpec(
  tx: Transaction | undefined,
  teamId: string,
  kind: Conversation['kind'],
): Promise<ConversationSpec> {
  const team = await read(ref('teams', teamId), tx);
  if (!team) return { kind, refId: teamId, participants: [], isEnded: true };
  const base = { kind, refId: teamId, title: team.name, isEnded: team.archivedAt !== null };
  const staff = buildParticipants('pro', team.staffIds);
  const families = buildParticipants('family', team.guardianIds);
  // A coach whose own child is on the team chats as `family` but announces as `pro`.
  if (kind === 'group') return { ...base, participants: [...families, ...staff] };
  const players = buildChildParticipants(
    await readByIds('children', team.childIds, tx),
    'announcements',
  );
  return {
    ...base,
    permission: 'announcements',
    childIds: team.childIds,
    participants: [...staff, ...families, ...players],
  };
}

async function readChildConversationSources(childIds: string[]): Promise<ConversationSource[]> {
  const directQuery = collection('conversations').where('kind', '==', 'direct');
  const pages = await Promise.all(
    chunked(childIds, maxDisjunctionCount).map((chunk) =>
      readAll(directQuery.where('childIds', 'array-contains-any', chunk)),
    ),
  );
  return pages.flat().map((conversation) => ({
    id: conversation.id,
    loadSpec: (tx) => loadChildSpec(tx, conversation.childIds, conversation.refId),
  }));
}

async function readCurrentAndRemovedChildIds(teamId: string): Promise<string[]> {
  const [team, announcements] = await Promise.all([
    read(ref('teams', teamId)),
    read(ref('conversations', getAnnouncementsId(teamId))),
  ]);
  // `announcements.childIds` still lists removed players. It is saved last, so a retry finds them.
  return unique([team, announcements].flatMap((record) => record?.childIds ?? []));
}

/**
 * Updates the team's announcements and adult chat from its record, and the direct conversations of
 * `changedChildIds`, which defaults to every player.
 */
export async function syncTeamConversations(
  context: Context,
  teamId: string,
  changedChildIds?: string[],
): Promise<void> {
  const childIds = changedChildIds ?? (await readCurrentAndRemovedChildIds(teamId));
  await syncConversations(context, [
    ...(await readChildConversationSources(childIds)),
    { id: getTeamChatId(teamId), loadSpec: (tx) => loadTeamSpec(tx, teamId, 'group') },
    { id: getAnnouncementsId(teamId), loadSpec: (tx) => loadTeamSpec(tx, teamId, 'announcement') },
  ]);
}
