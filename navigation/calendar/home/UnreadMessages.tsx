import { Section } from '../../../components';
import { ConversationRow } from '../../../components/messages/ConversationRow';
import { counted } from '../../../domain/words';
import { useUnread } from '../../../hooks/messages/useUnread';
import { useAppNavigation } from '../../useAppNavigation';

export function UnreadMessages() {
  const { navigate } = useAppNavigation();
  const unread = useUnread().data;
  if (!unread || unread.conversations.length === 0) return null;
  return (
    <Section
      title={counted(unread.count, 'unread message')}
      link={{ label: 'All messages', onPress: () => navigate('Tabs', { screen: 'Messages' }) }}
    >
      {unread.conversations.map((summary) => (
        <ConversationRow
          key={summary.id}
          summary={summary}
          onPress={() => navigate('Thread', { conversationId: summary.id })}
        />
      ))}
    </Section>
  );
}
