import Archive from 'lucide-react-native/icons/archive';
import { IconTile, List, ListRow, Screen } from '../../components';
import type { Paged } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import { formatTeamSubtitle } from '../../domain/teams/labels';

interface PastSeasonsScreenProps {
  teams: Paged<Team>;
  onOpenTeam: (team: Team) => void;
}

export function PastSeasonsScreen({ teams, onOpenTeam }: PastSeasonsScreenProps) {
  return (
    <Screen fixed title="Past seasons">
      <List
        state={teams}
        renderItem={(team) => (
          <ListRow
            leading={<IconTile icon={Archive} />}
            title={team.name}
            detail={formatTeamSubtitle(team)}
            onPress={() => onOpenTeam(team)}
          />
        )}
        empty={{
          icon: Archive,
          title: 'No past seasons',
          message: 'When a season is archived, its results and attendance stay here.',
        }}
      />
    </Screen>
  );
}
