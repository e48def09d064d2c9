import type { Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { formatEventTime } from '../../domain/teams/schedule/eventLabels';
import { countReplies } from '../../domain/teams/schedule/headcount';
import { formatEventTitle } from '../../domain/teams/schedule/title';
import { Badge } from '../Badge';
import { KindTile } from '../calendar/KindTile';
import { ListRow } from '../ListRow';

interface TodayRowProps {
  event: TeamEvent;
  team: Team;
  onPress: () => void;
}

export function TodayRow({ event, team, onPress }: TodayRowProps) {
  const { going, unanswered } = countReplies(event, team.childIds);
  return (
    <ListRow
      leading={<KindTile kind={event.kind} />}
      title={formatEventTitle(event)}
      detail={[`${formatEventTime(event)} · ${team.name}`, event.location]}
      onPress={onPress}
    >
      <Badge label={`${going} going`} tone={going > 0 ? 'live' : 'finished'} />
      {unanswered > 0 && <Badge label={`${unanswered} no answer`} tone="waiting" />}
    </ListRow>
  );
}
