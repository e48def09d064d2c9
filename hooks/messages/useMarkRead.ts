import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markConversationRead } from '../../api/messages/inbox';
import { watchUnreadNotices, markNoticeRead } from '../../api/messages/notices';
import { pathTo } from '../../data/links';
import type { Message } from '../../data/messages/records';
import { listUnreadMessageIds } from '../../domain/messages/unread';
import { useVisibleThread } from '../../stores/messages/visibleThread';
import { useNetwork } from '../../stores/network';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';
import { useMessageInbox } from './useMessageInbox';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppActive = () => AppState.currentState === 'active';

interface MarkReadOptions {
  conversationId: string;
  /** The loaded messages, newest first. */
  messages: Message[] | undefined;
  isFocused: boolean;
  onError: (error: unknown) => void;
}

/** While the thread is on screen, advances its read mark and clears its unread count and notice. */
export function useMarkRead({
  conversationId,
  messages,
  isFocused,
  onError,
}: MarkReadOptions): void {
  const uid = useAccount().user.id;
  const online = useNetwork((network) => network.online);
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isReading = isFocused && isActive && online && messages !== undefined;
  const path = pathTo('Thread', conversationId);

  const unreadIds = listUnreadMessageIds(useMessageInbox(), conversationId);
  const markRead = useEffectEvent(() => {
    markConversationRead(uid, conversationId, unreadIds).catch(onError);
  });

  const newestReceivedId = messages?.find(({ senderId }) => senderId !== uid)?.id;
  useEffect(() => {
    if (isReading && newestReceivedId) markRead();
  }, [isReading, newestReceivedId]);

  // The server adds an inbox entry after the message itself has arrived.
  const unreadKey = unreadIds.join();
  useEffect(() => {
    if (isReading && unreadKey) markRead();
  }, [isReading, unreadKey]);

  const notices = useLive(isReading ? watchUnreadNotices(uid, path) : null).data;
  useEffect(() => {
    for (const { id } of notices ?? []) markNoticeRead(id).catch(onError);
  }, [notices, onError]);

  useEffect(() => {
    if (!isFocused) return;
    useVisibleThread.setState({ path });
    return () => useVisibleThread.setState({ path: null });
  }, [isFocused, path]);
}
