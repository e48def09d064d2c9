import { getContactsSource } from '../../api/messages/conversations';
import { known } from '../../api/source';
import { watchRoster } from '../../api/teams/roster';
import type { ChildPermissions } from '../../data/family/records';
import { mapLoadable } from '../../data/loadable';
import type { RosterEntry, Team } from '../../data/teams/records';
import { sortPlayersByName } from '../../domain/teams/roster';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { ChildOverview } from '../../screens/teams/ChildOverview';
import { NextEvent } from './NextEvent';
import { useMessageHandlers } from './useMessageHandlers';

const emptyRoster = known<RosterEntry[]>('rosters/none', []);

interface ChildRosterProps {
  team: Team;
  childId: string;
  permissions: ChildPermissions;
}

export function ChildRoster({ team, childId, permissions }: ChildRosterProps) {
  const { user } = useAccount();
  const roster = useLive(permissions.msgTeammates ? watchRoster(team.id) : emptyRoster);
  const contacts = useLive(permissions.msgTeammates ? getContactsSource(user) : null).data;
  const getMessageHandler = useMessageHandlers(team);
  const isTeammate = (player: RosterEntry) =>
    player.status === 'active' && player.childId !== childId;

  return (
    <ChildOverview
      team={team}
      permissions={permissions}
      teammates={mapLoadable(roster, (players) => sortPlayersByName(players.filter(isTeammate)))}
      nextEvent={permissions.calendar && <NextEvent team={team} />}
      getCoachMessageHandler={getMessageHandler}
      getTeammateMessageHandler={(teammateId) => {
        // A teammate is a contact only if they have a login and their own parent allows messages.
        const contact = contacts?.find((candidate) => candidate.childId === teammateId);
        return contact && getMessageHandler(contact.id);
      }}
    />
  );
}
