import { LoadStatus, Screen } from '../../components';
import { FailedMessage, type FailedMessageActions } from '../../components/messages/FailedMessage';
import type { Loadable } from '../../data/loadable';
import type { OutboxEntry } from '../../data/messages/outbox';

interface ThreadUnavailableScreenProps {
  state: Loadable<unknown>;
  failedEntries: OutboxEntry[];
  failedActions: FailedMessageActions;
}

/** Shown while a conversation loads or cannot be read. Its failed messages stay recoverable. */
export function ThreadUnavailableScreen({
  state,
  failedEntries,
  failedActions,
}: ThreadUnavailableScreenProps) {
  return (
    <Screen title="Conversation">
      <LoadStatus state={state} />
      {failedEntries.map((entry) => (
        <FailedMessage
          key={entry.id}
          {...entry}
          {...failedActions}
          photoUri={entry.photo?.uri ?? null}
        />
      ))}
    </Screen>
  );
}
