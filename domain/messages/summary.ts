import type { OutboxEntry } from '../../data/messages/outbox';
import type { Conversation, Inbox, Member } from '../../data/messages/records';
import { isSenderHidden } from './access';
import {
  blockedMessageText,
  formatExcerpt,
  formatPreview,
  formatRecency,
  formatSubtitle,
  formatTitle,
} from './labels';
import { listCounterparts } from './members';
import { isMuted, listUnreadMessageIds } from './unread';

/** One row of the conversation list. */
export interface ConversationSummary extends Pick<Conversation, 'id' | 'kind' | 'title'> {
  subtitle: string;
  /** The member whose avatar represents a direct conversation. */
  counterpart: Member | undefined;
  preview: string;
  timeLabel: string;
  unreadCount: number;
  isMuted: boolean;
}

interface SummaryContext {
  viewerId: string;
  inbox: Inbox;
  blockedIds: readonly string[];
  outbox: readonly OutboxEntry[];
  now: Date;
  zone: string;
}

/** A direct conversation exists once either side opens it, but is listed only once it has a message. */
export const isListed = (
  { id, kind, lastMessage }: Conversation,
  outbox: readonly OutboxEntry[],
): boolean =>
  kind !== 'direct' || lastMessage !== null || outbox.some((entry) => entry.conversationId === id);

function formatRowPreview(conversation: Conversation, context: SummaryContext): string {
  const unsent = context.outbox.filter((entry) => entry.conversationId === conversation.id).at(-1);
  if (unsent) {
    const excerpt = formatExcerpt({ body: unsent.body, mediaUrl: unsent.photo?.uri ?? null });
    return `${unsent.errorMessage ? 'Failed' : 'Pending'}: ${excerpt}`;
  }
  const senderId = conversation.lastMessage?.senderId ?? null;
  if (isSenderHidden(conversation, senderId, context.blockedIds)) return blockedMessageText;
  return formatPreview(conversation, context.viewerId);
}

export function summarizeConversation(
  conversation: Conversation,
  context: SummaryContext,
): ConversationSummary {
  const { id, kind, activeAt } = conversation;
  const { viewerId, inbox, now, zone } = context;
  return {
    id,
    kind,
    title: formatTitle(conversation, viewerId),
    subtitle: formatSubtitle(conversation),
    counterpart: listCounterparts(conversation, viewerId)[0],
    preview: formatRowPreview(conversation, context),
    timeLabel: formatRecency(activeAt, now, zone),
    unreadCount: listUnreadMessageIds(inbox, id).length,
    isMuted: isMuted(inbox, id),
  };
}
