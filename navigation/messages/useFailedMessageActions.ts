import { useFeedback } from '../../components';
import type { FailedMessageActions } from '../../components/messages/FailedMessage';
import { discardMessages, retryMessage } from '../../stores/messages/outbox';
import { useTextActions } from './useTextActions';

export function useFailedMessageActions(): FailedMessageActions {
  const { copyText } = useTextActions();
  const { confirm } = useFeedback();
  return {
    onRetry: retryMessage,
    onCopy: copyText,
    async onDiscard(messageId) {
      const isConfirmed = await confirm({
        title: 'Delete this message?',
        message: 'It was never sent, and you can’t get it back.',
        confirmLabel: 'Delete message',
        danger: true,
      });
      if (isConfirmed) await discardMessages(({ id }) => id === messageId);
    },
  };
}
