import { useMemo } from 'react';
import { watchMessages, messagePageSize } from '../../api/messages/messages';
import type { Paged } from '../../data/loadable';
import type { Conversation, Message } from '../../data/messages/records';
import { buildTimeline, type TimelineItem } from '../../domain/messages/timeline';
import { localZone } from '../../domain/timeLabels';
import { useNetwork } from '../../stores/network';
import { useAccount } from '../account/useAccount';
import { useLivePages } from '../useLivePages';
import { useToday } from '../useToday';
import { useBlockedIds } from './useBlockedIds';
import { useOutboxEntries } from './useOutboxEntries';

interface Timeline {
  /** Includes unsent messages even while `history` has not loaded. */
  items: TimelineItem[];
  history: Paged<Message>;
}

/** Offline, a thread that was never opened has only the message stored for its preview. */
const listPreviewMessages = ({ lastMessage }: Conversation) => (lastMessage ? [lastMessage] : []);

export function useTimeline(conversation: Conversation): Timeline {
  const { user } = useAccount();
  const history = useLivePages(
    (count) => watchMessages(user, conversation.id, count),
    messagePageSize,
  );
  const outbox = useOutboxEntries(conversation.id);
  const blockedIds = useBlockedIds();
  const online = useNetwork((network) => network.online);
  const today = useToday();

  const items = useMemo(
    () =>
      buildTimeline({
        conversation,
        messages: history.data ?? (online ? [] : listPreviewMessages(conversation)),
        outbox,
        viewerId: user.id,
        blockedIds,
        today,
        zone: localZone(),
      }),
    [conversation, history.data, online, outbox, user.id, blockedIds, today],
  );
  return { items, history };
}
