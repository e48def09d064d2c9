import Users from 'lucide-react-native/icons/users';
import { Avatar, IconTile, ListRow, Screen } from '../../components';
import { ContactList } from '../../components/messages/ContactList';
import type { Loadable } from '../../data/loadable';
import type { Contact } from '../../data/messages/calls';

interface NewConversationScreenProps {
  contacts: Loadable<Contact[]>;
  isChild: boolean;
  onSelect: (userId: string) => Promise<void>;
  onNewGroup: () => void;
  onDiscover: () => void;
}

export function NewConversationScreen(props: NewConversationScreenProps) {
  const { contacts, isChild, onSelect, onNewGroup, onDiscover } = props;
  const canCreateGroup = !isChild && Boolean(contacts.data?.length);
  const emptyAdvice = isChild
    ? { message: 'Ask your parent about messaging your coaches and teammates.' }
    : {
        message:
          'People from your teams and bookings show up here. To reach a coach, trainer or media pro, tap Message on their listing.',
        action: { label: 'Open Discover', onPress: onDiscover },
      };
  return (
    <Screen fixed title="New message">
      <ContactList
        contacts={contacts}
        empty={{ icon: Users, title: 'Nobody to message yet', ...emptyAdvice }}
        header={
          canCreateGroup && (
            <ListRow
              title="New group"
              detail="For a carpool, a trip or a party"
              leading={<IconTile icon={Users} accent />}
              onPress={onNewGroup}
            />
          )
        }
        renderContact={({ id, name, description, photoUrl }) => (
          <ListRow
            title={name}
            detail={description}
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </Screen>
  );
}
