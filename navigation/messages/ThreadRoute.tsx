import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import { Button, IconButton, Screen } from '../../components';
import { AskYourParent } from '../../components/family/AskYourParent';
import { canUseMessages } from '../../domain/messages/access';
import { formatSubtitle, formatTitle } from '../../domain/messages/labels';
import { useAccount } from '../../hooks/account/useAccount';
import { useConversation } from '../../hooks/messages/useConversation';
import { useOutboxEntries } from '../../hooks/messages/useOutboxEntries';
import { ThreadUnavailableScreen } from '../../screens/messages/ThreadUnavailableScreen';
import type { RouteProps } from '../types';
import { ThreadPane } from './ThreadPane';
import { useFailedMessageActions } from './useFailedMessageActions';

export function ThreadRoute({ navigation, route }: RouteProps<'Thread'>) {
  const { conversationId } = route.params;
  const { user } = useAccount();
  const state = useConversation(conversationId);
  const outboxEntries = useOutboxEntries(conversationId);
  const failedActions = useFailedMessageActions();
  const { data: conversation, isDenied } = state;

  if (!canUseMessages(user) || (user.child && isDenied)) return <AskYourParent area="Messages" />;
  if (!conversation) {
    const failedEntries = outboxEntries.filter(({ errorMessage }) => errorMessage !== null);
    return (
      <ThreadUnavailableScreen
        state={state}
        isDenied={isDenied}
        failedEntries={failedEntries}
        failedActions={failedActions}
      />
    );
  }

  const bookingId = conversation.kind === 'booking' ? conversation.refId : null;
  return (
    <Screen
      fixed
      title={formatTitle(conversation, user.id)}
      subtitle={formatSubtitle(conversation)}
      actions={
        <IconButton
          icon={Info}
          label="Conversation details"
          look="plain"
          onPress={() => navigation.navigate('ConversationDetails', { conversationId })}
        />
      }
      toolbar={
        bookingId !== null && (
          <Button
            label="View booking"
            icon={CalendarCheck}
            look="tinted"
            small
            onPress={() => navigation.navigate('Booking', { bookingId })}
          />
        )
      }
    >
      <ThreadPane key={conversationId} conversation={conversation} />
    </Screen>
  );
}
