import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Avatar,
  Badge,
  Banner,
  Card,
  List,
  ListRow,
  Screen,
  Section,
  SwitchRow,
} from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import { ActionSheet } from '../../components/messages/ActionSheet';
import type { Loadable } from '../../data/loadable';
import type { MemberRole } from '../../data/messages/records';
import type { IdentifiedMember } from '../../domain/messages/members';

const memberRoleLabels: Record<MemberRole, string> = {
  family: 'Parent or guardian',
  guardian: 'Parent or guardian',
  pro: 'Coach or pro',
  child: 'Player',
};

interface ConversationDetailsScreenProps {
  title: string;
  subtitle: string;
  viewerId: string;
  members: Loadable<IdentifiedMember[]>;
  blockedIds: string[];
  isChildConversation: boolean;
  isMuted: boolean;
  menuItems: MenuItem[];
  getMemberActions: (member: IdentifiedMember) => MenuItem[];
  onMutedChange: (muted: boolean) => Promise<void>;
}

export function ConversationDetailsScreen(props: ConversationDetailsScreenProps) {
  const { title, subtitle, viewerId, members, blockedIds, menuItems, getMemberActions } = props;
  const [selected, setSelected] = useState<IdentifiedMember | null>(null);
  return (
    <Screen fixed title={title} subtitle={subtitle}>
      <List
        state={members}
        empty={{ icon: Users, title: 'Nobody is here', message: 'Everyone has left.' }}
        header={
          <>
            {props.isChildConversation && (
              <Banner message="A child’s parents and guardians are always in their chats, and can’t leave them." />
            )}
            <Card fill="tint">
              <SwitchRow
                label="Mute"
                hint="Messages still arrive, without a notice."
                value={props.isMuted}
                onChange={props.onMutedChange}
              />
            </Card>
            {menuItems.length > 0 && <Menu title="Options" items={menuItems} />}
            <Section title={`People (${members.data?.length ?? 0})`} />
          </>
        }
        renderItem={(member) => (
          <ListRow
            title={member.id === viewerId ? `${member.name} (you)` : member.name}
            detail={memberRoleLabels[member.role]}
            leading={<Avatar name={member.name} photoUrl={member.photoUrl} />}
            trailing={blockedIds.includes(member.id) && <Badge label="Blocked" tone="problem" />}
            onPress={member.id === viewerId ? undefined : () => setSelected(member)}
          />
        )}
      />
      {selected && (
        <ActionSheet
          title={selected.name}
          description={memberRoleLabels[selected.role]}
          actions={getMemberActions(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </Screen>
  );
}
