import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner, List, Section } from '../../components';
import { JerseyTile } from '../../components/teams/JerseyTile';
import { PersonRow, type GetMessageHandler } from '../../components/teams/PersonRow';
import { StaffList } from '../../components/teams/StaffList';
import type { ChildPermissions } from '../../data/family/records';
import type { Loadable } from '../../data/loadable';
import type { RosterEntry, Team } from '../../data/teams/records';
import { formatPlayerName } from '../../domain/teams/roster';

const noTeammates = {
  icon: Users,
  title: 'No teammates yet',
  message: 'Other players show here when they join.',
};

const teammatesLocked = {
  icon: Lock,
  title: 'Ask your parent',
  message: 'They can let you see and message your teammates.',
};

interface ChildOverviewProps {
  team: Team;
  permissions: ChildPermissions;
  /** Empty unless `permissions.msgTeammates` is on. */
  teammates: Loadable<RosterEntry[]>;
  nextEvent: ReactNode;
  /** Takes a coach's uid. */
  getCoachMessageHandler: GetMessageHandler;
  /** Takes a teammate's child id. */
  getTeammateMessageHandler: GetMessageHandler;
}

/** The first tab of a team for a child. */
export function ChildOverview(props: ChildOverviewProps) {
  const { team, permissions, teammates, getCoachMessageHandler, getTeammateMessageHandler } = props;
  return (
    <List
      state={teammates}
      header={
        <>
          {props.nextEvent}
          <Section title="Coaches">
            {permissions.msgCoaches ? (
              <StaffList team={team} getMessageHandler={getCoachMessageHandler} />
            ) : (
              <Banner
                icon={Lock}
                message="Ask your parent if you’d like to message your coaches."
              />
            )}
          </Section>
          <Section title="Teammates" />
        </>
      }
      renderItem={(player) => (
        <PersonRow
          leading={<JerseyTile player={player} />}
          name={formatPlayerName(player)}
          onMessage={player.childId ? getTeammateMessageHandler(player.childId) : undefined}
        />
      )}
      empty={permissions.msgTeammates ? noTeammates : teammatesLocked}
    />
  );
}
