import { Banner, Button, LoadStatus, Screen, Section } from '../../components';
import { InvitationCard, type InvitationActions } from '../../components/teams/InvitationCard';
import type { GetMessageHandler } from '../../components/teams/PersonRow';
import { StaffList } from '../../components/teams/StaffList';
import type { Loadable } from '../../data/loadable';
import type { Invitation, Team } from '../../data/teams/records';

interface TeamStaffScreenProps {
  team: Team;
  /** True for the head coach of an unarchived team. `invitations` loads only then. */
  canManage: boolean;
  invitations: Loadable<Invitation[]>;
  invitationActions: InvitationActions;
  now: Date;
  getMessageHandler: GetMessageHandler;
  onInvite: () => void;
  onRemoveAssistant: (userId: string) => Promise<void>;
}

export function TeamStaffScreen(props: TeamStaffScreenProps) {
  const { team, canManage, invitations, invitationActions, now, onInvite } = props;
  const assistantInvitations = invitations.data?.filter(({ role }) => role === 'assistant') ?? [];
  return (
    <Screen
      title="Coaches"
      subtitle={team.name}
      footer={canManage && <Button label="Invite an assistant" onPress={onInvite} />}
    >
      <StaffList
        team={team}
        getMessageHandler={props.getMessageHandler}
        onRemoveAssistant={canManage ? props.onRemoveAssistant : undefined}
      />
      <Banner message="Assistants manage the schedule, attendance and announcements. They never see the team’s money." />
      {canManage && <LoadStatus state={invitations} />}
      {assistantInvitations.length > 0 && (
        <Section title="Invited">
          {assistantInvitations.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              now={now}
              actions={invitationActions}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
