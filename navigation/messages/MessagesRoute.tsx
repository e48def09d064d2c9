import { AskYourParent } from '../../components/family/AskYourParent';
import { canUseMessages } from '../../domain/messages/access';
import { useAccount } from '../../hooks/account/useAccount';
import { useConversationList } from '../../hooks/messages/useConversationList';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { useOutbox } from '../../stores/messages/outbox';
import { useAppNavigation } from '../useAppNavigation';

export function MessagesRoute() {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const conversations = useConversationList();
  const outboxEntries = useOutbox((outbox) => outbox.entries);
  if (!canUseMessages(user)) return <AskYourParent area="Messages" />;
  return (
    <MessagesScreen
      conversations={conversations}
      failedEntries={outboxEntries.filter(({ errorMessage }) => errorMessage !== null)}
      isChild={user.child !== null}
      onOpen={(conversationId) => navigate('Thread', { conversationId })}
      onCompose={() => navigate('NewConversation')}
    />
  );
}
