import { watchConversationsById } from '../../api/messages/conversations';
import { allLoaded, type Loadable } from '../../data/loadable';
import type { Conversation } from '../../data/messages/records';
import { summarizeConversation, type ConversationSummary } from '../../domain/messages/summary';
import { countUnreadMessages, listUnreadConversationIds } from '../../domain/messages/unread';
import { localZone } from '../../domain/timeLabels';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useMessageInboxState } from './useMessageInbox';

const maxConversationCount = 2;

interface UnreadOverview {
  /** Unread messages outside muted conversations. */
  count: number;
  conversations: ConversationSummary[];
}

/** Home's unread messages, in at most 5 reads. Offline, `count` comes from the stored inbox. */
export function useUnread(): Loadable<UnreadOverview> {
  const { user } = useAccount();
  const inboxState = useMessageInboxState();
  const inbox = inboxState.data;
  const now = useNow();
  const ids = listUnreadConversationIds(inbox).slice(0, maxConversationCount);
  const state = useLive(watchConversationsById(user, ids));

  function summarizeUnread(conversation: Conversation): ConversationSummary {
    const context = {
      viewerId: user.id,
      inbox,
      blockedIds: [],
      outbox: [],
      now,
      zone: localZone(),
    };
    const summary = summarizeConversation(conversation, context);
    // Blocks are not loaded here. A last message that is not in the inbox may be a blocked sender's.
    const isLastMessageUnread = Boolean(inbox.unread?.[conversation.lastMessage?.id ?? '']);
    return isLastMessageUnread ? summary : { ...summary, preview: 'New messages' };
  }

  const conversations = ids
    .flatMap((id) => state.data?.find((conversation) => conversation.id === id) ?? [])
    .map(summarizeUnread);
  return {
    ...allLoaded({ inboxState, state }),
    data: { count: countUnreadMessages(inbox), conversations },
  };
}
