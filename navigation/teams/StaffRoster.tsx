import { watchTeamMedicalNotes } from '../../api/teams/medicalNotes';
import { usePendingInvitations } from '../../hooks/teams/usePendingInvitations';
import { useRoster } from '../../hooks/teams/useRoster';
import type { TeamMembership } from '../../hooks/teams/useTeamMembership';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { RosterList } from '../../screens/teams/RosterList';
import { useAppNavigation } from '../useAppNavigation';
import { StandingBanner } from '../account/StandingBanner';
import { useRosterMenu } from './useRosterMenu';

export function StaffRoster({ membership }: { membership: TeamMembership }) {
  const { team, canManage } = membership;
  const teamId = team.id;
  const { navigate } = useAppNavigation();
  return (
    <RosterList
      team={team}
      roster={useRoster(teamId)}
      medicalNotes={useLive(watchTeamMedicalNotes(teamId)).data ?? []}
      invitations={usePendingInvitations(membership).data}
      now={useNow()}
      canManage={canManage}
      standingBanner={<StandingBanner />}
      menuItems={useRosterMenu(membership)}
      onOpenPlayer={({ id }) => navigate('Player', { teamId, playerId: id })}
      onOpenStaff={() => navigate('TeamStaff', { teamId })}
      onOpenInvitations={() => navigate('PendingInvitations', { teamId })}
      onInvite={() => navigate('InviteToTeam', { teamId, role: 'family' })}
      onAddPlayer={() => navigate('AddPlayer', { teamId })}
    />
  );
}
