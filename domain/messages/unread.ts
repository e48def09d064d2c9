import type { Inbox } from '../../data/messages/records';
import { grouped, unique } from '../lists';

const maxUnreadPerConversation = 100;
const maxUnreadTotal = 500;

/** Returns the unread entries, newest first. */
const listUnreadEntries = (inbox: Pick<Inbox, 'unread'>) =>
  Object.entries(inbox.unread ?? {})
    .map(([messageId, entry]) => ({ messageId, ...entry }))
    .sort((a, b) => b.sentAt.getTime() - a.sentAt.getTime());

export const isMuted = (inbox: Inbox, conversationId: string): boolean =>
  inbox.mutedIds?.includes(conversationId) ?? false;

export const listUnreadMessageIds = (inbox: Inbox, conversationId: string): string[] =>
  Object.entries(inbox.unread ?? {})
    .filter(([, entry]) => entry.conversationId === conversationId)
    .map(([messageId]) => messageId);

const listUnmutedEntries = (inbox: Inbox) =>
  listUnreadEntries(inbox).filter(({ conversationId }) => !isMuted(inbox, conversationId));

/** Counts the unread messages outside muted conversations. */
export const countUnreadMessages = (inbox: Inbox): number => listUnmutedEntries(inbox).length;

/** Returns the unmuted conversations with unread messages, most recent first. */
export const listUnreadConversationIds = (inbox: Inbox): string[] =>
  unique(listUnmutedEntries(inbox).map(({ conversationId }) => conversationId));

/** Returns the oldest message ids beyond the limits, which bound the inbox document's size. */
export function listOverflowIds(inbox: Pick<Inbox, 'unread'>): string[] {
  const entries = listUnreadEntries(inbox);
  const groups = [...grouped(entries, ({ conversationId }) => conversationId).values()];
  const conversationOverflow = groups.flatMap((group) => group.slice(maxUnreadPerConversation));
  const totalOverflow = entries
    .filter((entry) => !conversationOverflow.includes(entry))
    .slice(maxUnreadTotal);
  return [...conversationOverflow, ...totalOverflow].map(({ messageId }) => messageId);
}
