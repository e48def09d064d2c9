import Siren from 'lucide-react-native/icons/siren';
import { Banner } from '../../components';
import type { Child } from '../../data/family/records';
import { getTeamChatId } from '../../data/messages/ids';
import { useAccount } from '../../hooks/account/useAccount';
import { useManagedChildren } from '../../hooks/family/useManagedChildren';
import { useMedicalNote } from '../../hooks/teams/useMedicalNote';
import { useRoster } from '../../hooks/teams/useRoster';
import type { TeamMembership } from '../../hooks/teams/useTeamMembership';
import { GuardianOverview } from '../../screens/teams/GuardianOverview';
import { useAppNavigation } from '../useAppNavigation';
import { NextEvent } from './NextEvent';
import { useMessageHandlers } from './useMessageHandlers';

export function GuardianRoster({ membership }: { membership: TeamMembership }) {
  const { team } = membership;
  const { navigate } = useAppNavigation();
  const managedChildren = useManagedChildren().data ?? [];
  const childrenOnTeam = managedChildren.filter(({ id }) => team.childIds.includes(id));
  return (
    <GuardianOverview
      team={team}
      userId={useAccount().user.id}
      roster={useRoster(team.id)}
      header={
        team.archivedAt === null && (
          <>
            {childrenOnTeam.map((child) => (
              <EmergencyContactReminder key={child.id} membership={membership} child={child} />
            ))}
            <NextEvent team={team} />
          </>
        )
      }
      getMessageHandler={useMessageHandlers(team)}
      onOpenPlayer={({ id }) => navigate('Player', { teamId: team.id, playerId: id })}
      onOpenChat={() => navigate('Thread', { conversationId: getTeamChatId(team.id) })}
    />
  );
}

function EmergencyContactReminder(props: { membership: TeamMembership; child: Child }) {
  const { membership, child } = props;
  const { navigate } = useAppNavigation();
  const note = useMedicalNote(membership, child.id).data;
  if (note === undefined || note?.contactPhone) return null;
  return (
    <Banner
      tone="attention"
      icon={Siren}
      message={`The coaches have no emergency contact for ${child.firstName} yet.`}
      action={{
        label: `Add ${child.firstName}’s emergency details`,
        onPress: () => navigate('MedicalNote', { teamId: membership.team.id, childId: child.id }),
      }}
    />
  );
}
