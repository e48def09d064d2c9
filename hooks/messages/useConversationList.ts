import { watchConversationList } from '../../api/messages/conversations';
import type { Paged } from '../../data/loadable';
import { canUseMessages } from '../../domain/messages/access';
import {
  isListed,
  summarizeConversation,
  type ConversationSummary,
} from '../../domain/messages/summary';
import { localZone } from '../../domain/timeLabels';
import { useOutbox } from '../../stores/messages/outbox';
import { withThreadPruning } from '../../stores/messages/threadCopies';
import { useAccount } from '../account/useAccount';
import { useLivePages } from '../useLivePages';
import { useNow } from '../useNow';
import { useBlockedIds } from './useBlockedIds';
import { useMessageInbox } from './useMessageInbox';

export function useConversationList(): Paged<ConversationSummary> {
  const { user } = useAccount();
  const state = useLivePages(
    canUseMessages(user)
      ? (count) => withThreadPruning(user, watchConversationList(user, count))
      : null,
  );
  const context = {
    viewerId: user.id,
    inbox: useMessageInbox(),
    blockedIds: useBlockedIds(),
    outbox: useOutbox((outbox) => outbox.entries),
    now: useNow(),
    zone: localZone(),
  };
  const data = state.data
    ?.filter((conversation) => isListed(conversation, context.outbox))
    .map((conversation) => summarizeConversation(conversation, context));
  return { ...state, data };
}
