import type { ReactNode } from 'react';
import { Badge, Card, ListRow, Screen, Section, type BadgeProps } from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import { JerseyTile } from '../../components/teams/JerseyTile';
import { PersonRow, type GetMessageHandler } from '../../components/teams/PersonRow';
import type { RosterEntry, Team } from '../../data/teams/records';
import { formatPlayerName } from '../../domain/teams/roster';

interface PlayerScreenProps {
  team: Team;
  player: RosterEntry;
  badge: BadgeProps;
  menuItems: MenuItem[];
  getMessageHandler: GetMessageHandler;
  /** The sections that depend on the viewer's role: emergency details and invitations. */
  children: ReactNode;
}

export function PlayerScreen(props: PlayerScreenProps) {
  const { team, player, badge, menuItems, getMessageHandler, children } = props;
  return (
    <Screen title="Player" subtitle={team.name}>
      <Card fill="tint">
        <ListRow
          frame="bare"
          leading={<JerseyTile player={player} size={64} />}
          title={formatPlayerName(player)}
          detail={[player.birthYear !== null && `Born in ${player.birthYear}`]}
        >
          <Badge {...badge} />
        </ListRow>
      </Card>
      {children}
      {player.guardianIds.length > 0 && (
        <Section title="Guardians">
          {player.guardianIds.map((userId) => (
            <PersonRow
              key={userId}
              name={player.guardianNames[userId] ?? ''}
              detail={userId === player.parentId ? 'Parent' : 'Guardian'}
              onMessage={getMessageHandler(userId)}
            />
          ))}
        </Section>
      )}
      {menuItems.length > 0 && <Menu title="On this team" items={menuItems} />}
    </Screen>
  );
}
