import { call } from '../../api/call';
import { getContactsSource } from '../../api/messages/conversations';
import { AwaitRecord } from '../../components';
import { mapLoadable } from '../../data/loadable';
import { useAccount } from '../../hooks/account/useAccount';
import { useConversation } from '../../hooks/messages/useConversation';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { AddToGroupScreen } from '../../screens/messages/AddToGroupScreen';
import { NewConversationScreen } from '../../screens/messages/NewConversationScreen';
import { NewGroupScreen } from '../../screens/messages/NewGroupScreen';
import type { RouteProps } from '../types';

export function NewConversationRoute({ navigation }: RouteProps<'NewConversation'>) {
  const { user } = useAccount();
  return (
    <NewConversationScreen
      contacts={useLive(getContactsSource(user))}
      isChild={user.child !== null}
      onSelect={async (userId) => {
        navigation.replace('Thread', await call('startConversation', { userId }));
      }}
      onNewGroup={() => navigation.replace('NewGroup')}
      onDiscover={() =>
        user.role === 'parent'
          ? navigation.popTo('Tabs', { screen: 'Discover' })
          : navigation.replace('Explore')
      }
    />
  );
}

/** The adult contacts whose ids are not in `memberIds`. */
function useGroupCandidates(memberIds: string[] = []) {
  const contacts = useLive(getContactsSource(useAccount().user));
  return mapLoadable(contacts, (all) =>
    all.filter(({ id, childId }) => childId === null && !memberIds.includes(id)),
  );
}

export function NewGroupRoute({ navigation }: RouteProps<'NewGroup'>) {
  const groupId = useDraftId();
  return (
    <NewGroupScreen
      contacts={useGroupCandidates()}
      onCreate={async (fields) => {
        navigation.replace('Thread', await call('createGroup', { groupId, ...fields }));
      }}
    />
  );
}

export function AddToGroupRoute({ navigation, route }: RouteProps<'AddToGroup'>) {
  const { conversationId } = route.params;
  const state = useConversation(conversationId);
  const contacts = useGroupCandidates(state.data?.memberIds);
  return (
    <AwaitRecord title="Add people" state={state}>
      {() => (
        <AddToGroupScreen
          contacts={contacts}
          onAdd={async (userIds) => {
            await call('addToGroup', { conversationId, userIds });
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
