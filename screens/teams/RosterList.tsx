import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mail from 'lucide-react-native/icons/mail';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Badge, Button, Input, List, ListRow, Row, Section, StatTiles } from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import { JerseyTile } from '../../components/teams/JerseyTile';
import { getPlayerBadge } from '../../components/teams/playerBadge';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Invitation, MedicalNote, RosterEntry, Team } from '../../data/teams/records';
import { formatGuardianNames } from '../../domain/teams/labels';
import { formatPlayerName, searchPlayers } from '../../domain/teams/roster';

const minPlayersForSearch = 12;

interface RosterListProps {
  team: Team;
  roster: Loadable<RosterEntry[]>;
  medicalNotes: MedicalNote[];
  /** Undefined for an assistant, and while loading. */
  invitations?: Invitation[];
  now: Date;
  /** True for the head coach of an unarchived team. */
  canManage: boolean;
  standingBanner: ReactNode;
  menuItems: MenuItem[];
  onOpenPlayer: (player: RosterEntry) => void;
  onOpenStaff: () => void;
  onOpenInvitations: () => void;
  onInvite: () => void;
  onAddPlayer: () => void;
}

/** The Roster tab for staff. */
export function RosterList(props: RosterListProps) {
  const { roster, medicalNotes, invitations, now, canManage, onOpenPlayer } = props;
  const [searchText, setSearchText] = useState('');
  const playerCount = roster.data?.length ?? 0;
  const allergyChildIds = medicalNotes.filter((note) => note.allergies).map((note) => note.id);

  const noMatches = {
    icon: SearchX,
    title: 'No player matches',
    message: 'Try a first name, a jersey number or a parent’s name.',
  };
  const noPlayers = {
    icon: Users,
    title: 'No players yet',
    message: canManage
      ? 'Invite families by email, add players by name, or import a roster.'
      : 'Players show here once the head coach adds them.',
  };

  return (
    <List
      state={mapLoadable(roster, (players) => searchPlayers(players, searchText))}
      header={
        <>
          {props.standingBanner}
          {roster.data && <RosterStats {...props} playerCount={playerCount} />}
          {/* Shown with the stats, so that the buttons do not move under a finger. */}
          {roster.data && canManage && (
            <Row>
              <Button label="Invite families" icon={Mail} small grow onPress={props.onInvite} />
              <Button
                label="Add a player"
                icon={UserPlus}
                look="tinted"
                small
                grow
                onPress={props.onAddPlayer}
              />
            </Row>
          )}
          {playerCount > 0 && <Section title="Players" />}
          {(playerCount >= minPlayersForSearch || searchText !== '') && (
            <Input
              label="Search the roster"
              placeholder="Player, number or parent"
              icon={Search}
              autoCorrect={false}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      renderItem={(player) => (
        <ListRow
          leading={<JerseyTile player={player} />}
          title={formatPlayerName(player)}
          detail={formatGuardianNames(player) || 'No parent yet'}
          onPress={() => onOpenPlayer(player)}
          trailing={<Badge {...getPlayerBadge(player, invitations, now)} />}
        >
          {player.childId !== null && allergyChildIds.includes(player.childId) && (
            <Badge label="Allergy note" tone="problem" icon={HeartPulse} />
          )}
        </ListRow>
      )}
      empty={searchText ? noMatches : noPlayers}
      footer={<Menu title="More" items={props.menuItems} />}
    />
  );
}

function RosterStats(props: RosterListProps & { playerCount: number }) {
  const { team, playerCount, invitations, canManage, onOpenStaff, onOpenInvitations } = props;
  const pendingCount = invitations?.filter(({ role }) => role === 'family').length;
  const playerStat = {
    label: 'Players',
    value: String(playerCount),
    note: `${team.childIds.length} joined`,
  };
  const invitationStat = {
    label: 'Invitations',
    value: String(pendingCount ?? '–'),
    note: 'Manage ›',
    highlighted: Boolean(pendingCount),
    onPress: onOpenInvitations,
  };
  const staffStat = {
    label: 'Coaches',
    value: String(team.staffIds.length),
    note: canManage ? 'Manage ›' : 'See all ›',
    onPress: onOpenStaff,
  };
  const stats = canManage ? [playerStat, invitationStat, staffStat] : [playerStat, staffStat];
  return <StatTiles stats={stats} />;
}
