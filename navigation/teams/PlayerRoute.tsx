import Mail from 'lucide-react-native/icons/mail';
import { AwaitRecord, Button, Loaded, Section } from '../../components';
import { InvitationCard } from '../../components/teams/InvitationCard';
import { MedicalNoteCard } from '../../components/teams/MedicalNoteCard';
import { getPlayerBadge } from '../../components/teams/playerBadge';
import { isStaffRole } from '../../domain/teams/viewer';
import { useAccount } from '../../hooks/account/useAccount';
import { useDevice } from '../../hooks/handedIn';
import { useMedicalNote } from '../../hooks/teams/useMedicalNote';
import { usePendingInvitations } from '../../hooks/teams/usePendingInvitations';
import { usePlayer, type TeamPlayer } from '../../hooks/teams/usePlayer';
import { useNow } from '../../hooks/useNow';
import { PlayerScreen } from '../../screens/teams/PlayerScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { useInvitationActions } from './useInvitationActions';
import { useMessageHandlers } from './useMessageHandlers';
import { usePlayerMenu } from './usePlayerMenu';

export function PlayerRoute({ route }: RouteProps<'Player'>) {
  const { teamId, playerId } = route.params;
  return (
    <AwaitRecord title="Player" state={usePlayer(teamId, playerId)}>
      {(teamPlayer) => <PlayerDetails teamPlayer={teamPlayer} />}
    </AwaitRecord>
  );
}

function PlayerDetails({ teamPlayer }: { teamPlayer: TeamPlayer }) {
  const { team, role, canManage, player } = teamPlayer;
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const now = useNow();
  const invitations = usePendingInvitations(teamPlayer).data;
  const invitationActions = useInvitationActions();
  const playerInvitations = invitations?.filter(({ playerIds }) => playerIds.includes(player.id));
  const canSeeMedicalNote = isStaffRole(role) || player.guardianIds.includes(user.id);

  return (
    <PlayerScreen
      team={team}
      player={player}
      badge={getPlayerBadge(player, invitations, now)}
      menuItems={usePlayerMenu(teamPlayer)}
      getMessageHandler={useMessageHandlers(team)}
    >
      {player.childId !== null && canSeeMedicalNote && team.archivedAt === null && (
        <EmergencyDetails teamPlayer={teamPlayer} childId={player.childId} />
      )}
      {player.childId === null && canManage && (
        <Section title="Invitations">
          {playerInvitations?.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              now={now}
              actions={invitationActions}
            />
          ))}
          <Button
            label="Invite a parent"
            icon={Mail}
            onPress={() =>
              navigate('InviteToTeam', { teamId: team.id, role: 'family', playerId: player.id })
            }
          />
        </Section>
      )}
    </PlayerScreen>
  );
}

function EmergencyDetails({ teamPlayer, childId }: { teamPlayer: TeamPlayer; childId: string }) {
  const { navigate } = useAppNavigation();
  const { otherApps } = useDevice();
  const isParent = teamPlayer.player.parentId === useAccount().user.id;
  const editLink = {
    label: 'Edit details',
    onPress: () => navigate('MedicalNote', { teamId: teamPlayer.team.id, childId }),
  };
  return (
    <Section title="In an emergency" link={isParent ? editLink : undefined}>
      <Loaded state={useMedicalNote(teamPlayer, childId)}>
        {(note) => (
          <MedicalNoteCard note={note} onCall={(number) => otherApps.open(`tel:${number}`)} />
        )}
      </Loaded>
    </Section>
  );
}
