import { useFeedback } from '../../components';
import type { FailedMessageActions } from '../../components/messages/FailedMessage';
import { useDevice } from '../../hooks/handedIn';
import { discardMessages, retryMessage } from '../../stores/messages/outbox';

export function useFailedMessageActions(): FailedMessageActions {
  const { clipboard } = useDevice();
  const { confirm, toast } = useFeedback();
  return {
    onRetry: retryMessage,
    async onCopy(text) {
      await clipboard.copy(text);
      toast('Copied.');
    },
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
