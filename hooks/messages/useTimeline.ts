import { useMemo } from 'react';
import { watchMessages, messagePageSize } from '../../api/messages/messages';
import type { Paged } from '../../data/loadable';
import type { Conversation, Message } from '../../data/messages/records';
import {
  buildTimeline,
  includeLastMessage,
  type TimelineItem,
} from '../../domain/messages/timeline';
import { localZone } from '../../domain/timeLabels';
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

export function useTimeline(conversation: Conversation): Timeline {
  const { user } = useAccount();
  const history = useLivePages(
    (count) => watchMessages(user, conversation.id, count),
    messagePageSize,
  );
  const outbox = useOutboxEntries(conversation.id);
  const blockedIds = useBlockedIds();
  const isFirstLoad = history.loading && !history.data;
  const today = useToday();

  const items = useMemo(
    () =>
      buildTimeline({
        conversation,
        messages: isFirstLoad ? [] : includeLastMessage(history.data ?? [], conversation),
        outbox,
        viewerId: user.id,
        blockedIds,
        today,
        zone: localZone(),
      }),
    [conversation, history.data, isFirstLoad, outbox, user.id, blockedIds, today],
  );
  return { items, history };
}
