import Ban from 'lucide-react-native/icons/ban';
import { Avatar, Button, List, ListRow, Screen, Text } from '../../components';
import type { Loadable } from '../../data/loadable';
import type { Block } from '../../data/messages/records';

interface BlockedPeopleScreenProps {
  blocks: Loadable<Block[]>;
  onUnblock: (userId: string, name: string) => Promise<void>;
}

export function BlockedPeopleScreen({ blocks, onUnblock }: BlockedPeopleScreenProps) {
  return (
    <Screen fixed title="Blocked people">
      <List
        state={blocks}
        header={
          <Text variant="detail" color="secondary">
            People you block can’t message you or your children, and what they write in groups is
            hidden from you. Team announcements still arrive.
          </Text>
        }
        empty={{
          icon: Ban,
          title: 'You haven’t blocked anyone',
          message: 'To block someone, tap one of their messages.',
        }}
        renderItem={({ blockedId, name }) => (
          <ListRow
            title={name}
            leading={<Avatar name={name} />}
            trailing={
              <Button
                label="Unblock"
                name={`Unblock ${name}`}
                look="outline"
                small
                onPress={() => onUnblock(blockedId, name)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
