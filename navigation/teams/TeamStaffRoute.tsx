import { call } from '../../api/call';
import { AwaitRecord, useFeedback } from '../../components';
import { usePendingInvitations } from '../../hooks/teams/usePendingInvitations';
import { useTeamMembership, type TeamMembership } from '../../hooks/teams/useTeamMembership';
import { useNow } from '../../hooks/useNow';
import { TeamStaffScreen } from '../../screens/teams/TeamStaffScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { useInvitationActions } from './useInvitationActions';
import { useMessageHandlers } from './useMessageHandlers';

export function TeamStaffRoute({ route }: RouteProps<'TeamStaff'>) {
  return (
    <AwaitRecord title="Coaches" state={useTeamMembership(route.params.teamId)}>
      {(membership) => <TeamStaff membership={membership} />}
    </AwaitRecord>
  );
}

function TeamStaff({ membership }: { membership: TeamMembership }) {
  const { team, canManage } = membership;
  const { navigate } = useAppNavigation();
  const { confirm } = useFeedback();

  async function removeAssistant(userId: string) {
    const isConfirmed = await confirm({
      title: `Remove ${team.staffNames[userId]}?`,
      message: 'They stop coaching this team right away.',
      confirmLabel: 'Remove assistant',
      danger: true,
    });
    if (isConfirmed) await call('removeAssistant', { teamId: team.id, userId });
  }

  return (
    <TeamStaffScreen
      team={team}
      canManage={canManage}
      invitations={usePendingInvitations(membership)}
      invitationActions={useInvitationActions()}
      now={useNow()}
      getMessageHandler={useMessageHandlers(team)}
      onInvite={() => navigate('InviteToTeam', { teamId: team.id, role: 'assistant' })}
      onRemoveAssistant={removeAssistant}
    />
  );
}
