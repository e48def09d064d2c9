import Shirt from 'lucide-react-native/icons/shirt';
import type { Child } from '../../data/family/records';
import type { Loadable } from '../../data/loadable';
import { sportLabels } from '../../data/sports';
import type { Team } from '../../data/teams/records';
import { listed } from '../../domain/words';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { Section } from '../Section';
import { Text } from '../Text';

interface FamilyTeamsProps {
  teams: Loadable<Team[]>;
  /** If set, each row names which of these children play on the team. */
  family?: Child[];
  onOpen: (team: Team) => void;
}

export function FamilyTeams({ teams, family = [], onOpen }: FamilyTeamsProps) {
  const formatPlayerNames = ({ childIds }: Team) =>
    listed(family.filter(({ id }) => childIds.includes(id)).map(({ firstName }) => firstName));
  return (
    <Section title="Teams">
      <Loaded state={teams}>
        {(all) =>
          all.length === 0 ? (
            <Text variant="detail" color="secondary">
              No teams yet. Join one from a coach’s invitation, or find one in Discover.
            </Text>
          ) : (
            all.map((team) => (
              <ListRow
                key={team.id}
                leading={<IconTile icon={Shirt} />}
                title={team.name}
                detail={[`${sportLabels[team.sport]} · ${team.season}`, formatPlayerNames(team)]}
                onPress={() => onOpen(team)}
              />
            ))
          )
        }
      </Loaded>
    </Section>
  );
}
