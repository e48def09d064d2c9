import { Screen } from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import { TeamBanner } from '../../components/teams/TeamBanner';
import type { Team } from '../../data/teams/records';
import { timeZoneLabels } from '../../data/timeZones';

interface TeamSettingsScreenProps {
  team: Team;
  teamItems: MenuItem[];
  seasonItems: MenuItem[];
}

export function TeamSettingsScreen({ team, teamItems, seasonItems }: TeamSettingsScreenProps) {
  return (
    <Screen title="Team settings">
      <TeamBanner team={team} details={[`${timeZoneLabels[team.timeZone]} time`]} />
      <Menu title="Team" items={teamItems} />
      <Menu title="Season" items={seasonItems} />
    </Screen>
  );
}
