import { useFeedback } from '../../components';
import { countUnreadMessages } from '../../domain/messages/unread';
import { useMessageInbox } from '../../hooks/messages/useMessageInbox';
import { useMessagingSession } from '../../hooks/messages/useMessagingSession';
import { usePushMessages } from '../../hooks/messages/usePushMessages';

/** Runs the outbox and push delivery, and returns the Messages tab's badge count. Mount it once. */
export function useMessagingWhileSignedIn(): { unreadCount: number } {
  const { showNotice } = useFeedback();
  useMessagingSession();
  usePushMessages(showNotice);
  return { unreadCount: countUnreadMessages(useMessageInbox()) };
}
