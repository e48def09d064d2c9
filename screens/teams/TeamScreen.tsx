import Archive from 'lucide-react-native/icons/archive';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Banner, IconButton, Screen, ScrollingTabs } from '../../components';
import type { Team } from '../../data/teams/records';
import { teamTabLabels, type TeamTab } from '../../data/teams/tabs';
import { formatTeamSubtitle } from '../../domain/teams/labels';
import { isStaffRole, type TeamRole } from '../../domain/teams/viewer';

const familyTabLabels = { ...teamTabLabels, roster: 'Team' };

interface TeamScreenProps {
  team: Team;
  role: TeamRole;
  tabs: TeamTab[];
  selectedTab: TeamTab;
  onSelectTab: (tab: TeamTab) => void;
  onOpenSettings: () => void;
  /** The content of `selectedTab`. It must scroll by itself. */
  children: ReactNode;
}

export function TeamScreen(props: TeamScreenProps) {
  const { team, role, tabs, selectedTab, onSelectTab, onOpenSettings, children } = props;
  const isStaff = isStaffRole(role);
  const labels = isStaff ? teamTabLabels : familyTabLabels;
  return (
    <Screen
      fixed
      title={team.name}
      subtitle={formatTeamSubtitle(team)}
      actions={
        isStaff && <IconButton icon={Settings} label="Team settings" onPress={onOpenSettings} />
      }
      toolbar={
        <>
          {tabs.length > 1 && (
            <ScrollingTabs
              label="Team sections"
              options={tabs.map((tab) => ({ value: tab, label: labels[tab] }))}
              value={selectedTab}
              onChange={onSelectTab}
            />
          )}
          {team.archivedAt && <Banner icon={Archive} message="This season is archived." />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
