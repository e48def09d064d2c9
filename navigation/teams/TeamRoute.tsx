import { AwaitRecord } from '../../components';
import { AskYourParent } from '../../components/family/AskYourParent';
import type { TeamTab } from '../../data/teams/tabs';
import { canChildSeeTeams } from '../../domain/teams/access';
import { getTeamTabs } from '../../domain/teams/viewer';
import { useAccount } from '../../hooks/account/useAccount';
import { useTeamMembership, type TeamMembership } from '../../hooks/teams/useTeamMembership';
import { NoTeamAccessScreen } from '../../screens/teams/NoTeamAccessScreen';
import { TeamScreen } from '../../screens/teams/TeamScreen';
import { TeamRegistration } from '../discover/programs/TeamRegistration';
import { TeamTryouts } from '../discover/programs/TeamTryouts';
import { TeamAnnouncements } from '../messages/TeamAnnouncements';
import { TeamFinances } from '../money/TeamFinances';
import type { RouteProps } from '../types';
import { ChildRoster } from './ChildRoster';
import { GuardianRoster } from './GuardianRoster';
import { TeamAttendance } from './schedule/TeamAttendance';
import { TeamSchedule } from './schedule/TeamSchedule';
import { StaffRoster } from './StaffRoster';

export function TeamRoute({ navigation, route }: RouteProps<'Team'>) {
  const { teamId, tab: requestedTab } = route.params;
  const { child } = useAccount().user;
  const state = useTeamMembership(teamId);
  if (child && !canChildSeeTeams(child.permissions)) return <AskYourParent area="Team" />;
  if (state.data === null) return <NoTeamAccessScreen />;
  return (
    <AwaitRecord title="Team" state={state}>
      {(membership) => {
        const tabs = getTeamTabs(membership.role, child?.permissions);
        const selectedTab = tabs.find((tab) => tab === requestedTab) ?? 'roster';
        return (
          <TeamScreen
            team={membership.team}
            role={membership.role}
            tabs={tabs}
            selectedTab={selectedTab}
            onSelectTab={(tab) => navigation.setParams({ tab })}
            onOpenSettings={() => navigation.navigate('TeamSettings', { teamId })}
          >
            <TabContent tab={selectedTab} membership={membership} />
          </TeamScreen>
        );
      }}
    </AwaitRecord>
  );
}

function TabContent({ tab, membership }: { tab: TeamTab; membership: TeamMembership }) {
  const { team, role } = membership;
  const { child } = useAccount().user;
  switch (tab) {
    case 'roster':
      if (child) return <ChildRoster team={team} {...child} />;
      if (role === 'guardian') return <GuardianRoster membership={membership} />;
      return <StaffRoster membership={membership} />;
    case 'schedule':
      return <TeamSchedule team={team} />;
    case 'attendance':
      return <TeamAttendance team={team} />;
    case 'tryouts':
      return <TeamTryouts teamId={team.id} />;
    case 'registration':
      return <TeamRegistration teamId={team.id} />;
    case 'finances':
      return <TeamFinances teamId={team.id} />;
    case 'announcements':
      return <TeamAnnouncements teamId={team.id} />;
  }
}
