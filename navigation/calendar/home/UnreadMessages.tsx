import { Section } from '../../../components';
import { ConversationRow } from '../../../components/messages/ConversationRow';
import type { ConversationSummary } from '../../../domain/messages/summary';
import { counted } from '../../../domain/words';
import { useAppNavigation } from '../../useAppNavigation';

interface UnreadMessagesProps {
  count: number;
  conversations: ConversationSummary[];
}

export function UnreadMessages({ count, conversations }: UnreadMessagesProps) {
  const { navigate } = useAppNavigation();
  if (count === 0) return null;
  return (
    <Section
      title={counted(count, 'unread message')}
      link={{ label: 'All messages', onPress: () => navigate('Tabs', { screen: 'Messages' }) }}
    >
      {conversations.map((summary) => (
        <ConversationRow
          key={summary.id}
          summary={summary}
          onPress={() => navigate('Thread', { conversationId: summary.id })}
        />
      ))}
    </Section>
  );
}
