import Lock from 'lucide-react-native/icons/lock';
import { EmptyState, LoadStatus, Screen } from '../../components';
import { FailedMessage, type FailedMessageActions } from '../../components/messages/FailedMessage';
import type { Loadable } from '../../data/loadable';
import type { OutboxEntry } from '../../data/messages/outbox';

interface ThreadUnavailableScreenProps {
  state: Loadable<unknown>;
  isDenied: boolean;
  failedEntries: OutboxEntry[];
  failedActions: FailedMessageActions;
}

/** Shown while a conversation loads or cannot be read. Its failed messages stay recoverable. */
export function ThreadUnavailableScreen({
  state,
  isDenied,
  failedEntries,
  failedActions,
}: ThreadUnavailableScreenProps) {
  return (
    <Screen title="Conversation">
      {isDenied ? (
        <EmptyState
          icon={Lock}
          title="You’re not in this conversation"
          message="Only its current members can read it or write in it."
        />
      ) : (
        <LoadStatus state={state} />
      )}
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
