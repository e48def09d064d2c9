import { AwaitRecord, useFeedback } from '../../components';
import { mapLoadable } from '../../data/loadable';
import { formatInvitationsSent } from '../../domain/teams/labels';
import { formatPlayerName } from '../../domain/teams/roster';
import { usePendingInvitations } from '../../hooks/teams/usePendingInvitations';
import { useRoster } from '../../hooks/teams/useRoster';
import { useSendInvitations } from '../../hooks/teams/useSendInvitations';
import { useTeam } from '../../hooks/teams/useTeam';
import { useTeamMembership, type TeamMembership } from '../../hooks/teams/useTeamMembership';
import { useNow } from '../../hooks/useNow';
import { InviteScreen } from '../../screens/teams/InviteScreen';
import { PendingInvitationsScreen } from '../../screens/teams/PendingInvitationsScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { StandingBanner } from '../account/StandingBanner';
import { useInvitationActions } from './useInvitationActions';

export function InviteToTeamRoute({ navigation, route }: RouteProps<'InviteToTeam'>) {
  const { teamId, role, playerId } = route.params;
  const { toast } = useFeedback();
  const team = useTeam(teamId).data;
  const player = useRoster(teamId).data?.find(({ id }) => id === playerId);
  const sendInvitations = useSendInvitations(route.params);
  return (
    <InviteScreen
      role={role}
      subtitle={player ? `For ${formatPlayerName(player)}` : team?.name}
      standingBanner={<StandingBanner />}
      onSend={async (emails) => {
        toast(formatInvitationsSent(await sendInvitations(emails)));
        navigation.goBack();
      }}
    />
  );
}

export function PendingInvitationsRoute({ route }: RouteProps<'PendingInvitations'>) {
  return (
    <AwaitRecord title="Invitations" state={useTeamMembership(route.params.teamId)}>
      {(membership) => <PendingInvitations membership={membership} />}
    </AwaitRecord>
  );
}

function PendingInvitations({ membership }: { membership: TeamMembership }) {
  const teamId = membership.team.id;
  const { navigate } = useAppNavigation();
  const invitations = usePendingInvitations(membership);
  return (
    <PendingInvitationsScreen
      invitations={mapLoadable(invitations, (all) => all.filter(({ role }) => role === 'family'))}
      roster={useRoster(teamId).data ?? []}
      now={useNow()}
      actions={useInvitationActions()}
      onInvite={() => navigate('InviteToTeam', { teamId, role: 'family' })}
    />
  );
}
