import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button, List, ListRow, Section } from '../../components';
import { JerseyTile } from '../../components/teams/JerseyTile';
import type { GetMessageHandler } from '../../components/teams/PersonRow';
import { StaffList } from '../../components/teams/StaffList';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { RosterEntry, Team } from '../../data/teams/records';
import { formatGuardianNames } from '../../domain/teams/labels';
import { formatPlayerName } from '../../domain/teams/roster';

interface GuardianOverviewProps {
  team: Team;
  userId: string;
  roster: Loadable<RosterEntry[]>;
  /** Shown first: reminders and the next event. */
  header: ReactNode;
  getMessageHandler: GetMessageHandler;
  onOpenPlayer: (player: RosterEntry) => void;
  onOpenChat: () => void;
}

/** The first tab of a team for a guardian. */
export function GuardianOverview(props: GuardianOverviewProps) {
  const { team, userId, roster, header, getMessageHandler, onOpenPlayer, onOpenChat } = props;
  const isOwnPlayer = (player: RosterEntry) => player.guardianIds.includes(userId);
  const ownPlayers = roster.data?.filter(isOwnPlayer) ?? [];

  const renderPlayer = (player: RosterEntry) => (
    <ListRow
      key={player.id}
      leading={<JerseyTile player={player} />}
      title={formatPlayerName(player)}
      detail={
        isOwnPlayer(player) ? 'Emergency details and attendance' : formatGuardianNames(player)
      }
      onPress={player.status === 'active' ? () => onOpenPlayer(player) : undefined}
    />
  );

  return (
    <List
      state={mapLoadable(roster, (players) => players.filter((player) => !isOwnPlayer(player)))}
      header={
        <>
          {header}
          {ownPlayers.length > 0 && (
            <Section title={ownPlayers.length === 1 ? 'Your player' : 'Your players'}>
              {ownPlayers.map(renderPlayer)}
            </Section>
          )}
          <Section title="Coaches">
            <StaffList team={team} getMessageHandler={getMessageHandler} />
            <Button label="Team chat" icon={MessagesSquare} look="tinted" onPress={onOpenChat} />
          </Section>
          <Section title="Teammates" />
        </>
      }
      renderItem={renderPlayer}
      empty={{
        icon: Users,
        title: 'No teammates yet',
        message: 'Other players show here as their families join.',
      }}
    />
  );
}
