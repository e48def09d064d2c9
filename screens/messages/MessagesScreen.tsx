import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { Banner, IconButton, List, Screen } from '../../components';
import { ConversationRow } from '../../components/messages/ConversationRow';
import type { Paged } from '../../data/loadable';
import type { OutboxEntry } from '../../data/messages/outbox';
import type { ConversationSummary } from '../../domain/messages/summary';
import { counted } from '../../domain/words';

interface MessagesScreenProps {
  conversations: Paged<ConversationSummary>;
  failedEntries: OutboxEntry[];
  isChild: boolean;
  onOpen: (conversationId: string) => void;
  onCompose: () => void;
}

export function MessagesScreen(props: MessagesScreenProps) {
  const { conversations, failedEntries, isChild, onOpen, onCompose } = props;
  const [firstFailed] = failedEntries;
  return (
    <Screen
      fixed
      title="Messages"
      actions={
        <IconButton icon={SquarePen} label="New message" look="primary" onPress={onCompose} />
      }
    >
      <List
        state={conversations}
        header={
          firstFailed && (
            <Banner
              tone="error"
              message={`${counted(failedEntries.length, 'message')} could not be sent.`}
              action={{ label: 'Review', onPress: () => onOpen(firstFailed.conversationId) }}
            />
          )
        }
        renderItem={(summary) => (
          <ConversationRow summary={summary} onPress={() => onOpen(summary.id)} />
        )}
        empty={{
          icon: MessagesSquare,
          title: 'No messages yet',
          message: isChild
            ? 'Messages from your team show up here.'
            : 'Chats, team announcements and booking updates all show up here.',
          action: { label: 'Start a conversation', onPress: onCompose },
        }}
      />
    </Screen>
  );
}
