import MailCheck from 'lucide-react-native/icons/mail-check';
import { Button, List, Screen } from '../../components';
import { InvitationCard, type InvitationActions } from '../../components/teams/InvitationCard';
import type { Loadable } from '../../data/loadable';
import type { Invitation, RosterEntry } from '../../data/teams/records';
import { formatPlayerName } from '../../domain/teams/roster';

interface PendingInvitationsScreenProps {
  invitations: Loadable<Invitation[]>;
  roster: RosterEntry[];
  now: Date;
  actions: InvitationActions;
  onInvite: () => void;
}

export function PendingInvitationsScreen(props: PendingInvitationsScreenProps) {
  const { invitations, roster, now, actions, onInvite } = props;
  const getPlayerNames = ({ playerIds }: Invitation) =>
    roster.filter(({ id }) => playerIds.includes(id)).map(formatPlayerName);
  return (
    <Screen
      fixed
      title="Invitations"
      footer={<Button label="Invite families" onPress={onInvite} />}
    >
      <List
        state={invitations}
        renderItem={(invitation) => (
          <InvitationCard
            invitation={invitation}
            playerNames={getPlayerNames(invitation)}
            now={now}
            actions={actions}
          />
        )}
        empty={{
          icon: MailCheck,
          title: 'No invitations are waiting',
          message: 'An invitation shows here until the family joins.',
        }}
      />
    </Screen>
  );
}
