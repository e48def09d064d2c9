import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Shirt from 'lucide-react-native/icons/shirt';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { call } from '../../api/call';
import { setMuted } from '../../api/messages/inbox';
import { AwaitRecord, useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { RenameGroupSheet } from '../../components/messages/RenameGroupSheet';
import type { Conversation } from '../../data/messages/records';
import { isChildConversation, isCustomGroup } from '../../domain/messages/access';
import { formatSubtitle, formatTitle } from '../../domain/messages/labels';
import { listCurrentMembers } from '../../domain/messages/members';
import { isMuted } from '../../domain/messages/unread';
import { useAccount } from '../../hooks/account/useAccount';
import { useBlockedIds } from '../../hooks/messages/useBlockedIds';
import { useConversation } from '../../hooks/messages/useConversation';
import { useMessageInbox } from '../../hooks/messages/useMessageInbox';
import { ConversationDetailsScreen } from '../../screens/messages/ConversationDetailsScreen';
import type { RouteProps } from '../types';
import { useMemberActions } from './useMemberActions';

export function ConversationDetailsRoute({ navigation, route }: RouteProps<'ConversationDetails'>) {
  const { conversationId } = route.params;
  const { user } = useAccount();
  const { confirm } = useFeedback();
  const state = useConversation(conversationId);
  const inbox = useMessageInbox();
  const blockedIds = useBlockedIds();
  const getMemberActions = useMemberActions(conversationId);
  const [isRenaming, setIsRenaming] = useState(false);

  async function leaveGroup() {
    const isConfirmed = await confirm({
      title: 'Leave this group?',
      message: 'You will no longer see its messages. Someone in it can add you again.',
      confirmLabel: 'Yes, leave',
      danger: true,
    });
    if (!isConfirmed) return;
    await call('leaveGroup', { conversationId });
    navigation.popToTop();
  }

  function getMenuItems(conversation: Conversation): MenuItem[] {
    if (isCustomGroup(conversation)) {
      return [
        { icon: Pencil, title: 'Rename group', onPress: () => setIsRenaming(true) },
        {
          icon: UserPlus,
          title: 'Add people',
          onPress: () => navigation.navigate('AddToGroup', { conversationId }),
        },
        { icon: LogOut, title: 'Leave group', danger: true, onPress: leaveGroup },
      ];
    }
    const { kind, refId } = conversation;
    const teamId = kind === 'group' || kind === 'announcement' ? refId : null;
    if (!teamId) return [];
    return [
      { icon: Shirt, title: 'View team', onPress: () => navigation.navigate('Team', { teamId }) },
    ];
  }

  return (
    <AwaitRecord title="Conversation" state={state}>
      {(conversation) => (
        <>
          <ConversationDetailsScreen
            title={formatTitle(conversation, user.id)}
            subtitle={formatSubtitle(conversation)}
            viewerId={user.id}
            members={{ ...state, data: listCurrentMembers(conversation) }}
            blockedIds={blockedIds}
            isChildConversation={isChildConversation(conversation)}
            isMuted={isMuted(inbox, conversationId)}
            menuItems={getMenuItems(conversation)}
            getMemberActions={getMemberActions}
            onMutedChange={(muted) => setMuted(user.id, conversationId, muted)}
          />
          {isRenaming && (
            <RenameGroupSheet
              title={conversation.title}
              onSave={(title) => call('renameGroup', { conversationId, title })}
              onClose={() => setIsRenaming(false)}
            />
          )}
        </>
      )}
    </AwaitRecord>
  );
}
